import type { TimeOfDay } from '../../common/types';

/**
 * The native picker exchanges timestamps. After a time zone change it and
 * Hermes's Date disagree on local time, so both sides use UTC.
 */
export const PICKER_TIME_ZONE = 'UTC';

export function encodePickerDate({ hour, minute }: TimeOfDay): Date {
  return new Date(Date.UTC(2020, 0, 1, hour, minute));
}

export function decodePickerDate(date: Date): TimeOfDay {
  return { hour: date.getUTCHours(), minute: date.getUTCMinutes() };
}
