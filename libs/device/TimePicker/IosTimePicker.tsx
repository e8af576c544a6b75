import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import type { TimePickerProps } from '../../common/ports';
import type { TimeOfDay } from '../../common/types';
import { Button, Sheet } from '../../components';
import { styles } from './IosTimePicker.styles';
import {
  decodePickerDate,
  encodePickerDate,
  PICKER_TIME_ZONE,
} from './pickerDate';

export function IosTimePicker({
  time,
  onConfirm,
  renderTrigger,
}: TimePickerProps) {
  // The spinner reports every intermediate value. Null while the sheet is closed.
  const [draftTime, setDraftTime] = useState<TimeOfDay | null>(null);
  const openSheet = () => setDraftTime(time);
  const closeSheet = () => setDraftTime(null);

  function confirmTime(selectedTime: TimeOfDay) {
    closeSheet();
    onConfirm(selectedTime);
  }

  return (
    <>
      {renderTrigger(openSheet)}
      {draftTime && (
        <Sheet title="Reminder time" onClose={closeSheet}>
          <DateTimePicker
            testID="time-spinner"
            mode="time"
            display="spinner"
            themeVariant="dark"
            value={encodePickerDate(draftTime)}
            timeZoneName={PICKER_TIME_ZONE}
            onValueChange={(_event, date) =>
              setDraftTime(decodePickerDate(date))
            }
            style={styles.spinner}
          />
          <Button label="Done" onPress={() => confirmTime(draftTime)} />
        </Sheet>
      )}
    </>
  );
}
