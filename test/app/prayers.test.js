import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import {
  advanceTime,
  getButton,
  launchApp,
  MINUTE_MS,
  openMemorare,
  pressButton,
  pressSegment,
  pressTab,
  runAndSettle,
} from '../support/appDriver';

const listRowNames = () =>
  screen.getAllByTestId('prayer-row').map(row => row.props.accessibilityLabel);

async function launchAndSearch(query) {
  await launchApp();
  await pressTab('Prayers');
  await runAndSettle(() =>
    fireEvent.changeText(screen.getByLabelText('Search prayers'), query),
  );
}

async function launchAndMarkMemorare(pressCount) {
  const services = await launchApp();
  await openMemorare();
  await pressButton('Mark as prayed', pressCount);
  return services;
}

test('a segment lists the twelve prayers of its category', async () => {
  await launchApp();
  await pressTab('Prayers');
  await pressSegment('Penitential');
  expect(listRowNames()).toHaveLength(12);
  expect(listRowNames()[0]).toBe('Act of Contrition');
});

test('search results span categories and name them', async () => {
  await launchAndSearch('memorare');
  expect(listRowNames()).toEqual([
    'Memorare, Marian',
    'Memorare to St Joseph, Saints',
  ]);
});

test('the list passes a tap to its row while the keyboard is open', async () => {
  await launchAndSearch('memorare');
  const list = screen
    .UNSAFE_getAllByType(ScrollView)
    .find(scrollView => within(scrollView).queryByLabelText('Search prayers'));
  expect(list.props.keyboardShouldPersistTaps).toBe('handled');
});

test('a search without results shows a message', async () => {
  await launchAndSearch('xyzzy');
  expect(screen.getByText('No prayers found')).toBeOnTheScreen();
});

test('a double press logs the prayer once', async () => {
  const { repositories } = await launchAndMarkMemorare(2);
  expect(await repositories.prayerLogs.listLogs()).toHaveLength(1);
});

test('a second tap that lands on Undo is ignored', async () => {
  await launchAndMarkMemorare();
  await advanceTime(300);
  await pressButton('Undo');
  expect(screen.getByText('Prayed today')).toBeOnTheScreen();
});

test('Undo removes the log', async () => {
  const { repositories } = await launchAndMarkMemorare();
  await advanceTime(1000);
  await pressButton('Undo');
  expect(getButton('Mark as prayed')).toBeOnTheScreen();
  expect(await repositories.prayerLogs.listLogs()).toEqual([]);
});

test('a logged prayer is ticked in the list', async () => {
  await launchAndMarkMemorare();
  await pressButton('Back');
  expect(listRowNames()[0]).toBe('Memorare, prayed today');
});

test('the prayer can be logged again after midnight', async () => {
  jest.setSystemTime(new Date('2027-01-07T23:59:00Z'));
  await launchAndMarkMemorare();
  await advanceTime(MINUTE_MS);
  expect(getButton('Mark as prayed')).toBeOnTheScreen();
});
