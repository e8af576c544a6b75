import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { TimePickerProps } from '../../common/ports';
import {
  decodePickerDate,
  encodePickerDate,
  PICKER_TIME_ZONE,
} from './pickerDate';

export function AndroidTimePicker({
  time,
  onConfirm,
  onError,
  renderTrigger,
}: TimePickerProps) {
  function openDialog() {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: encodePickerDate(time),
      timeZoneName: PICKER_TIME_ZONE,
      onValueChange: (_event, date) => onConfirm(decodePickerDate(date)),
      onError,
    });
  }

  return renderTrigger(openDialog);
}
