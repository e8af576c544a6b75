import type { ComponentType, ReactNode } from 'react';
import type {
  CompletedSession,
  LocalDate,
  PrayerLog,
  RosarySession,
  Settings,
  TimeOfDay,
} from './types';

export interface SessionRepo {
  /**
   * Saves a new session or the next state of the one in progress. Saving a new
   * in-progress session abandons the previous one in the same write.
   */
  saveSession(session: RosarySession): Promise<void>;
  getInProgress(): Promise<RosarySession | null>;
  /** Returns the completed sessions, most recently saved first. */
  listCompleted(): Promise<CompletedSession[]>;
  deleteSession(id: string): Promise<void>;
  /** Deletes every session and prayer log. Keeps the settings. */
  resetAll(): Promise<void>;
}

export interface PrayerLogRepo {
  logPrayer(log: PrayerLog): Promise<void>;
  /** Returns the logs, most recently saved first. */
  listLogs(): Promise<PrayerLog[]>;
  deleteLog(id: string): Promise<void>;
}

export interface SettingsRepo {
  getSettings(): Promise<Settings>;
  setSettings(settings: Settings): Promise<void>;
}

/**
 * - `recovered`: corrupt rows were backed up and the remaining data is open.
 * - `newer-format`: nothing was opened or written.
 */
export type OpenResult = 'opened' | 'recovered' | 'newer-format';

/** A failed write rejects and leaves the results of every read unchanged. */
export interface Repositories {
  /** Must succeed before any other call. Rejects if a read fails. */
  openStorage(): Promise<OpenResult>;
  sessions: SessionRepo;
  prayerLogs: PrayerLogRepo;
  settings: SettingsRepo;
}

export type NotificationPermission = 'granted' | 'denied';

export interface Reminders {
  /** Shows the system prompt if the user has not answered it. */
  requestPermission(): Promise<NotificationPermission>;
  /** Never prompts. */
  getPermission(): Promise<NotificationPermission>;
  /** Creates the repeating notification `id`, or overwrites it if it exists. */
  scheduleDaily(
    hour: number,
    minute: number,
    body: string,
    id: string,
  ): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Returns the ids of the scheduled notifications. */
  pending(): Promise<string[]>;
  openSystemSettings(): Promise<void>;
  /** Calls `listener` on a notification tap. Returns an unsubscribe function. */
  addPressListener(listener: () => void): () => void;
}

/** No method throws, with or without haptic hardware. */
export interface Haptics {
  light(): void;
  /** One heavy pulse. */
  playDecadeEnd(): void;
  /** A double pulse. */
  playDecadeStart(): void;
}

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTimestamp(): number;
  /** Returns the date of `timestamp` in the device's current time zone. */
  getLocalDate(timestamp: number): LocalDate;
}

export interface TimePickerProps {
  time: TimeOfDay;
  /** Called once per confirmed selection, and not on dismissal. */
  onConfirm(time: TimeOfDay): void;
  /** Called if the picker cannot be opened. */
  onError(): void;
  renderTrigger(openPicker: () => void): ReactNode;
}

/** The platform dependencies that an entry point passes to `App`. */
export interface Services {
  repositories: Repositories;
  reminders: Reminders;
  haptics: Haptics;
  clock: Clock;
  setKeepAwake(isEnabled: boolean): void;
  hideSplash(): void;
  /** A React hook that returns the system's text scale, 1 by default. */
  useFontScale(): number;
  TimePicker: ComponentType<TimePickerProps>;
}
