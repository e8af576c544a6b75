import type { LocalDate, StreakCache } from '../common/types';
import { getEpochDay } from './calendar';

function countConsecutiveDays(
  epochDays: ReadonlySet<number>,
  lastEpochDay: number,
): number {
  let dayCount = 0;
  while (epochDays.has(lastEpochDay - dayCount)) {
    dayCount++;
  }
  return dayCount;
}

/**
 * `current` is counted back from `today`, not from the latest prayed date,
 * which can be in the future after travel or a clock change.
 */
export function computeStreaks(
  prayedDates: ReadonlySet<LocalDate>,
  today: LocalDate,
): StreakCache {
  const epochDays = new Set<number>();
  let lastPrayedDate: LocalDate | null = null;
  for (const date of prayedDates) {
    epochDays.add(getEpochDay(date));
    if (lastPrayedDate === null || date > lastPrayedDate) {
      lastPrayedDate = date;
    }
  }

  let longest = 0;
  for (const epochDay of epochDays) {
    const isEndOfStreak = !epochDays.has(epochDay + 1);
    if (isEndOfStreak) {
      longest = Math.max(longest, countConsecutiveDays(epochDays, epochDay));
    }
  }

  const lastEpochDay = getEpochDay(today) - (prayedDates.has(today) ? 0 : 1);
  const current = countConsecutiveDays(epochDays, lastEpochDay);
  return { current, longest, lastPrayedDate };
}
