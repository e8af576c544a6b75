import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { getMysterySet } from '../../../libs/common/content';
import type { CompletedSession } from '../../../libs/common/types';
import {
  AppText,
  Button,
  Statistic,
  useAnnouncement,
  useHasElapsed,
  useMotionDuration,
} from '../../../libs/components';
import { formatDayCount, formatDuration } from '../../../libs/core/formatting';
import { selectStreaks, useAppSelector } from '../../../libs/redux';
import { MAX_SCALES } from '../../../libs/styles';
import { ENTER_ANIMATION, styles } from './CompletionCard.styles';

/** Done appears where the prayer text was, so it ignores an extra tap at first. */
const DONE_ENABLE_DELAY_MS = 900;

export function CompletionCard({
  session,
  onDone,
}: {
  session: CompletedSession;
  onDone(): void;
}) {
  const streaks = useAppSelector(selectStreaks);
  const isDoneEnabled = useHasElapsed(DONE_ENABLE_DELAY_MS);
  const animationDuration = useMotionDuration(500);
  const liveRegionProps = useAnnouncement('Rosary complete');
  return (
    <Animated.View
      {...liveRegionProps}
      style={[styles.card, ENTER_ANIMATION, { animationDuration }]}
    >
      <AppText
        variant="overline"
        color="gold"
        maxScale={MAX_SCALES.constrained}
        isCentered
      >
        {getMysterySet(session.setId).name}
      </AppText>
      <AppText role="heading" variant="heading" isCentered>
        Rosary complete
      </AppText>
      <AppText
        variant="verse"
        color="muted"
        maxScale={MAX_SCALES.constrained}
        isCentered
      >
        Queen of the most holy Rosary, pray for us.
      </AppText>
      <View style={styles.statistics}>
        <View style={styles.statistic}>
          <Statistic
            testID="completion-duration"
            value={formatDuration(session.durationMs)}
            label="In prayer"
          />
        </View>
        <View style={styles.separator} />
        <View style={styles.statistic}>
          <Statistic
            testID="completion-streak"
            value={formatDayCount(streaks.current)}
            label="Current streak"
          />
        </View>
      </View>
      <Button label="Done" disabled={!isDoneEnabled} onPress={onDone} />
    </Animated.View>
  );
}
