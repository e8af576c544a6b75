import { View } from 'react-native';
import {
  AppText,
  Button,
  Glyph,
  TextButton,
  useAnnouncement,
  useHasElapsed,
} from '../../../libs/components';
import {
  deleteTodaysLog,
  logPrayer,
  selectTodaysLog,
  useAppDispatch,
  useAppSelector,
} from '../../../libs/redux';
import { styles } from './PrayerLogControl.styles';

/** Undo appears under the finger, so it ignores the second tap of a double tap. */
const UNDO_ENABLE_DELAY_MS = 700;

function PrayedStatus({ onUndo }: { onUndo(): void }) {
  const isUndoEnabled = useHasElapsed(UNDO_ENABLE_DELAY_MS);
  const liveRegionProps = useAnnouncement('Prayed today');
  return (
    <View {...liveRegionProps} style={styles.status}>
      <Glyph name="checkmark-circle" color="gold" />
      <AppText variant="button" style={styles.statusLabel}>
        Prayed today
      </AppText>
      <TextButton label="Undo" disabled={!isUndoEnabled} onPress={onUndo} />
    </View>
  );
}

export function PrayerLogControl({ prayerId }: { prayerId: string }) {
  const dispatch = useAppDispatch();
  const todaysLog = useAppSelector(state => selectTodaysLog(state, prayerId));
  return todaysLog ? (
    <PrayedStatus onUndo={() => dispatch(deleteTodaysLog(prayerId))} />
  ) : (
    <Button
      label="Mark as prayed"
      onPress={() => dispatch(logPrayer(prayerId))}
    />
  );
}
