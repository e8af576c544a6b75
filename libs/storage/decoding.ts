import { DEFAULT_SETTINGS } from '../common/constants';
import type { Settings } from '../common/types';
import type { Head, HistoryRecord } from './format';
import {
  isHistoryRecord,
  isIndex,
  isInProgressSession,
  isObject,
  SETTING_VALIDATORS,
  type UnknownObject,
} from './validation';

interface Decoded<Value> {
  /** The valid part of the stored value, with defaults for the rest. */
  value: Value;
  isCorrupt: boolean;
}

function decodeSettings(stored: unknown): Decoded<Settings> {
  const fields = isObject(stored) ? stored : {};
  const validators = Object.entries(SETTING_VALIDATORS);
  const validEntries = validators
    .filter(([name, isValid]) => isValid(fields[name]))
    .map(([name]) => [name, fields[name]] as const);
  return {
    value: { ...DEFAULT_SETTINGS, ...Object.fromEntries(validEntries) },
    isCorrupt: validEntries.length < validators.length,
  };
}

export function decodeHead(row: UnknownObject): Decoded<Head> {
  const settings = decodeSettings(row.settings);
  const head: Head = {
    settings: settings.value,
    session: isInProgressSession(row.session) ? row.session : null,
    latestRecord: isHistoryRecord(row.latestRecord) ? row.latestRecord : null,
    firstPageIndex: isIndex(row.firstPageIndex) ? row.firstPageIndex : 0,
  };
  const isCorrupt =
    settings.isCorrupt ||
    head.session !== row.session ||
    head.latestRecord !== row.latestRecord ||
    head.firstPageIndex !== row.firstPageIndex;
  return { value: head, isCorrupt };
}

export function decodePage(row: UnknownObject): Decoded<HistoryRecord[]> {
  if (!Array.isArray(row.records)) {
    return { value: [], isCorrupt: true };
  }
  const records = row.records.filter(isHistoryRecord);
  return { value: records, isCorrupt: records.length < row.records.length };
}
