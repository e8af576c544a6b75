import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  getPositionLabel,
  launchIntoPlayer,
  MINUTE_MS,
  pressButton,
  pressSegment,
  pressSwitch,
  setAppState,
  STEP_INDEXES,
} from '../support/appDriver';

/** 42 words at the steady pace, and the pause between steps. */
const HAIL_MARY_MS = 42 * 370 + 1000;
const FIRST_BEAD = 'Decade 1 of 5, Hail Mary 1 of 10';
const SECOND_BEAD = 'Decade 1 of 5, Hail Mary 2 of 10';

async function launchHandsFree({
  stepIndex = STEP_INDEXES.firstHailMary,
  paceLabel = 'Steady',
} = {}) {
  const services = await launchIntoPlayer(stepIndex, { beadScripture: false });
  await pressButton('Options');
  await pressSwitch('Hands-free');
  await pressSegment(paceLabel);
  await pressButton('Dismiss');
  return services;
}

test('advances after the time that the words take', async () => {
  await launchHandsFree();
  await advanceTime(HAIL_MARY_MS - 1);
  expect(getPositionLabel()).toBe(FIRST_BEAD);
  await advanceTime(1);
  expect(getPositionLabel()).toBe(SECOND_BEAD);
});

test('the brisk pace advances sooner', async () => {
  await launchHandsFree({ paceLabel: 'Brisk' });
  await advanceTime(HAIL_MARY_MS - 2000);
  expect(getPositionLabel()).toBe(SECOND_BEAD);
});

test('the slow pace advances later', async () => {
  await launchHandsFree({ paceLabel: 'Slow' });
  await advanceTime(HAIL_MARY_MS + 2000);
  expect(getPositionLabel()).toBe(FIRST_BEAD);
});

test('Next restarts the timer for the new step', async () => {
  await launchHandsFree();
  await advanceTime(HAIL_MARY_MS - 1);
  await pressButton('Next');
  await advanceTime(HAIL_MARY_MS - 1);
  expect(getPositionLabel()).toBe(SECOND_BEAD);
});

test.each([
  [
    'with the pause button',
    () => pressButton('Pause'),
    () => pressButton('Continue'),
  ],
  [
    'in the background',
    () => setAppState('background'),
    () => setAppState('active'),
  ],
  [
    'under the sheet',
    () => pressButton('Options'),
    () => pressButton('Dismiss'),
  ],
])('pauses %s', async (_, startPause, endPause) => {
  await launchHandsFree();
  await startPause();
  await advanceTime(3 * HAIL_MARY_MS);
  await endPause();
  expect(getPositionLabel()).toBe(FIRST_BEAD);
  await advanceTime(HAIL_MARY_MS);
  expect(getPositionLabel()).toBe(SECOND_BEAD);
});

test('pauses after a failed write until Retry', async () => {
  const { repositories } = await launchHandsFree();
  repositories.failNextWrite();
  await advanceTime(HAIL_MARY_MS);
  await advanceTime(3 * HAIL_MARY_MS);
  expect(getPositionLabel()).toBe(FIRST_BEAD);
  await pressButton('Retry');
  await advanceTime(HAIL_MARY_MS);
  expect(getPositionLabel()).toBe('Decade 1 of 5, Hail Mary 3 of 10');
});

test('waits for a press on the last step', async () => {
  await launchHandsFree({ stepIndex: STEP_INDEXES.last });
  await advanceTime(5 * MINUTE_MS);
  expect(getPositionLabel()).toBe('Closing, Sign of the Cross');
});

test('continues with eyes closed', async () => {
  await launchHandsFree();
  await pressButton('Options');
  await pressButton('Eyes closed');
  await advanceTime(HAIL_MARY_MS);
  expect(screen.getByTestId('eyes-closed-status')).toHaveTextContent(/2 of 10/);
});

test('a press that is still saving when the timer fires advances one step', async () => {
  const { sessions } = (await launchHandsFree()).repositories;
  jest
    .spyOn(sessions, 'saveSession')
    .mockImplementation(() => new Promise(resolve => setTimeout(resolve, 30)));
  await advanceTime(HAIL_MARY_MS - 10);
  await pressButton('Next');
  await advanceTime(100);
  expect(getPositionLabel()).toBe(SECOND_BEAD);
});

test('with eyes closed, a tap just after an automatic step is ignored', async () => {
  await launchHandsFree();
  await pressButton('Options');
  await pressButton('Eyes closed');
  await advanceTime(HAIL_MARY_MS);
  await pressButton('Next');
  expect(screen.getByTestId('eyes-closed-status')).toHaveTextContent(/2 of 10/);
});
