import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../../styles';
import { Glyph } from '../Glyph/Glyph';
import { Gradient } from '../Gradient/Gradient';
import { HINT_HEIGHT, styles } from './FadingScrollView.styles';

const FADE_OPACITIES = [0, 0.85, 1];
/** Overflow up to this height is only padding. */
const OVERFLOW_TOLERANCE = 8;

export interface FadingScrollViewHandle {
  scrollToTop(): void;
  /** Scrolls down to center `y`, but no further than needed to show `maxY`. */
  scrollDownTo(y: number, maxY: number): void;
}

interface FadingScrollViewProps {
  children: ReactNode;
  ref?: Ref<FadingScrollViewHandle>;
  testID?: string;
}

/** A scroll view that shows a fade and a chevron while more content is below. */
export function FadingScrollView({
  children,
  ref,
  testID,
}: FadingScrollViewProps) {
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const metrics = useRef({
    contentHeight: 0,
    viewportHeight: Infinity,
    offset: 0,
  });
  const [hasContentBelow, setHasContentBelow] = useState(false);

  useImperativeHandle(
    ref,
    () => ({
      scrollToTop() {
        if (metrics.current.offset !== 0) {
          scrollView.current?.scrollTo({ y: 0, animated: false });
        }
      },
      scrollDownTo(y, maxY) {
        const { viewportHeight, offset } = metrics.current;
        const targetOffset = Math.min(
          y - viewportHeight / 2,
          maxY + HINT_HEIGHT - viewportHeight,
        );
        if (targetOffset > offset) {
          scrollView.current?.scrollTo({
            y: targetOffset,
            animated: !isMotionReduced,
          });
        }
      },
    }),
    [isMotionReduced],
  );

  function updateMetrics(changes: Partial<typeof metrics.current>) {
    metrics.current = { ...metrics.current, ...changes };
    const { contentHeight, viewportHeight, offset } = metrics.current;
    setHasContentBelow(
      contentHeight - viewportHeight - offset > OVERFLOW_TOLERANCE,
    );
  }

  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollView}
        testID={testID}
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
        scrollEventThrottle={16}
        onLayout={event =>
          updateMetrics({ viewportHeight: event.nativeEvent.layout.height })
        }
        onContentSizeChange={(_, contentHeight) =>
          updateMetrics({ contentHeight })
        }
        onScroll={event =>
          updateMetrics({ offset: event.nativeEvent.contentOffset.y })
        }
      >
        {children}
      </ScrollView>
      {hasContentBelow && (
        <View testID="scroll-hint" style={styles.hint}>
          <Gradient
            shape="linear"
            color={colors.background}
            opacities={FADE_OPACITIES}
          />
          <Glyph name="chevron-down" size={18} color="gold" />
        </View>
      )}
    </View>
  );
}
