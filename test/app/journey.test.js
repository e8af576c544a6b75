import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  getTab,
  launchWithData,
  MINUTE_MS,
  prayWholeRosary,
  pressButton,
  pressTab,
  requestRowDeletion,
} from '../support/appDriver';
import {
  buildCompletedSession,
  buildCompletedSessions,
  buildLog,
} from '../support/records';

async function openJourney(initialData) {
  const services = await launchWithData(initialData);
  await pressTab('Journey');
  return services;
}

test('the empty state leads to the Rosary tab', async () => {
  await openJourney();
  await pressButton('Choose a Rosary');
  expect(getTab('Rosary')).toBeSelected();
});

test('a day with only a library prayer shows its dot and explains the empty list', async () => {
  await openJourney({ logs: [buildLog()] });
  expect(screen.getByLabelText('Today: prayed')).toBeOnTheScreen();
  expect(
    screen.getByText('The Rosaries you complete will be listed here.'),
  ).toBeOnTheScreen();
});

test('a row shows the set, date and duration', async () => {
  await openJourney({ sessions: [buildCompletedSession('2027-01-06')] });
  expect(screen.getByTestId('history-row')).toHaveTextContent(
    'Luminous MysteriesYesterday19 min',
  );
});

test('several Rosaries on one day count once in the streak', async () => {
  await openJourney({ sessions: buildCompletedSessions(3) });
  expect(screen.getByTestId('total-rosaries')).toHaveTextContent('3');
  expect(screen.getByTestId('current-streak')).toHaveTextContent('1');
});

test('a Rosary completed while Journey is covered appears on return', async () => {
  await openJourney();
  await pressTab('Home');
  await prayWholeRosary();
  await pressTab('Journey');
  expect(screen.getAllByTestId('history-row')).toHaveLength(1);
});

test('the week strip shows the dots of an earlier week', async () => {
  await openJourney({ logs: [buildLog('2026-12-30')] });
  await pressButton('Earlier week');
  expect(screen.getByTestId('week-range')).toHaveTextContent('Dec 28 – Jan 3');
  expect(
    screen.getByLabelText('Wednesday, December 30: prayed'),
  ).toBeOnTheScreen();
});

test('the week strip does not go past this week', async () => {
  await openJourney();
  await pressButton('Later week');
  expect(screen.getByTestId('week-range')).toHaveTextContent('January 4 – 10');
});

test('the week strip moves on at midnight on Sunday', async () => {
  jest.setSystemTime(new Date('2027-01-10T23:59:00Z'));
  await openJourney();
  await advanceTime(MINUTE_MS);
  expect(screen.getByTestId('week-range')).toHaveTextContent('January 11 – 17');
});

test('a canceled deletion keeps the row', async () => {
  await openJourney({ sessions: [buildCompletedSession()] });
  await requestRowDeletion(screen.getByTestId('history-row'));
  await pressButton('Cancel');
  expect(screen.getAllByTestId('history-row')).toHaveLength(1);
});

test('a long history mounts only its first rows', async () => {
  await openJourney({ sessions: buildCompletedSessions(5000) });
  expect(screen.getAllByTestId('history-row').length).toBeLessThan(30);
});
