import type { TimeOfDay } from '../common/types';

const MINUTE_MS = 60_000;
/** Every UTC offset in use is a multiple of 15 minutes. */
const OFFSET_STEP_MS = 15 * MINUTE_MS;
/** Two days, because the start of daylight saving time can skip one occurrence. */
const SEARCH_RANGE_MS = 48 * 60 * MINUTE_MS;

/**
 * Accepts "00:30", "24:30" and "12:30 AM". Whatever `hourCycle` requests, Hermes
 * on Android formats hours as 1 to 24, and the iOS 12-hour setting can apply.
 */
function parseTimeOfDay(text: string): TimeOfDay {
  const [hour, minute] = text.split(':').map(part => parseInt(part, 10));
  if (/am/i.test(text)) {
    return { hour: hour % 12, minute };
  }
  if (/pm/i.test(text)) {
    return { hour: (hour % 12) + 12, minute };
  }
  return { hour: hour % 24, minute };
}

/**
 * Returns the first timestamp later than `after` at which the device's wall
 * clock shows `time`. Uses a new formatter, because Hermes's Date keeps the
 * time zone of process start.
 */
export function getNextOccurrence(time: TimeOfDay, after: number): number {
  const formatter = new Intl.DateTimeFormat('en-US', {
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  const stepStart = after - (after % OFFSET_STEP_MS);
  const start = stepStart + ((time.minute * MINUTE_MS) % OFFSET_STEP_MS);
  const end = after + SEARCH_RANGE_MS;

  for (let timestamp = start; timestamp <= end; timestamp += OFFSET_STEP_MS) {
    const { hour, minute } = parseTimeOfDay(formatter.format(timestamp));
    if (timestamp > after && hour === time.hour && minute === time.minute) {
      return timestamp;
    }
  }
  throw new RangeError(
    `No local time matches hour ${time.hour} and minute ${time.minute}.`,
  );
}
