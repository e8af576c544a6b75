import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { PRAYERS } from '../../libs/common/content';
import type { LocalDate } from '../../libs/common/types';
import { getSetIdForDate } from '../../libs/core/calendar';
import { completeSession, createSession } from '../../libs/core/session';
import { getSteps } from '../../libs/core/steps';
import { createUuid } from '../../libs/core/uuid';
import type { HistoryRecord } from '../../libs/storage/format';

interface SampleShape {
  /** The history ends yesterday. */
  dayCount: number;
  rosariesPerDay: number;
  hasDailyLog?: boolean;
  skippedDaysAgo?: number[];
}

const SAMPLE_SHAPES = {
  empty: { dayCount: 0, rosariesPerDay: 0 },
  week: { dayCount: 7, rosariesPerDay: 1, hasDailyLog: true },
  months: {
    dayCount: 156,
    rosariesPerDay: 1,
    skippedDaysAgo: [4, 26, 41, 60, 77, 98, 117, 136],
  },
  'ten-years': { dayCount: 3653, rosariesPerDay: 1, hasDailyLog: true },
  'fifty-years': { dayCount: 18263, rosariesPerDay: 4 },
  corrupt: { dayCount: 550, rosariesPerDay: 1 },
  'newer-format': { dayCount: 7, rosariesPerDay: 1 },
} satisfies Record<string, SampleShape>;

export type SampleName = keyof typeof SAMPLE_SHAPES;
export const SAMPLE_NAMES = Object.keys(SAMPLE_SHAPES) as SampleName[];

function buildSession(
  localDate: LocalDate,
  hour: number,
  durationMinutes: number,
): HistoryRecord {
  const startedAt = parseISO(localDate).setHours(hour);
  const durationMs = durationMinutes * 60 * 1000;
  const fields = {
    id: createUuid(),
    setId: getSetIdForDate(localDate),
    includeFatima: false,
  };
  const stepIndex = getSteps(fields).length - 1;
  const session = {
    ...createSession(fields, startedAt),
    stepIndex,
    durationMs,
  };
  return completeSession(session, startedAt + durationMs, localDate);
}

/** Returns the sample's records, oldest first. */
export function buildSampleRecords(
  name: SampleName,
  today: LocalDate,
): HistoryRecord[] {
  const shape: SampleShape = SAMPLE_SHAPES[name];
  const records: HistoryRecord[] = [];
  for (let daysAgo = shape.dayCount; daysAgo > 0; daysAgo--) {
    if (shape.skippedDaysAgo?.includes(daysAgo)) {
      continue;
    }
    const date = subDays(parseISO(today), daysAgo);
    const localDate = lightFormat(date, 'yyyy-MM-dd');
    if (shape.hasDailyLog) {
      const prayerId = PRAYERS[daysAgo % PRAYERS.length].id;
      records.push({
        id: createUuid(),
        prayerId,
        localDate,
        loggedAt: date.toISOString(),
      });
    }
    for (let index = 0; index < shape.rosariesPerDay; index++) {
      records.push(
        buildSession(localDate, 7 + index * 4, 17 + ((daysAgo * 5) % 7)),
      );
    }
  }
  return records;
}
