import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  getButton,
  killApp,
  launchApp,
  launchWithStorage,
  MINUTE_MS,
  pressButton,
} from '../support/appDriver';
import { createFakeServices } from '../support/fakeServices';
import {
  createMemoryStorage,
  silenceConsoleErrors,
  throwStorageError,
} from '../support/memoryStorage';
import { buildCompletedSession, buildStoredRows } from '../support/records';

const createStorageWithHistory = () =>
  createMemoryStorage(buildStoredRows([buildCompletedSession()]));

test('the splash is hidden when navigation is ready', async () => {
  const { hideSplash } = await launchApp();
  expect(hideSplash).toHaveBeenCalledTimes(1);
});

test('a failed read shows a screen whose retry opens the history', async () => {
  const storage = createStorageWithHistory();
  storage.beforeRead = jest.fn().mockImplementationOnce(throwStorageError);
  await launchWithStorage(storage);
  expect(screen.getByText('Couldn’t open your journey')).toBeOnTheScreen();
  await pressButton('Try again');
  expect(getButton('Current streak: 1 day')).toBeOnTheScreen();
});

test('a slow read shows a notice and then opens the history', async () => {
  const storage = createStorageWithHistory();
  storage.beforeRead = () => new Promise(resolve => setTimeout(resolve, 20000));
  const { hideSplash } = await launchWithStorage(storage);
  await advanceTime(3000);
  expect(screen.getByText('Opening your journey…')).toBeOnTheScreen();
  expect(hideSplash).toHaveBeenCalled();
  await advanceTime(MINUTE_MS);
  expect(getButton('Current streak: 1 day')).toBeOnTheScreen();
});

test('a newer format asks for an update', async () => {
  await launchWithStorage(createMemoryStorage({ head: '{"formatVersion":2}' }));
  expect(screen.getByText('Please update the app')).toBeOnTheScreen();
});

test('a corrupt row is reported on one launch only', async () => {
  const storage = createStorageWithHistory();
  storage.rows.head = '{"settings":';
  await launchWithStorage(storage);
  expect(
    screen.getByText('Some saved data couldn’t be read'),
  ).toBeOnTheScreen();
  killApp();
  await launchWithStorage(storage);
  expect(screen.queryByText('Some saved data couldn’t be read')).toBeNull();
});

describe('a render error', () => {
  silenceConsoleErrors();

  test('shows a way back to Home', async () => {
    function BrokenTimePicker() {
      throw new Error('Injected render failure.');
    }
    await launchApp({ ...createFakeServices(), TimePicker: BrokenTimePicker });
    await pressButton('Settings');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    await pressButton('Return to Home');
    expect(getButton('Pray the Rosary')).toBeOnTheScreen();
  });
});
