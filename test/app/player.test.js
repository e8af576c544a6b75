import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getMysterySet } from '../../libs/common/content';
import {
  getButton,
  getPositionLabel,
  launchIntoPlayer,
  pressButton,
  pressElement,
  pressSwitch,
  STEP_INDEXES,
} from '../support/appDriver';

const [BAPTISM] = getMysterySet('luminous').mysteries;
const countLitBeads = () =>
  screen.queryAllByTestId(/Bead-lit$/, { includeHiddenElements: true }).length;

test('only the first step hints that a tap moves on', async () => {
  await launchIntoPlayer(0);
  expect(screen.getByText('Tap the prayer to move on.')).toBeOnTheScreen();
  await pressButton('Next');
  expect(screen.queryByText('Tap the prayer to move on.')).toBeNull();
});

test('Back is disabled on the first step', async () => {
  await launchIntoPlayer(0);
  expect(getButton('Back')).toBeDisabled();
});

test.each([
  [0, '0Opening'],
  [40, '3 of 5Decade'],
  [72, '6Closing'],
])('step %i shows the decade count "%s"', async (stepIndex, expected) => {
  await launchIntoPlayer(stepIndex);
  expect(screen.getByTestId('decade-count')).toHaveTextContent(expected);
});

test.each([
  [3, 'faith'],
  [4, 'hope'],
  [5, 'charity'],
])('step %i names the virtue of %s', async (stepIndex, virtue) => {
  await launchIntoPlayer(stepIndex);
  expect(screen.getByText(`For an increase of ${virtue}`)).toBeOnTheScreen();
});

test('an announcement shows the window and fruit of its mystery', async () => {
  await launchIntoPlayer(STEP_INDEXES.firstAnnouncement);
  expect(screen.getByTestId('step-title')).toHaveTextContent(
    'The First Luminous Mystery',
  );
  expect(
    screen.getByTestId('rose-window-baptism', { includeHiddenElements: true }),
  ).toBeTruthy();
  expect(screen.getByText(`Fruit: ${BAPTISM.fruit}`)).toBeOnTheScreen();
});

test('a Hail Mary shows the meditation of its mystery', async () => {
  await launchIntoPlayer(STEP_INDEXES.firstHailMary);
  expect(screen.getByTestId('meditation')).toHaveTextContent(
    BAPTISM.meditation,
    { exact: false },
  );
});

test('each Hail Mary of a decade shows its own verse', async () => {
  await launchIntoPlayer(STEP_INDEXES.firstHailMary);
  for (const verse of BAPTISM.verses) {
    expect(screen.getByText(verse.text, { exact: false })).toBeOnTheScreen();
    await pressButton('Next');
    expect(screen.queryByText(verse.text, { exact: false })).toBeNull();
  }
});

test('a tap on the text advances', async () => {
  await launchIntoPlayer(0);
  await pressElement(screen.getByTestId('prayer-text'));
  expect(getPositionLabel()).toBe('Opening, Apostles’ Creed');
});

test('a drag on the text does not advance', async () => {
  await launchIntoPlayer(0);
  fireEvent(screen.getByTestId('step-text'), 'pressIn', {
    nativeEvent: { pageX: 0, pageY: 80 },
  });
  await pressElement(screen.getByTestId('step-text'));
  expect(getPositionLabel()).toBe('Opening, Sign of the Cross');
});

test('Next lights the completed bead, and Back unlights it', async () => {
  await launchIntoPlayer(STEP_INDEXES.firstHailMary);
  expect(countLitBeads()).toBe(5);
  await pressButton('Next');
  expect(countLitBeads()).toBe(6);
  await pressButton('Back');
  expect(countLitBeads()).toBe(5);
});

test('each advance gives one light haptic, and Back gives none', async () => {
  const { haptics } = await launchIntoPlayer(0);
  await pressButton('Next', 25);
  await pressButton('Back');
  expect(haptics.light).toHaveBeenCalledTimes(25);
});

test('each step is announced to the screen reader', async () => {
  await launchIntoPlayer(STEP_INDEXES.firstHailMary);
  await pressButton('Next');
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenLastCalledWith('Decade 1 of 5, Hail Mary 2 of 10', {
    queue: true,
  });
});

test('a change of the Fatima setting does not alter the session in progress', async () => {
  await launchIntoPlayer(STEP_INDEXES.tenthHailMary + 1);
  await pressButton('Close');
  await pressButton('Settings');
  expect(
    screen.getByText('A change applies to your next Rosary'),
  ).toBeOnTheScreen();
  await pressSwitch('Include the Fatima Prayer');
  await pressButton('Back');
  await pressButton('Resume');
  await pressButton('Next');
  expect(getPositionLabel()).toBe('Decade 2 of 5, The Second Luminous Mystery');
});
