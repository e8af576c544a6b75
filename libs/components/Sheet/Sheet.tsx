import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../styles';
import { AppText } from '../AppText/AppText';
import { useMotionDuration } from '../hooks/useMotionDuration';
import { IconButton } from '../IconButton/IconButton';
import { ENTER_ANIMATION, styles } from './Sheet.styles';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A modal bottom sheet. Mount it only while it is shown. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const animationDuration = useMotionDuration(220);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: insets.top }]}>
        <Animated.View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[styles.sheet, ENTER_ANIMATION, { animationDuration }]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="subheading" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              label="Dismiss"
              color="muted"
              onPress={onClose}
            />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.gutter },
            ]}
          >
            {children}
          </ScrollView>
        </Animated.View>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={styles.dismissArea}
        />
      </View>
    </Modal>
  );
}
