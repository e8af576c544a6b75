import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import type { ButtonProps } from '../Button/Button';
import { Glyph } from '../Glyph/Glyph';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { IconButton } from '../IconButton/IconButton';
import { TextButton } from '../TextButton/TextButton';
import { styles } from './Banner.styles';

interface BannerProps {
  title: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
  onDismiss(): void;
}

export function Banner({ title, message, action, onDismiss }: BannerProps) {
  const liveRegionProps = useAnnouncement(title);
  const hasMessage = message !== undefined;
  return (
    <View role="alert" {...liveRegionProps} style={styles.banner}>
      <View style={styles.header}>
        <Glyph name="alert-circle" size={20} color="danger" />
        <AppText variant="label" style={styles.title}>
          {title}
        </AppText>
        {action && !hasMessage && <TextButton {...action} />}
        <IconButton
          icon="close"
          label="Dismiss notice"
          color="muted"
          onPress={onDismiss}
        />
      </View>
      {hasMessage && (
        <AppText variant="caption" style={styles.message}>
          {message}
        </AppText>
      )}
      {action && hasMessage && (
        <TextButton {...action} style={styles.footerAction} />
      )}
    </View>
  );
}
