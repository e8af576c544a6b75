import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { LocalDate, TimeOfDay } from '../common/types';
import { getEpochDay } from './calendar';

/** Formats `date` with a date-fns `pattern`. */
export function formatDate(date: LocalDate, pattern: string): string {
  return format(parseISO(date), pattern);
}

const getYear = (date: LocalDate) => date.slice(0, 4);
const getMonth = (date: LocalDate) => date.slice(5, 7);

export function formatHistoryDate(date: LocalDate, today: LocalDate): string {
  const daysAgo = getEpochDay(today) - getEpochDay(date);
  if (daysAgo === 0) {
    return 'Today';
  }
  if (daysAgo === 1) {
    return 'Yesterday';
  }
  const isThisYear = getYear(date) === getYear(today);
  return formatDate(date, isThisYear ? 'EEEE, MMMM d' : 'MMMM d, yyyy');
}

export function formatDateRange(
  start: LocalDate,
  end: LocalDate,
  today: LocalDate,
): string {
  const range =
    getMonth(start) === getMonth(end)
      ? `${formatDate(start, 'MMMM d')} – ${formatDate(end, 'd')}`
      : `${formatDate(start, 'MMM d')} – ${formatDate(end, 'MMM d')}`;
  const overlapsThisYear = [start, end].map(getYear).includes(getYear(today));
  return overlapsThisYear ? range : `${range}, ${getYear(end)}`;
}

export function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  if (seconds < 60) {
    return `${seconds} sec`;
  }
  return `${Math.round(seconds / 60)} min`;
}

export function formatDayCount(dayCount: number): string {
  return `${dayCount} ${dayCount === 1 ? 'day' : 'days'}`;
}

export function formatTimeOfDay({ hour, minute }: TimeOfDay): string {
  return format(new Date(2001, 0, 1, hour, minute), 'h:mm a');
}
