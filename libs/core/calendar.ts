import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDayOfYear } from 'date-fns/getDayOfYear';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { VERSES } from '../common/content';
import type { LocalDate, SetId, Verse } from '../common/types';
import { memoizeByKey } from './memoize';

const WEEKDAYS: readonly { name: string; setId: SetId }[] = [
  { name: 'Monday', setId: 'joyful' },
  { name: 'Tuesday', setId: 'sorrowful' },
  { name: 'Wednesday', setId: 'glorious' },
  { name: 'Thursday', setId: 'luminous' },
  { name: 'Friday', setId: 'sorrowful' },
  { name: 'Saturday', setId: 'joyful' },
  { name: 'Sunday', setId: 'glorious' },
];

export function getSetIdForDate(date: LocalDate): SetId {
  return WEEKDAYS[getISODay(parseISO(date)) - 1].setId;
}

export function getWeekdayNames(setId: SetId): string[] {
  return WEEKDAYS.filter(day => day.setId === setId).map(day => day.name);
}

export function getVerseForDate(date: LocalDate): Verse {
  return VERSES[(getDayOfYear(parseISO(date)) - 1) % VERSES.length];
}

/** Returns Monday to Sunday of the week `weeksAgo` weeks before `date`. */
export function getWeekDates(date: LocalDate, weeksAgo: number): LocalDate[] {
  const monday = startOfISOWeek(parseISO(date));
  return WEEKDAYS.map((_, index) =>
    lightFormat(
      addDays(monday, index - weeksAgo * WEEKDAYS.length),
      'yyyy-MM-dd',
    ),
  );
}

// Cached per month, so that a streak rebuild parses no date per record.
const getMonthStartEpochDay = memoizeByKey((yearMonth: string) =>
  differenceInCalendarDays(parseISO(yearMonth), parseISO('1970-01-01')),
);

/** Returns the number of calendar days from 1970-01-01 to `date`. */
export function getEpochDay(date: LocalDate): number {
  return getMonthStartEpochDay(date.slice(0, 7)) + Number(date.slice(8)) - 1;
}
