import fc from 'fast-check';
import { getSetIdForDate, getWeekDates } from '../../libs/core/calendar';
import { computeStreaks } from '../../libs/core/streaks';

test('each weekday has its set', () => {
  expect(getWeekDates('2027-01-07', 0).map(getSetIdForDate)).toEqual([
    'joyful',
    'sorrowful',
    'glorious',
    'luminous',
    'sorrowful',
    'joyful',
    'glorious',
  ]);
});

test('Sunday is the last day of its week', () => {
  expect(getWeekDates('2024-11-17', 0).at(-1)).toBe('2024-11-17');
});

test('a week can span New Year', () => {
  const dates = getWeekDates('2027-01-01', 0);
  expect([dates[0], dates[6]]).toEqual(['2026-12-28', '2027-01-03']);
});

test('streaks match a model that counts runs in a string of days', () => {
  // The generated days include New Year and a leap day.
  const getDate = dayIndex =>
    new Date(Date.UTC(2027, 11, 20 + dayIndex)).toISOString().slice(0, 10);
  const daysArbitrary = fc.array(fc.constantFrom('x', 'x', 'x', '-'), {
    minLength: 1,
    maxLength: 90,
    size: 'max',
  });
  fc.assert(
    fc.property(daysArbitrary, days => {
      const prayedDates = [...days.keys()]
        .filter(index => days[index] === 'x')
        .map(getDate);
      const runs = days.join('').replace(/-$/, '').split('-');
      expect(
        computeStreaks(new Set(prayedDates), getDate(days.length - 1)),
      ).toEqual({
        current: runs.at(-1).length,
        longest: Math.max(...runs.map(run => run.length)),
        lastPrayedDate: prayedDates.at(-1) ?? null,
      });
    }),
    { seed: 20270108 },
  );
});
