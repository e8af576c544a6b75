import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Glyph } from '../Glyph/Glyph';
import { styles } from './SwipeToDelete.styles';

const ACTIVATION_DISTANCE = 10;
const TRIGGER_DISTANCE = 56;

interface SwipeToDeleteProps {
  children: ReactNode;
  onSwipe(): void;
}

/**
 * A row that follows a left swipe, calls `onSwipe` on release and slides back.
 * It has no open state, which makes it cheaper to mount than `ReanimatedSwipeable`.
 * The parent must clip its overflow.
 */
export function SwipeToDelete({ children, onSwipe }: SwipeToDeleteProps) {
  const offset = useSharedValue(0);
  const gesture = usePanGesture({
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(Math.min(0, translationX));
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      offset.set(withTiming(0));
      if (!canceled && translationX < -TRIGGER_DISTANCE) {
        scheduleOnRN(onSwipe);
      }
    },
  });
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={offsetStyle}>
        {children}
        <View style={styles.indicator}>
          <Glyph name="trash" color="onGold" />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}
