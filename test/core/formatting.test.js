import {
  formatDateRange,
  formatDuration,
  formatHistoryDate,
  formatTimeOfDay,
} from '../../libs/core/formatting';
import { getPreviewText, parsePrayerText } from '../../libs/core/prayerText';

test.each([
  [0, '0 sec'],
  [59400, '59 sec'],
  [59600, '1 min'],
  [1139000, '19 min'],
])('%i ms is formatted as "%s"', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  ['2027-01-07', 'Today'],
  ['2027-01-06', 'Yesterday'],
  ['2027-01-08', 'Friday, January 8'],
  ['2026-12-31', 'December 31, 2026'],
])('the history date %s is formatted as "%s"', (date, expected) => {
  expect(formatHistoryDate(date, '2027-01-07')).toBe(expected);
});

test('a date range in another year names the year', () => {
  expect(formatDateRange('2026-12-21', '2026-12-27', '2027-01-07')).toBe(
    'December 21 – 27, 2026',
  );
});

test.each([
  [0, '12:05 AM'],
  [12, '12:05 PM'],
])('hour %i is formatted as "%s"', (hour, expected) => {
  expect(formatTimeOfDay({ hour, minute: 5 })).toBe(expected);
});

test('prayer text is parsed into paragraphs of rubrics, versicles and plain lines', () => {
  expect(parsePrayerText('[Before]\nV. Pray for us.\n\nAmen.')).toEqual([
    [
      { text: 'Before', isRubric: true },
      { text: 'Pray for us.', marker: 'V. ', isRubric: false },
    ],
    [{ text: 'Amen.', isRubric: false }],
  ]);
});

test('a preview omits rubrics and versicle markers', () => {
  expect(getPreviewText('[Before]\nV. Pray for us.\nR. Amen.')).toBe(
    'Pray for us. Amen.',
  );
});
