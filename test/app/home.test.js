import { screen } from '@testing-library/react-native';
import { getMysterySet, VERSES } from '../../libs/common/content';
import {
  advanceTime,
  getTab,
  launchApp,
  launchIntoPlayer,
  launchWithData,
  pressButton,
} from '../support/appDriver';
import {
  buildCompletedSession,
  buildLog,
  buildSession,
} from '../support/records';

test('lists the five mysteries of today', async () => {
  await launchApp();
  for (const { title } of getMysterySet('luminous').mysteries) {
    expect(screen.getByText(title)).toBeOnTheScreen();
  }
});

test('the streak chip opens Journey', async () => {
  await launchApp();
  await pressButton(/^Current streak/);
  expect(getTab('Journey')).toBeSelected();
});

test('names the set and position after leaving the player', async () => {
  await launchIntoPlayer(39);
  await pressButton('Next');
  await pressButton('Close');
  expect(
    screen.getByText('Luminous Mysteries · Decade 3, Hail Mary 6'),
  ).toBeOnTheScreen();
});

test('offers today’s set, through the confirmation, if another is in progress', async () => {
  const { repositories } = await launchWithData({
    sessions: [buildSession({ setId: 'joyful', stepIndex: 40 })],
  });
  await pressButton('Start today’s Luminous Mysteries instead');
  await pressButton('Discard and start');
  expect(await repositories.sessions.getInProgress()).toMatchObject({
    setId: 'luminous',
    stepIndex: 0,
  });
});

test('a double press of the main button starts one session', async () => {
  const { repositories } = await launchApp();
  const saveSession = jest.spyOn(repositories.sessions, 'saveSession');
  await pressButton('Pray the Rosary', 2);
  expect(saveSession).toHaveBeenCalledTimes(1);
});

test('says when today’s Rosary is prayed', async () => {
  await launchWithData({ sessions: [buildCompletedSession()] });
  expect(
    screen.getByText('You have prayed the Rosary today.'),
  ).toBeOnTheScreen();
});

test('a library prayer is not reported as today’s Rosary', async () => {
  await launchWithData({ logs: [buildLog()] });
  expect(screen.queryByText('You have prayed the Rosary today.')).toBeNull();
});

test('the set and verse change at midnight with the app open', async () => {
  jest.setSystemTime(new Date('2027-01-07T23:59:45Z'));
  await launchApp();
  await advanceTime(15000);
  expect(screen.getByTestId('todays-set')).toHaveTextContent(
    'Sorrowful Mysteries',
  );
  expect(screen.getByTestId('verse-reference')).toHaveTextContent(
    VERSES[7].reference,
  );
});
