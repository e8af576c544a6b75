import { getNextOccurrence } from '../../libs/device/nextOccurrence';
import { setDeviceTimeZone } from './support/timeZone';

afterEach(() => jest.restoreAllMocks());

test.each`
  scenario                      | timeZone              | hour  | minute | after                       | expected
  ${'later today'}              | ${'Europe/Rome'}      | ${21} | ${37}  | ${'2027-01-08T10:00+01:00'} | ${'2027-01-08T21:37+01:00'}
  ${'one minute ahead'}         | ${'Europe/Rome'}      | ${10} | ${2}   | ${'2027-01-08T10:01+01:00'} | ${'2027-01-08T10:02+01:00'}
  ${'earlier today'}            | ${'Europe/Rome'}      | ${8}  | ${0}   | ${'2026-12-31T10:00+01:00'} | ${'2027-01-01T08:00+01:00'}
  ${'equal to the lower bound'} | ${'Europe/Rome'}      | ${8}  | ${0}   | ${'2027-01-08T08:00+01:00'} | ${'2027-01-09T08:00+01:00'}
  ${'at a 45-minute offset'}    | ${'Asia/Kathmandu'}   | ${8}  | ${0}   | ${'2027-01-08T07:00+05:45'} | ${'2027-01-08T08:00+05:45'}
  ${'after DST starts'}         | ${'America/New_York'} | ${8}  | ${0}   | ${'2027-03-13T09:00-05:00'} | ${'2027-03-14T08:00-04:00'}
  ${'after DST ends'}           | ${'America/New_York'} | ${8}  | ${0}   | ${'2027-11-06T08:30-04:00'} | ${'2027-11-07T08:00-05:00'}
  ${'skipped by DST'}           | ${'America/New_York'} | ${2}  | ${30}  | ${'2027-03-13T02:30-05:00'} | ${'2027-03-15T02:30-04:00'}
  ${'repeated by DST'}          | ${'America/New_York'} | ${1}  | ${30}  | ${'2027-11-06T12:00-04:00'} | ${'2027-11-07T01:30-04:00'}
`('finds a time $scenario', ({ timeZone, hour, minute, after, expected }) => {
  setDeviceTimeZone(timeZone);

  const timestamp = getNextOccurrence({ hour, minute }, Date.parse(after));

  expect(new Date(timestamp)).toEqual(new Date(expected));
});

describe.each(['h12', 'h24'])('when the device forces %s', hourCycle => {
  test.each([0, 9, 12, 21])('finds hour %i', hour => {
    setDeviceTimeZone('UTC', { hourCycle });

    const timestamp = getNextOccurrence(
      { hour, minute: 30 },
      Date.UTC(2027, 0, 8),
    );

    expect(timestamp).toBe(Date.UTC(2027, 0, 8, hour, 30));
  });
});

test('throws for an hour out of range', () => {
  expect(() => getNextOccurrence({ hour: 24, minute: 0 }, 0)).toThrow(
    'No local time matches hour 24 and minute 0.',
  );
});
