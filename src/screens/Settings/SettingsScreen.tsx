import { useNavigation } from '@react-navigation/native';
import { TEXT_SIZE_LABELS } from '../../../libs/common/constants';
import {
  ActionRow,
  AppLogo,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
} from '../../../libs/components';
import { selectInProgress, useAppSelector } from '../../../libs/redux';
import { SettingSwitch } from '../../containers/SettingSwitch';
import { TextSizeSheet } from '../../containers/TextSizeSheet';
import { useSheetState } from '../../hooks/useSheetState';
import { StackHeader } from '../../navigation/StackHeader';
import { ReminderSection } from './ReminderSection';
import { ResetSection } from './ResetSection';

export function SettingsScreen() {
  const navigation = useNavigation();
  const textSize = useAppSelector(state => state.settings.textSize);
  const inProgress = useAppSelector(selectInProgress);
  const { isSheetOpen, openSheet, closeSheet } = useSheetState();
  return (
    <Screen>
      <StackHeader title="Settings" />
      <ScrollContent>
        <Section title="Rosary">
          <RowGroup>
            <SettingSwitch
              name="includeFatima"
              caption={
                inProgress
                  ? 'A change applies to your next Rosary'
                  : 'After each decade'
              }
            />
            <SettingSwitch name="beadScripture" />
            <SettingSwitch name="haptics" />
            <ActionRow
              icon="text"
              title="Text size"
              value={TEXT_SIZE_LABELS[textSize]}
              onPress={openSheet}
            />
          </RowGroup>
        </Section>
        <ReminderSection />
        <ResetSection />
        <Section title="About">
          <RowGroup>
            <ActionRow
              leading={<AppLogo size={54} />}
              title="Rosa Aurea"
              titleVariant="title"
              caption="No account, no ads. What you pray stays on this phone."
              onPress={() => navigation.navigate('About')}
            />
          </RowGroup>
        </Section>
      </ScrollContent>
      {isSheetOpen && <TextSizeSheet onClose={closeSheet} />}
    </Screen>
  );
}
