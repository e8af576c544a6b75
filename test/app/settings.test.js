import { screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import {
  getButton,
  getSwitch,
  launchApp,
  launchWithData,
  pressButton,
} from '../support/appDriver';
import {
  buildCompletedSession,
  buildLog,
  buildSession,
} from '../support/records';
import { readAllData } from '../support/repositoryHelpers';

async function openResetDialog() {
  const services = await launchWithData({
    sessions: [buildSession(), buildCompletedSession()],
    logs: [buildLog()],
    settings: { includeFatima: true },
  });
  await pressButton('Settings');
  await pressButton('Reset journey');
  return services;
}

test('a fresh install has the default settings', async () => {
  await launchApp();
  await pressButton('Settings');
  expect(getSwitch('Include the Fatima Prayer')).not.toBeChecked();
  expect(getSwitch('Scripture on each bead')).toBeChecked();
  expect(getSwitch('Haptic feedback')).toBeChecked();
  expect(getSwitch('Daily reminder')).not.toBeChecked();
  expect(screen.getByText('8:00 AM')).toBeOnTheScreen();
});

test('Reset clears the sessions and logs and keeps the settings', async () => {
  const { repositories } = await openResetDialog();
  await pressButton('Reset');
  expect(await readAllData(repositories)).toMatchObject({
    inProgress: null,
    completed: [],
    logs: [],
    settings: { includeFatima: true },
  });
});

test('Home is empty after Reset', async () => {
  await openResetDialog();
  await pressButton('Reset');
  await pressButton('Back');
  expect(getButton('Current streak: 0 days')).toBeOnTheScreen();
  expect(getButton('Pray the Rosary')).toBeOnTheScreen();
});

test('a canceled Reset keeps the history', async () => {
  const { repositories } = await openResetDialog();
  await pressButton('Cancel');
  expect(await repositories.sessions.listCompleted()).toHaveLength(1);
});

test.each([
  `Version ${version}`,
  'a new phone starts a new journey',
  'Douay-Rheims',
  'SIL Open Font License',
  'CC BY 3.0',
])('About states "%s"', async text => {
  await launchApp();
  await pressButton('Settings');
  await pressButton('Rosa Aurea');
  expect(screen.getByText(text, { exact: false })).toBeOnTheScreen();
});
