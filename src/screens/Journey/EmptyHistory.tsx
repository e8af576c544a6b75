import { useNavigation } from '@react-navigation/native';
import {
  AppLogo,
  AppText,
  Card,
  EmptyState,
  Section,
} from '../../../libs/components';
import { selectStreaks } from '../../../libs/redux';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';

export function EmptyHistory() {
  const navigation = useNavigation();
  const hasPrayed = useFocusedSelector(selectStreaks).lastPrayedDate !== null;
  if (hasPrayed) {
    return (
      <Section title="History">
        <Card>
          <AppText color="muted">
            The Rosaries you complete will be listed here.
          </AppText>
        </Card>
      </Section>
    );
  }
  return (
    <EmptyState
      illustration={<AppLogo size={96} />}
      title="Your journey begins with one prayer"
      message="Each day you pray is marked here in gold."
      action={{
        label: 'Choose a Rosary',
        onPress: () => navigation.navigate('Tabs', { screen: 'Rosary' }),
      }}
    />
  );
}
