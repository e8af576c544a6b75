import { Screen, ScrollContent } from '../../../libs/components';
import { getSetIdForDate, getVerseForDate } from '../../../libs/core/calendar';
import { selectToday, useAppSelector } from '../../../libs/redux';
import { ReminderErrorBanner } from '../../containers/ReminderErrorBanner';
import { HomeHeader } from './HomeHeader';
import { RecoveryBanner } from './RecoveryBanner';
import { TodaysRosaryCard } from './TodaysRosaryCard';
import { VerseCard } from './VerseCard';

export function HomeScreen() {
  const today = useAppSelector(selectToday);
  return (
    <Screen hasTabBar>
      <ScrollContent>
        <HomeHeader today={today} />
        <RecoveryBanner />
        <ReminderErrorBanner />
        <VerseCard verse={getVerseForDate(today)} />
        <TodaysRosaryCard setId={getSetIdForDate(today)} />
      </ScrollContent>
    </Screen>
  );
}
