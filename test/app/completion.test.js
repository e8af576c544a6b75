import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  getTab,
  launchApp,
  launchIntoPlayer,
  MINUTE_MS,
  pressButton,
  pressTab,
  setAppState,
  STEP_INDEXES,
} from '../support/appDriver';

const getDuration = () => screen.getByTestId('completion-duration');

test('the card shows the new streak', async () => {
  await launchIntoPlayer(STEP_INDEXES.last);
  await pressButton('Next');
  expect(screen.getByTestId('completion-streak')).toHaveTextContent('1 day');
});

test('extra presses of Next record one Rosary', async () => {
  const { repositories } = await launchIntoPlayer(STEP_INDEXES.last);
  await pressButton('Next', 3);
  expect(screen.getByText('Rosary complete')).toBeOnTheScreen();
  expect(await repositories.sessions.listCompleted()).toHaveLength(1);
});

test('an extra tap that lands on Done does not dismiss the card', async () => {
  await launchIntoPlayer(STEP_INDEXES.last);
  await pressButton('Next');
  await pressButton('Done');
  expect(screen.getByText('Rosary complete')).toBeOnTheScreen();
});

test('Done opens Home after a start from the Rosary tab', async () => {
  await launchApp();
  await pressTab('Rosary');
  await pressButton('Joyful Mysteries');
  await pressButton('Next', 75);
  await advanceTime(1000);
  await pressButton('Done');
  expect(getTab('Home')).toBeSelected();
});

describe('duration', () => {
  test('is the sum of the time on each step', async () => {
    await launchIntoPlayer(STEP_INDEXES.last - 1);
    await advanceTime(3 * MINUTE_MS);
    await pressButton('Next');
    await advanceTime(4 * MINUTE_MS);
    await pressButton('Next');
    expect(getDuration()).toHaveTextContent('7 min');
  });

  test('excludes time in the background', async () => {
    await launchIntoPlayer(STEP_INDEXES.last);
    await advanceTime(MINUTE_MS);
    await setAppState('background');
    await advanceTime(30 * MINUTE_MS);
    await setAppState('active');
    await advanceTime(MINUTE_MS);
    await pressButton('Next');
    expect(getDuration()).toHaveTextContent('2 min');
  });

  test('excludes time outside the player', async () => {
    await launchIntoPlayer(STEP_INDEXES.last);
    await advanceTime(MINUTE_MS);
    await pressButton('Close');
    await advanceTime(30 * MINUTE_MS);
    await pressButton('Resume');
    await pressButton('Next');
    expect(getDuration()).toHaveTextContent('1 min');
  });

  test('counts at most five minutes for one step', async () => {
    await launchIntoPlayer(STEP_INDEXES.last);
    await advanceTime(40 * MINUTE_MS);
    await pressButton('Next');
    expect(getDuration()).toHaveTextContent('5 min');
  });

  test('is not negative after the clock is set back', async () => {
    await launchIntoPlayer(STEP_INDEXES.last);
    jest.setSystemTime(Date.now() - 60 * MINUTE_MS);
    await pressButton('Next');
    expect(getDuration()).toHaveTextContent('0 sec');
  });
});
