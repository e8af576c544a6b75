import { createUuid } from '../../libs/core/uuid';
import { EMPTY_HEAD, MAX_PAGE_RECORDS } from '../../libs/storage/format';

export function buildSession(fields = {}) {
  return {
    id: createUuid(),
    setId: 'luminous',
    state: 'in_progress',
    startedAt: '2027-01-07T08:00:00.000Z',
    completedAt: null,
    localDate: null,
    stepIndex: 0,
    includeFatima: false,
    durationMs: 0,
    ...fields,
  };
}

export function buildCompletedSession(localDate = '2027-01-07', fields = {}) {
  return buildSession({
    state: 'completed',
    completedAt: `${localDate}T08:19:00.000Z`,
    localDate,
    stepIndex: 74,
    durationMs: 19 * 60 * 1000,
    ...fields,
  });
}

export function buildCompletedSessions(sessionCount) {
  return Array.from({ length: sessionCount }, () => buildCompletedSession());
}

export function buildLog(localDate = '2027-01-07', fields = {}) {
  return {
    id: createUuid(),
    prayerId: 'memorare',
    localDate,
    loggedAt: `${localDate}T08:00:00.000Z`,
    ...fields,
  };
}

/** Encodes `records` (oldest first) and `headFields` as stored rows. */
export function buildStoredRows(records, headFields = {}) {
  const encodeRow = fields => JSON.stringify({ formatVersion: 1, ...fields });
  const rows = { head: encodeRow({ ...EMPTY_HEAD, ...headFields }) };
  for (let start = 0; start < records.length; start += MAX_PAGE_RECORDS) {
    rows[`page:${start / MAX_PAGE_RECORDS}`] = encodeRow({
      records: records.slice(start, start + MAX_PAGE_RECORDS),
    });
  }
  return rows;
}
