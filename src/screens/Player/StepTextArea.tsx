import { useCallback, useRef } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type LayoutChangeEvent,
} from 'react-native';
import {
  FadingScrollView,
  type FadingScrollViewHandle,
} from '../../../libs/components';
import type { PlayerLayout } from './playerLayout';
import { ReadingProgress } from './ReadingProgress';
import { StepContent } from './StepContent';
import { styles } from './StepTextArea.styles';

const MAX_TAP_DISTANCE = 16;

interface StepTextAreaProps {
  layout: PlayerLayout;
  hasBeadScripture: boolean;
  /** Keeps the line being prayed in view, at the hands-free pace. */
  isAutoScrolling: boolean;
  onTap(): void;
}

/** The scrolling text of the player. A tap calls `onTap`, and a drag never does. */
export function StepTextArea({
  layout,
  hasBeadScripture,
  isAutoScrolling,
  onTap,
}: StepTextAreaProps) {
  const scrollView = useRef<FadingScrollViewHandle>(null);
  const touchStart = useRef<{ pageX: number; pageY: number }>(null);
  const scrollToTop = useCallback(() => scrollView.current?.scrollToTop(), []);

  const prayerBottom = useRef(0);
  const recordPrayerLayout = useCallback(
    ({ nativeEvent }: LayoutChangeEvent) => {
      prayerBottom.current = nativeEvent.layout.y + nativeEvent.layout.height;
    },
    [],
  );
  const scrollToFraction = useCallback((fraction: number) => {
    scrollView.current?.scrollDownTo(
      prayerBottom.current * fraction,
      prayerBottom.current,
    );
  }, []);

  function handlePressIn({
    nativeEvent: { pageX, pageY },
  }: GestureResponderEvent) {
    touchStart.current = { pageX, pageY };
  }

  // The scroll view cancels a press only if its content is long enough to scroll.
  function handlePress({
    nativeEvent: { pageX, pageY },
  }: GestureResponderEvent) {
    const start = touchStart.current;
    touchStart.current = null;
    const isDrag =
      start !== null &&
      Math.hypot(pageX - start.pageX, pageY - start.pageY) > MAX_TAP_DISTANCE;
    if (!isDrag) {
      onTap();
    }
  }

  return (
    <FadingScrollView ref={scrollView} testID="step-scroll">
      {/* Not `accessible`: that would hide the text from screen readers. */}
      <Pressable
        testID="step-text"
        accessible={false}
        tabIndex={-1}
        onPressIn={handlePressIn}
        onPress={handlePress}
        android_disableSound
        style={styles.tapArea}
      >
        <StepContent
          layout={layout}
          hasBeadScripture={hasBeadScripture}
          onStepChange={scrollToTop}
          onPrayerLayout={recordPrayerLayout}
        />
      </Pressable>
      {isAutoScrolling && <ReadingProgress onProgress={scrollToFraction} />}
    </FadingScrollView>
  );
}
