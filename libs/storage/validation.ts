import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { PACE_LABELS, TEXT_SIZE_LABELS } from '../common/constants';
import { MYSTERY_SETS } from '../common/content';
import type { PrayerLog, RosarySession, Settings } from '../common/types';
import { getSteps } from '../core/steps';
import type { HistoryRecord } from './format';

export type UnknownObject = Record<string, unknown>;

/** Dates that match `LOCAL_DATE_PATTERN` but may not exist. */
const SHORT_MONTH_END_PATTERN = /-(02-(29|30)|(0[2469]|11)-31)$/;
const LOCAL_DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

export function isObject(value: unknown): value is UnknownObject {
  return typeof value === 'object' && value !== null;
}

/** Tests for an integer from 0 up to but excluding `limit`. */
export function isIndex(value: unknown, limit = Infinity): value is number {
  return (
    typeof value === 'number' &&
    Number.isInteger(value) &&
    value >= 0 &&
    value < limit
  );
}

const isBoolean = (value: unknown) => typeof value === 'boolean';
const isString = (value: unknown) => typeof value === 'string';

function isLocalDate(value: unknown): boolean {
  if (!isString(value) || !LOCAL_DATE_PATTERN.test(value)) {
    return false;
  }
  // Parsing every record's date would slow the launch.
  return !SHORT_MONTH_END_PATTERN.test(value) || isValid(parseISO(value));
}

export const SETTING_VALIDATORS: Record<
  keyof Settings,
  (value: unknown) => boolean
> = {
  includeFatima: isBoolean,
  haptics: isBoolean,
  beadScripture: isBoolean,
  textSize: value => isString(value) && Object.hasOwn(TEXT_SIZE_LABELS, value),
  pace: value => isString(value) && Object.hasOwn(PACE_LABELS, value),
  reminderEnabled: isBoolean,
  reminderHour: value => isIndex(value, 24),
  reminderMinute: value => isIndex(value, 60),
  notificationId: value => value === null || isString(value),
};

function hasSessionFields(value: UnknownObject): boolean {
  const setId = MYSTERY_SETS.find(set => set.id === value.setId)?.id;
  const { includeFatima, durationMs } = value;
  return (
    setId !== undefined &&
    isString(value.id) &&
    isString(value.startedAt) &&
    isBoolean(includeFatima) &&
    isIndex(value.stepIndex, getSteps({ setId, includeFatima }).length) &&
    typeof durationMs === 'number' &&
    durationMs >= 0
  );
}

function isPrayerLog(value: unknown): value is PrayerLog {
  return (
    isObject(value) &&
    isString(value.id) &&
    isString(value.prayerId) &&
    isString(value.loggedAt) &&
    isLocalDate(value.localDate)
  );
}

export function isInProgressSession(value: unknown): value is RosarySession {
  return (
    isObject(value) && value.state === 'in_progress' && hasSessionFields(value)
  );
}

export function isHistoryRecord(value: unknown): value is HistoryRecord {
  if (!isObject(value)) {
    return false;
  }
  switch (value.state) {
    case 'completed':
      return (
        hasSessionFields(value) &&
        isString(value.completedAt) &&
        isLocalDate(value.localDate)
      );
    case 'abandoned':
      return hasSessionFields(value);
    default:
      return isPrayerLog(value);
  }
}
