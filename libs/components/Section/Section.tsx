import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { styles } from './Section.styles';

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <View style={styles.section}>
      <AppText
        role="heading"
        variant="overline"
        color="gold"
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}
