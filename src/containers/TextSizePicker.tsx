import { TEXT_SIZE_LABELS } from '../../libs/common/constants';
import { SegmentPicker } from '../../libs/components';
import {
  updateSettings,
  useAppDispatch,
  useAppSelector,
} from '../../libs/redux';

export function TextSizePicker() {
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => state.settings.textSize);
  return (
    <SegmentPicker
      label="Text size"
      optionLabels={TEXT_SIZE_LABELS}
      value={value}
      onValueChange={textSize => dispatch(updateSettings({ textSize }))}
    />
  );
}
