import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../libs/components';
import { DECADE_COUNT } from '../../../libs/core/beads';
import {
  getCountCaption,
  getDecadeCaption,
} from '../../../libs/core/stepLabels';
import { selectCurrentStep, useAppSelector } from '../../../libs/redux';
import { MAX_SCALES } from '../../../libs/styles';
import { styles } from './StepCounters.styles';

interface CounterProps {
  testID: string;
  value: ReactNode;
  total?: number;
  caption: string;
  isInline: boolean;
}

function Counter({ testID, value, total, caption, isInline }: CounterProps) {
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
          <AppText variant="numeral" color="muted" maxScale={maxScale}>
            {` of ${total}`}
          </AppText>
        )}
      </View>
      <AppText variant="countLabel" color="muted" maxScale={maxScale}>
        {caption}
      </AppText>
    </View>
  );
}

/** The only part of the counters that changes within a decade. */
function CurrentCount() {
  return useAppSelector(state => selectCurrentStep(state)?.count);
}

export function StepCounters({ isInline }: { isInline: boolean }) {
  const step = useAppSelector(
    selectCurrentStep,
    (previous, next) => previous?.decade === next?.decade,
  );
  if (!step) {
    return null;
  }
  return (
    <>
      <Counter
        testID="decade-count"
        value={step.decade}
        total={step.mystery && DECADE_COUNT}
        caption={getDecadeCaption(step.decade)}
        isInline={isInline}
      />
      <Counter
        testID="prayer-count"
        value={<CurrentCount />}
        total={step.countTotal}
        caption={getCountCaption(step.decade)}
        isInline={isInline}
      />
    </>
  );
}
