import { View } from 'react-native';
import { AppText, ScalePressable } from '../../../libs/components';
import { DECADE_COUNT } from '../../../libs/core/beads';
import { getDecadeCaption } from '../../../libs/core/stepLabels';
import { CLOSING_DECADE, OPENING_DECADE } from '../../../libs/core/steps';
import { selectCurrentStep, useAppSelector } from '../../../libs/redux';
import { styles } from './DecadePicker.styles';

const NUMBERED_DECADES = Array.from(
  { length: DECADE_COUNT },
  (_, index) => index + 1,
);

export function DecadePicker({ onSelect }: { onSelect(decade: number): void }) {
  const currentDecade = useAppSelector(
    state => selectCurrentStep(state)?.decade,
  );

  function renderOption(decade: number) {
    const isCurrent = decade === currentDecade;
    const isNumbered = NUMBERED_DECADES.includes(decade);
    const caption = getDecadeCaption(decade);
    return (
      <ScalePressable
        key={decade}
        aria-label={isNumbered ? `${caption} ${decade}` : caption}
        accessibilityState={{ selected: isCurrent }}
        onPress={() => onSelect(decade)}
        style={[styles.option, isCurrent && styles.currentOption]}
      >
        <AppText variant="label" color={isCurrent ? 'gold' : 'text'}>
          {isNumbered ? decade : caption}
        </AppText>
      </ScalePressable>
    );
  }

  return (
    <>
      <View style={styles.row}>{NUMBERED_DECADES.map(renderOption)}</View>
      <View style={styles.row}>
        {[OPENING_DECADE, CLOSING_DECADE].map(renderOption)}
      </View>
    </>
  );
}
