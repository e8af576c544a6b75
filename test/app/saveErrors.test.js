import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  getPositionLabel,
  launchApp,
  launchIntoPlayer,
  launchWithStorage,
  MINUTE_MS,
  pressButton,
  pressSwitch,
  STEP_INDEXES,
} from '../support/appDriver';
import { createMemoryStorage } from '../support/memoryStorage';

const SAVE_ERROR = "Couldn't save progress";

async function failNextPress(stepIndex) {
  const services = await launchIntoPlayer(stepIndex);
  services.repositories.failNextWrite();
  await pressButton('Next');
  return services;
}

test('a failed write shows the error and moves nothing', async () => {
  const { haptics } = await failNextPress(0);
  expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
  expect(getPositionLabel()).toBe('Opening, Sign of the Cross');
  expect(haptics.light).not.toHaveBeenCalled();
});

test('a double press of Retry makes the move once', async () => {
  await failNextPress(0);
  await pressButton('Retry', 2);
  expect(getPositionLabel()).toBe('Opening, Apostles’ Creed');
  expect(screen.queryByText(SAVE_ERROR)).toBeNull();
});

test('a new press of Next replaces the retry', async () => {
  await failNextPress(0);
  await pressButton('Next');
  expect(getPositionLabel()).toBe('Opening, Apostles’ Creed');
  expect(screen.queryByText(SAVE_ERROR)).toBeNull();
});

test('leaving the player withdraws the retry', async () => {
  await failNextPress(0);
  await pressButton('Close');
  expect(screen.queryByText(SAVE_ERROR)).toBeNull();
});

test('a completion retried after midnight keeps the date of the press', async () => {
  jest.setSystemTime(new Date('2027-01-07T23:59:30Z'));
  const { repositories } = await failNextPress(STEP_INDEXES.last);
  await advanceTime(MINUTE_MS);
  await pressButton('Retry');
  expect(await repositories.sessions.listCompleted()).toMatchObject([
    { localDate: '2027-01-07' },
  ]);
});

test('Retry of a failed start opens the player', async () => {
  const { repositories } = await launchApp();
  repositories.failNextWrite();
  await pressButton('Pray the Rosary');
  expect(screen.queryByTestId('bead-loop')).toBeNull();
  await pressButton('Retry');
  expect(getPositionLabel()).toBe('Opening, Sign of the Cross');
});

test('a failed write closes the sheet that would cover the error', async () => {
  const { repositories } = await launchIntoPlayer(0);
  await pressButton('Options');
  repositories.failNextWrite();
  await pressSwitch('Haptic feedback');
  expect(screen.queryByText('Ways to pray')).toBeNull();
  expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
});

test('a step is not shown until its write has finished', async () => {
  const storage = createMemoryStorage();
  await launchWithStorage(storage);
  await pressButton('Pray the Rosary');
  storage.beforeWrite = () => new Promise(resolve => setTimeout(resolve, 500));
  await pressButton('Next');
  expect(getPositionLabel()).toBe('Opening, Sign of the Cross');
  await advanceTime(500);
  expect(getPositionLabel()).toBe('Opening, Apostles’ Creed');
});

test('the completion card shows no error from an earlier failed press', async () => {
  const { repositories } = await launchIntoPlayer(STEP_INDEXES.last);
  repositories.failNextWrite();
  await pressButton('Next', 2);
  expect(screen.getByText('Rosary complete')).toBeOnTheScreen();
  expect(screen.queryByText(SAVE_ERROR)).toBeNull();
});
