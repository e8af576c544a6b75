import { useRef } from 'react';
import { Pressable, type GestureResponderEvent } from 'react-native';
import { styles } from './TouchSurface.styles';

/**
 * The full-screen Next of eyes-closed mode. `onPress` fires only when the last
 * finger lifts, so `onTouchEnd` counts taps while another finger grips the edge.
 */
export function TouchSurface({ onTap }: { onTap(): void }) {
  const hasCountedTap = useRef(false);

  function handleTouchEnd({ nativeEvent }: GestureResponderEvent) {
    if (nativeEvent.touches.length > 0) {
      hasCountedTap.current = true;
      onTap();
    }
  }

  function handlePress() {
    if (!hasCountedTap.current) {
      onTap();
    }
  }

  return (
    <Pressable
      role="button"
      aria-label="Next"
      android_disableSound
      onPressIn={() => (hasCountedTap.current = false)}
      onTouchEnd={handleTouchEnd}
      onPress={handlePress}
      style={styles.surface}
    />
  );
}
