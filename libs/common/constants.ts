import type { Pace, PrayerCategory, Settings, TextSize } from './types';

export const DEFAULT_SETTINGS: Settings = {
  includeFatima: false,
  haptics: true,
  beadScripture: true,
  textSize: 'standard',
  pace: 'steady',
  reminderEnabled: false,
  reminderHour: 8,
  reminderMinute: 0,
  notificationId: null,
};

export const CATEGORY_LABELS: Record<PrayerCategory, string> = {
  essential: 'Essential',
  marian: 'Marian',
  saints: 'Saints',
  penitential: 'Penitential',
};

export const TEXT_SIZE_LABELS: Record<TextSize, string> = {
  small: 'Small',
  standard: 'Standard',
  large: 'Large',
  largest: 'Largest',
};

export const PACE_LABELS: Record<Pace, string> = {
  slow: 'Slow',
  steady: 'Steady',
  brisk: 'Brisk',
};

export const REMINDER_TITLE = 'Time to pray';
/** A repeating notification has fixed text, so it cannot name the day's set. */
export const REMINDER_BODY = 'Continue your journey today.';
