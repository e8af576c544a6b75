import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, StyleSheet } from 'react-native';
import {
  advanceTime,
  getButton,
  getPositionLabel,
  killApp,
  launchApp,
  launchIntoPlayer,
  openMemorare,
  pressButton,
  pressSegment,
  pressSwitch,
  runAndSettle,
  STEP_INDEXES,
} from '../support/appDriver';
import { createFakeServices } from '../support/fakeServices';

const getFontSize = pattern =>
  StyleSheet.flatten(screen.getByText(pattern).props.style).fontSize;
const pressAndroidBack = () =>
  runAndSettle(() => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));

async function openDiscardDialog() {
  await pressButton('Options');
  await pressButton('Discard this Rosary');
  await advanceTime(200);
}

test.each([
  ['Opening', 'Opening, Sign of the Cross'],
  ['Decade 4', 'Decade 4 of 5, The Fourth Luminous Mystery'],
  ['Closing', 'Closing, Hail Holy Queen'],
])('Go to jumps to %s', async (name, expected) => {
  await launchIntoPlayer(STEP_INDEXES.firstHailMary);
  await pressButton('Options');
  await pressButton(name);
  expect(getPositionLabel()).toBe(expected);
});

test('turning off Scripture on each bead removes the verse', async () => {
  await launchIntoPlayer(STEP_INDEXES.firstHailMary);
  expect(screen.getByTestId('bead-verse')).toBeOnTheScreen();
  await pressButton('Options');
  await pressSwitch('Scripture on each bead');
  await pressButton('Dismiss');
  expect(screen.queryByTestId('bead-verse')).toBeNull();
});

test('a confirmed discard leaves no session and no history', async () => {
  const { repositories } = await launchIntoPlayer(40);
  await openDiscardDialog();
  await pressButton('Discard');
  expect(getButton('Pray the Rosary')).toBeOnTheScreen();
  expect(await repositories.sessions.listCompleted()).toEqual([]);
});

test.each([
  ['sheet', () => pressButton('Options')],
  ['dialog', openDiscardDialog],
])(
  'the Android back button closes the %s and stays in the player',
  async (_, openModal) => {
    await launchIntoPlayer(40);
    await openModal();
    await pressAndroidBack();
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
    expect(getPositionLabel()).toBe('Decade 3 of 5, Hail Mary 6 of 10');
  },
);

test('a render right after Cancel does not reopen the dialog', async () => {
  await launchIntoPlayer(40);
  await openDiscardDialog();
  await pressButton('Cancel');
  await pressButton('Next');
  await advanceTime(100);
  expect(screen.queryByText('Discard this Rosary?')).toBeNull();
});

test('the text size scales the prayer', async () => {
  await launchIntoPlayer(0);
  const standardSize = getFontSize(/^In the name of the Father/);
  await pressButton('Options');
  await pressSegment('Large');
  await pressButton('Dismiss');
  expect(getFontSize(/^In the name of the Father/)).toBeCloseTo(
    standardSize * 1.2,
  );
});

test('Prayer Detail multiplies the saved text size by the system font scale', async () => {
  const { repositories } = await launchApp();
  await openMemorare();
  const standardSize = getFontSize(/^Inspired by this confidence/);
  await pressButton('Text size');
  await pressSegment('Large');
  killApp();
  await launchApp({
    ...createFakeServices(),
    repositories,
    useFontScale: () => 2,
  });
  await openMemorare();
  expect(getFontSize(/^Inspired by this confidence/)).toBeCloseTo(
    standardSize * 1.2 * 2,
  );
});
