import { View } from 'react-native';
import { getMysterySet } from '../../../libs/common/content';
import type { SetId } from '../../../libs/common/types';
import {
  AppText,
  Button,
  Glyph,
  TextButton,
  type GlyphName,
} from '../../../libs/components';
import { formatSessionPosition } from '../../../libs/core/stepLabels';
import { selectHasRosaryToday, selectInProgress } from '../../../libs/redux';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useRosaryLauncher } from '../../hooks/useRosaryLauncher';
import { styles } from './RosaryActions.styles';

function StatusLine({ icon, text }: { icon: GlyphName; text: string }) {
  return (
    <View style={styles.status}>
      <Glyph name={icon} size={16} color="gold" />
      <AppText variant="caption" color="muted" style={styles.statusText}>
        {text}
      </AppText>
    </View>
  );
}

export function RosaryActions({ todaysSetId }: { todaysSetId: SetId }) {
  const inProgress = useFocusedSelector(selectInProgress);
  const hasRosaryToday = useFocusedSelector(selectHasRosaryToday);
  const { startRosary, openPlayer, discardDialog } = useRosaryLauncher();
  const startTodaysRosary = () => startRosary(todaysSetId);
  return (
    <View style={styles.actions}>
      {hasRosaryToday && (
        <StatusLine
          icon="checkmark-circle"
          text="You have prayed the Rosary today."
        />
      )}
      {inProgress ? (
        <>
          <StatusLine
            icon="bookmark"
            text={formatSessionPosition(inProgress)}
          />
          <Button label="Resume" onPress={openPlayer} />
        </>
      ) : (
        <Button label="Pray the Rosary" onPress={startTodaysRosary} />
      )}
      {inProgress && inProgress.setId !== todaysSetId && (
        <TextButton
          label={`Start today’s ${getMysterySet(todaysSetId).name} instead`}
          onPress={startTodaysRosary}
          style={styles.alternative}
        />
      )}
      {discardDialog}
    </View>
  );
}
