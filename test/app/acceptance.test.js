import { screen } from '@testing-library/react-native';
import { VERSES } from '../../libs/common/content';
import {
  advanceTime,
  getButton,
  getPositionLabel,
  getSwitch,
  killApp,
  launchApp,
  launchWithData,
  launchWithStorage,
  openMemorare,
  prayWholeRosary,
  pressButton,
  pressSwitch,
  pressTab,
  requestRowDeletion,
  selectReminderTime,
  setAppState,
} from '../support/appDriver';
import { createFakeServices } from '../support/fakeServices';
import { createMemoryStorage } from '../support/memoryStorage';
import { buildCompletedSession } from '../support/records';

test('1. Fresh install', async () => {
  await launchApp();
  expect(screen.getByText(VERSES[6].text)).toBeOnTheScreen();
  expect(screen.getByTestId('todays-set')).toBeOnTheScreen();
  expect(getButton('Current streak: 0 days')).toBeOnTheScreen();
  await pressTab('Journey');
  expect(
    screen.getByText('Your journey begins with one prayer'),
  ).toBeOnTheScreen();
});

test('2. Today’s set', async () => {
  jest.setSystemTime(new Date('2027-03-11T12:00:00Z'));
  await launchApp();
  expect(screen.getByText('Thursday')).toBeOnTheScreen();
  expect(screen.getByTestId('todays-set')).toHaveTextContent(
    'Luminous Mysteries',
  );
});

test('3. Full Rosary without Fatima', async () => {
  await launchWithStorage(createMemoryStorage());
  await pressButton('Pray the Rosary');
  await pressButton('Next', 74);
  expect(screen.queryByText('Rosary complete')).toBeNull();
  await pressButton('Next');
  expect(screen.getByText('Rosary complete')).toBeOnTheScreen();
  await advanceTime(1000);
  await pressButton('Done');
  await pressTab('Journey');
  expect(screen.getByTestId('current-streak')).toHaveTextContent('1');
  expect(screen.getByLabelText('Today: prayed')).toBeOnTheScreen();
  expect(screen.getAllByTestId('history-row')).toHaveLength(1);
});

test('4. Full Rosary with Fatima', async () => {
  await launchApp();
  await pressButton('Settings');
  await pressSwitch('Include the Fatima Prayer');
  await pressButton('Back');
  await pressButton('Pray the Rosary');
  const labels = [];
  for (let stepIndex = 0; stepIndex < 80; stepIndex++) {
    labels.push(getPositionLabel());
    await pressButton('Next');
  }
  expect(screen.getByText('Rosary complete')).toBeOnTheScreen();
  for (const decade of [1, 2, 3, 4, 5]) {
    const gloryBeIndex = labels.indexOf(`Decade ${decade} of 5, Glory Be`);
    expect(labels[gloryBeIndex + 1]).toBe(
      `Decade ${decade} of 5, Fatima Prayer`,
    );
  }
});

test('5. Resume', async () => {
  const storage = createMemoryStorage();
  await launchWithStorage(storage);
  await pressButton('Pray the Rosary');
  await pressButton('Next', 40);
  await pressButton('Close');
  killApp();
  await launchWithStorage(storage);
  await pressButton('Resume');
  expect(getPositionLabel()).toBe('Decade 3 of 5, Hail Mary 6 of 10');
  expect(
    screen.getAllByTestId('smallBead-lit', { includeHiddenElements: true }),
  ).toHaveLength(3 + 10 + 10 + 5);
});

test('6. Streak across days', async () => {
  async function returnToAppOn(date) {
    await setAppState('background');
    jest.setSystemTime(new Date(`${date}T09:00:00Z`));
    await setAppState('active');
  }
  await launchApp();
  await prayWholeRosary();
  await returnToAppOn('2027-01-08');
  await prayWholeRosary();
  expect(getButton('Current streak: 2 days')).toBeOnTheScreen();
  await returnToAppOn('2027-01-09');
  expect(getButton('Current streak: 2 days')).toBeOnTheScreen();
  await returnToAppOn('2027-01-10');
  expect(getButton('Current streak: 0 days')).toBeOnTheScreen();
});

test('7. Longest streak', async () => {
  const pastDates = [
    '2026-12-05',
    '2026-12-04',
    '2026-12-03',
    '2026-12-02',
    '2026-12-01',
  ];
  const dates = ['2027-01-07', '2027-01-06', ...pastDates];
  await launchWithData({
    sessions: dates.map(date => buildCompletedSession(date)),
  });
  await pressTab('Journey');
  expect(screen.getByTestId('longest-streak')).toHaveTextContent('5');
  expect(screen.getByTestId('current-streak')).toHaveTextContent('2');
});

test('8. Library logging', async () => {
  await launchApp();
  await openMemorare();
  await pressButton('Mark as prayed');
  await pressButton('Back');
  await pressTab('Home');
  expect(getButton('Current streak: 1 day')).toBeOnTheScreen();
});

test('9. Reminder permission denied', async () => {
  const services = createFakeServices();
  services.reminders.permission = 'denied';
  await launchApp(services);
  await pressButton('Settings');
  await pressSwitch('Daily reminder');
  expect(getSwitch('Daily reminder')).not.toBeChecked();
  expect(
    screen.getByText(/allow notifications for Rosa Aurea/),
  ).toBeOnTheScreen();
});

test('10. Reminder rescheduling', async () => {
  const { reminders } = await launchApp();
  await pressButton('Settings');
  await pressSwitch('Daily reminder');
  expect(reminders.listNotifications()).toMatchObject([{ hour: 8, minute: 0 }]);
  await selectReminderTime(21, 30);
  expect(reminders.listNotifications()).toEqual([
    { hour: 21, minute: 30, body: 'Continue your journey today.' },
  ]);
});

test('11. Delete history', async () => {
  await launchWithData({ sessions: [buildCompletedSession()] });
  await pressTab('Journey');
  await requestRowDeletion(screen.getByTestId('history-row'));
  await pressButton('Delete');
  expect(screen.queryByTestId('history-row')).toBeNull();
  expect(screen.getByTestId('current-streak')).toHaveTextContent('0');
});

test('12. Haptics off', async () => {
  const { haptics } = await launchApp();
  await pressButton('Settings');
  await pressSwitch('Haptic feedback');
  await pressButton('Back');
  await pressButton('Pray the Rosary');
  await pressButton('Next');
  expect(getPositionLabel()).toBe('Opening, Apostles’ Creed');
  expect(haptics.light).not.toHaveBeenCalled();
});
