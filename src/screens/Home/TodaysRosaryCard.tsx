import { Fragment } from 'react';
import { View } from 'react-native';
import { getMysterySet } from '../../../libs/common/content';
import type { SetId } from '../../../libs/common/types';
import {
  AppText,
  Gradient,
  RoseWindow,
  useContentSize,
  useTextScale,
} from '../../../libs/components';
import { glassColors, MAX_SCALES, sizes } from '../../../libs/styles';
import { RosaryActions } from './RosaryActions';
import { styles } from './TodaysRosaryCard.styles';

const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V'];
const NUMERAL_WIDTH = 32;
const TINT_OPACITIES = [0.42, 0.1, 0];
const MAX_WINDOW_SIZE = 172;
/** The width that the set name and the gutters take from the window, at scale 1. */
const TITLE_WIDTH = 180;
/** On a shorter phone, the main button precedes the list to stay in view. */
const MIN_HEIGHT_FOR_ACTIONS_LAST = 750;

export function TodaysRosaryCard({ setId }: { setId: SetId }) {
  const { name, mysteries } = getMysterySet(setId);
  const { width, height } = useContentSize();
  const textScale = useTextScale();
  const hasActionsFirst =
    width < sizes.maxContentWidth &&
    height / textScale < MIN_HEIGHT_FOR_ACTIONS_LAST;
  const actions = <RosaryActions todaysSetId={setId} />;
  const titleScale = Math.min(textScale, MAX_SCALES.constrained);
  const titleWidth = TITLE_WIDTH * titleScale;
  const windowSize = Math.min(MAX_WINDOW_SIZE, width - titleWidth);
  return (
    <View style={styles.card}>
      <Gradient
        shape="linear"
        color={glassColors[setId]}
        opacities={TINT_OPACITIES}
      />
      <View style={styles.window}>
        <RoseWindow setId={setId} size={windowSize} />
      </View>
      <View style={styles.spacer} />
      <View style={[styles.heading, { maxWidth: titleWidth }]}>
        <AppText
          variant="overline"
          color="gold"
          maxScale={MAX_SCALES.constrained}
        >
          Today’s Rosary
        </AppText>
        <AppText testID="todays-set" role="heading" variant="heading">
          {name}
        </AppText>
      </View>
      <View style={styles.spacer} />
      {hasActionsFirst && <View style={styles.leadingActions}>{actions}</View>}
      {mysteries.map((mystery, index) => (
        <Fragment key={mystery.id}>
          <View accessible style={styles.mystery}>
            <AppText
              variant="numeral"
              color="gold"
              style={{ width: NUMERAL_WIDTH * titleScale }}
            >
              {ROMAN_NUMERALS[index]}
            </AppText>
            <AppText
              variant="prose"
              maxScale={MAX_SCALES.title}
              style={styles.mysteryTitle}
            >
              {mystery.title}
            </AppText>
          </View>
          <View style={styles.spacer} />
        </Fragment>
      ))}
      {!hasActionsFirst && (
        <View style={styles.trailingActions}>{actions}</View>
      )}
    </View>
  );
}
