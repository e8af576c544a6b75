import { View } from 'react-native';
import { PACE_LABELS } from '../../../libs/common/constants';
import {
  ActionRow,
  RowGroup,
  Section,
  SegmentPicker,
  Sheet,
  SwitchRow,
} from '../../../libs/components';
import {
  goToDecade,
  selectSettings,
  updateSettings,
  useAppDispatch,
  useAppSelector,
} from '../../../libs/redux';
import { SettingSwitch } from '../../containers/SettingSwitch';
import { TextSizePicker } from '../../containers/TextSizePicker';
import { DecadePicker } from './DecadePicker';
import { styles } from './OptionsSheet.styles';

interface OptionsSheetProps {
  isHandsFree: boolean;
  onHandsFreeChange(isEnabled: boolean): void;
  onEyesClosed(): void;
  onDiscard(): void;
  onClose(): void;
}

export function OptionsSheet({
  isHandsFree,
  onHandsFreeChange,
  onEyesClosed,
  onDiscard,
  onClose,
}: OptionsSheetProps) {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);

  function closeAndRun(action: () => void) {
    onClose();
    action();
  }

  return (
    <Sheet title="Ways to pray" onClose={onClose}>
      <RowGroup>
        <ActionRow
          icon="moon"
          title="Eyes closed"
          caption={
            settings.haptics
              ? 'A dark screen. Tap anywhere to move on.'
              : 'This mode is better with haptic feedback on.'
          }
          onPress={() => closeAndRun(onEyesClosed)}
        />
        <View>
          <SwitchRow
            icon="play"
            title="Hands-free"
            caption="Moves on by itself"
            value={isHandsFree}
            onValueChange={onHandsFreeChange}
          />
          <View style={styles.pace}>
            <SegmentPicker
              label="Pace"
              optionLabels={PACE_LABELS}
              value={settings.pace}
              onValueChange={pace => dispatch(updateSettings({ pace }))}
            />
          </View>
        </View>
      </RowGroup>
      <RowGroup>
        <SettingSwitch name="beadScripture" />
        <SettingSwitch name="haptics" />
      </RowGroup>
      <Section title="Text size">
        <TextSizePicker />
      </Section>
      <Section title="Go to">
        <DecadePicker
          onSelect={decade => closeAndRun(() => dispatch(goToDecade(decade)))}
        />
      </Section>
      <RowGroup>
        <ActionRow
          icon="trash"
          title="Discard this Rosary"
          isDestructive
          onPress={() => closeAndRun(onDiscard)}
        />
      </RowGroup>
    </Sheet>
  );
}
