import { View } from 'react-native';
import {
  AppText,
  Row,
  RowGroup,
  ScalePressable,
  Section,
  SwitchRow,
} from '../../../libs/components';
import { formatTimeOfDay } from '../../../libs/core/formatting';
import {
  disableReminder,
  enableReminder,
  selectSettings,
  setReminderError,
  setReminderTime,
  useAppDispatch,
  useAppSelector,
} from '../../../libs/redux';
import { ReminderErrorBanner } from '../../containers/ReminderErrorBanner';
import { useServices } from '../../hooks/useServices';
import { styles } from './ReminderSection.styles';

export function ReminderSection() {
  const dispatch = useAppDispatch();
  const { TimePicker } = useServices();
  const { reminderEnabled, reminderHour, reminderMinute } =
    useAppSelector(selectSettings);
  const isRequestingPermission = useAppSelector(
    state => state.reminder.isRequestingPermission,
  );
  const time = { hour: reminderHour, minute: reminderMinute };
  const timeLabel = formatTimeOfDay(time);

  const renderTimeRow = (openPicker: () => void) => (
    <ScalePressable
      aria-label={`Reminder time, ${timeLabel}`}
      onPress={openPicker}
    >
      <Row
        icon="time"
        title="Time"
        trailing={
          <View style={styles.time}>
            <AppText variant="button">{timeLabel}</AppText>
          </View>
        }
      />
    </ScalePressable>
  );

  return (
    <Section title="Reminder">
      <ReminderErrorBanner />
      <RowGroup>
        <SwitchRow
          icon="notifications"
          title="Daily reminder"
          value={reminderEnabled}
          disabled={isRequestingPermission}
          onValueChange={isEnabled =>
            dispatch(isEnabled ? enableReminder() : disableReminder())
          }
        />
        <TimePicker
          time={time}
          renderTrigger={renderTimeRow}
          onConfirm={newTime => dispatch(setReminderTime(newTime))}
          onError={() => dispatch(setReminderError('picker-failed'))}
        />
      </RowGroup>
    </Section>
  );
}
