import { clock } from '../../libs/device/clock';
import { setDeviceTimeZone } from './support/timeZone';

const TIMESTAMP = Date.parse('2027-01-01T02:00:00Z');

afterEach(() => jest.restoreAllMocks());

test('getTimestamp returns the current time', () => {
  jest.spyOn(Date, 'now').mockReturnValue(TIMESTAMP);

  expect(clock.getTimestamp()).toBe(TIMESTAMP);
});

test.each([
  ['2027-03-04T22:59:59.999Z', '2027-03-04'],
  ['2027-03-04T23:00:00.000Z', '2027-03-05'],
])('getLocalDate maps %s to %s in Rome', (instant, expectedDate) => {
  setDeviceTimeZone('Europe/Rome');

  expect(clock.getLocalDate(Date.parse(instant))).toBe(expectedDate);
});

test('getLocalDate follows a time zone change without a restart', () => {
  setDeviceTimeZone('Asia/Manila');
  expect(clock.getLocalDate(TIMESTAMP)).toBe('2027-01-01');

  setDeviceTimeZone('America/Los_Angeles');
  expect(clock.getLocalDate(TIMESTAMP)).toBe('2026-12-31');
});
