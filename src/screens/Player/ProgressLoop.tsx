import { memo, useMemo } from 'react';
import { View } from 'react-native';
import {
  AppText,
  BeadLoop,
  computeLoopLayout,
  useAnnouncement,
} from '../../../libs/components';
import { DECADE_COUNT } from '../../../libs/core/beads';
import {
  formatPosition,
  getCountCaption,
  getDecadeCaption,
} from '../../../libs/core/stepLabels';
import { selectCurrentStep, useAppSelector } from '../../../libs/redux';
import { MAX_SCALES } from '../../../libs/styles';
import type { PlayerLayout } from './playerLayout';
import { styles } from './ProgressLoop.styles';

interface CounterProps {
  testID: string;
  value: number;
  total?: number;
  caption: string;
  isInline: boolean;
}

const Counter = memo(function CounterComponent({
  testID,
  value,
  total,
  caption,
  isInline,
}: CounterProps) {
  const maxScale = isInline ? MAX_SCALES.constrained : 1;
  return (
    <View
      testID={testID}
      style={isInline ? styles.inlineCounter : styles.counter}
    >
      <View style={styles.numbers}>
        <AppText variant={isInline ? 'numeral' : 'display'} maxScale={maxScale}>
          {value}
        </AppText>
        {total !== undefined && (
          <AppText
            variant="numeral"
            color="muted"
            maxScale={maxScale}
          >{` of ${total}`}</AppText>
        )}
      </View>
      <AppText variant="countLabel" color="muted" maxScale={maxScale}>
        {caption}
      </AppText>
    </View>
  );
});

/** The bead loop and both counts, as one accessible element. */
export function ProgressLoop({ layout }: { layout: PlayerLayout }) {
  const { loopWidth, loopHeight, hasCountsInLoop } = layout;
  const loopLayout = useMemo(
    () => computeLoopLayout(loopWidth, loopHeight),
    [loopWidth, loopHeight],
  );
  const step = useAppSelector(selectCurrentStep);
  const positionLabel = step ? formatPosition(step) : '';
  const liveRegionProps = useAnnouncement(positionLabel);
  if (!step) {
    return null;
  }
  return (
    <View
      testID="bead-loop"
      accessible
      role="img"
      aria-label={positionLabel}
      {...liveRegionProps}
      style={styles.container}
    >
      <BeadLoop layout={loopLayout} nodeIndex={step.nodeIndex} />
      <View
        style={
          hasCountsInLoop
            ? [styles.countsInLoop, { width: loopWidth }]
            : styles.countLine
        }
      >
        <Counter
          testID="decade-count"
          value={step.decade}
          total={step.mystery && DECADE_COUNT}
          caption={getDecadeCaption(step.decade)}
          isInline={!hasCountsInLoop}
        />
        <Counter
          testID="prayer-count"
          value={step.count}
          total={step.countTotal}
          caption={getCountCaption(step.decade)}
          isInline={!hasCountsInLoop}
        />
      </View>
    </View>
  );
}
