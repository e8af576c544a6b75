import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { Button, type ButtonProps } from '../Button/Button';
import { styles } from './EmptyState.styles';

export interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {illustration}
      <AppText
        role="heading"
        variant="subheading"
        isCentered
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="muted" isCentered>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}
