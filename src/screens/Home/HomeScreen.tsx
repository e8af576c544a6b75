import {
  Screen,
  ScrollContent,
  useIsLargeText,
} from '../../../libs/components';
import { getSetIdForDate, getVerseForDate } from '../../../libs/core/calendar';
import { selectToday, useAppSelector } from '../../../libs/redux';
import { ReminderErrorBanner } from '../../containers/ReminderErrorBanner';
import { HomeHeader } from './HomeHeader';
import { RecoveryBanner } from './RecoveryBanner';
import { TodaysRosaryCard } from './TodaysRosaryCard';
import { VerseCard } from './VerseCard';

export function HomeScreen() {
  const today = useAppSelector(selectToday);
  // At large text the verse can fill the screen, so it follows the main button.
  const isLargeText = useIsLargeText();
  const verseCard = <VerseCard verse={getVerseForDate(today)} />;
  return (
    <Screen hasTabBar>
      <ScrollContent>
        <HomeHeader today={today} />
        <RecoveryBanner />
        <ReminderErrorBanner />
        {!isLargeText && verseCard}
        <TodaysRosaryCard setId={getSetIdForDate(today)} />
        {isLargeText && verseCard}
      </ScrollContent>
    </Screen>
  );
}
