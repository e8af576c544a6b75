import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  BeadLoop,
  computeLoopLayout,
  useAnnouncement,
  type LoopLayout,
} from '../../../libs/components';
import { formatPosition } from '../../../libs/core/stepLabels';
import { selectCurrentStep, useAppSelector } from '../../../libs/redux';
import type { PlayerLayout } from './playerLayout';
import { StepCounters } from './StepCounters';
import { styles } from './ProgressLoop.styles';

// Each part selects its own value, so a press renders no view around it.

function PositionLabel({ children }: { children: ReactNode }) {
  const step = useAppSelector(selectCurrentStep);
  const label = step ? formatPosition(step) : '';
  const liveRegionProps = useAnnouncement(label);
  return (
    <View
      testID="bead-loop"
      accessible
      role="img"
      aria-label={label}
      {...liveRegionProps}
      style={styles.container}
    >
      {children}
    </View>
  );
}

function CurrentBeadLoop({ layout }: { layout: LoopLayout }) {
  const nodeIndex = useAppSelector(
    state => selectCurrentStep(state)?.nodeIndex ?? 0,
  );
  return <BeadLoop layout={layout} nodeIndex={nodeIndex} />;
}

/** The bead loop and both counts, as one accessible element. */
export function ProgressLoop({ layout }: { layout: PlayerLayout }) {
  const { loopWidth, loopHeight, hasCountsInLoop } = layout;
  const loopLayout = useMemo(
    () => computeLoopLayout(loopWidth, loopHeight),
    [loopWidth, loopHeight],
  );
  return (
    <PositionLabel>
      <View>
        <CurrentBeadLoop layout={loopLayout} />
      </View>
      <View
        style={
          hasCountsInLoop
            ? [styles.countsInLoop, { width: loopWidth }]
            : styles.countLine
        }
      >
        <StepCounters isInline={!hasCountsInLoop} />
      </View>
    </PositionLabel>
  );
}
