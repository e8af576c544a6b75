import { DEFAULT_SETTINGS } from '../common/constants';
import type { PrayerLog, RosarySession, Settings } from '../common/types';

/** Stored in every row. docs/architecture.md describes the format. */
export const FORMAT_VERSION = 1;
export const MAX_PAGE_RECORDS = 500;
export const HEAD_KEY = 'head';

/** A completed or abandoned session, or a prayer log. */
export type HistoryRecord = RosarySession | PrayerLog;

/** The small row. One write of it commits any change except a deletion. */
export interface Head {
  settings: Settings;
  session: RosarySession | null;
  /** The newest history record. A page may hold a copy with the same id. */
  latestRecord: HistoryRecord | null;
  /** Pages and backups with a lower index predate a reset and are obsolete. */
  firstPageIndex: number;
}

export interface Page {
  index: number;
  /** Oldest first. */
  records: HistoryRecord[];
}

export interface Snapshot {
  head: Head;
  /** In ascending index order. */
  pages: Page[];
}

export const EMPTY_HEAD: Head = {
  settings: DEFAULT_SETTINGS,
  session: null,
  latestRecord: null,
  firstPageIndex: 0,
};

export const getPageKey = (pageIndex: number) => `page:${pageIndex}`;

export const getBackupKey = (firstPageIndex: number, backupId: string) =>
  `backup:${firstPageIndex}:${backupId}`;

const parseKeyIndex = (key: string) => Number(key.split(':')[1]);

export function listPageIndexes(keys: string[]): number[] {
  return keys
    .filter(key => /^page:\d+$/.test(key))
    .map(parseKeyIndex)
    .sort((left, right) => left - right);
}

export function isObsoleteKey(key: string, firstPageIndex: number): boolean {
  return /^(page|backup):/.test(key) && parseKeyIndex(key) < firstPageIndex;
}
