export type SetId = 'joyful' | 'sorrowful' | 'glorious' | 'luminous';
export type PrayerCategory = 'essential' | 'marian' | 'saints' | 'penitential';
export type TextSize = 'small' | 'standard' | 'large' | 'largest';
export type Pace = 'slow' | 'steady' | 'brisk';

/** A calendar date in the device's time zone, formatted `YYYY-MM-DD`. */
export type LocalDate = string;

export interface TimeOfDay {
  /** 0 to 23. */
  hour: number;
  /** 0 to 59. */
  minute: number;
}

export interface Quotation {
  text: string;
  reference: string;
}

export interface Verse extends Quotation {
  id: number;
}

export interface Mystery {
  id: string;
  setId: SetId;
  order: number;
  title: string;
  meditation: string;
  scriptureRef: string;
  fruit: string;
  /** One quotation per Hail Mary of the decade. */
  verses: Quotation[];
}

export interface MysterySet {
  id: SetId;
  name: string;
  shortName: string;
  mysteries: Mystery[];
}

export interface Prayer {
  id: string;
  title: string;
  category: PrayerCategory;
  order: number;
  /** Alternative titles that the search matches. */
  aliases: string[];
  /** A blank line separates paragraphs. A line in square brackets is a rubric. */
  text: string;
  /** Present when `text` is Scripture. */
  reference?: string;
}

export interface RosarySession {
  id: string;
  setId: SetId;
  state: 'in_progress' | 'completed' | 'abandoned';
  startedAt: string;
  completedAt: string | null;
  localDate: LocalDate | null;
  stepIndex: number;
  includeFatima: boolean;
  /** Time in prayer, which excludes time outside the player. */
  durationMs: number;
}

export interface CompletedSession extends RosarySession {
  state: 'completed';
  completedAt: string;
  localDate: LocalDate;
}

export interface PrayerLog {
  id: string;
  prayerId: string;
  localDate: LocalDate;
  loggedAt: string;
}

export interface Settings {
  includeFatima: boolean;
  haptics: boolean;
  beadScripture: boolean;
  textSize: TextSize;
  pace: Pace;
  reminderEnabled: boolean;
  reminderHour: number;
  reminderMinute: number;
  notificationId: string | null;
}

export interface StreakCache {
  current: number;
  longest: number;
  lastPrayedDate: LocalDate | null;
}
