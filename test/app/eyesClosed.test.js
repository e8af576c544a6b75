import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  advanceTime,
  getButton,
  getPositionLabel,
  launchIntoPlayer,
  pressButton,
  runAndSettle,
  STEP_INDEXES,
} from '../support/appDriver';

const getStatus = () => screen.getByTestId('eyes-closed-status');

async function launchEyesClosed(stepIndex, settings) {
  const services = await launchIntoPlayer(stepIndex, settings);
  await pressButton('Options');
  await pressButton('Eyes closed');
  return services;
}

test('shows the prayer name and count without the text', async () => {
  await launchEyesClosed(STEP_INDEXES.firstHailMary);
  expect(getStatus()).toHaveTextContent('Hail Mary1 of 10');
  expect(screen.queryByTestId('prayer-text')).toBeNull();
});

test.each([
  [599, /2 of 10/],
  [600, /3 of 10/],
])('two touches %i ms apart reach %s', async (intervalMs, expected) => {
  await launchEyesClosed(STEP_INDEXES.firstHailMary);
  await pressButton('Next');
  await advanceTime(intervalMs);
  await pressButton('Next');
  expect(getStatus()).toHaveTextContent(expected);
});

describe('while another finger rests on the screen', () => {
  async function tapBesideRestingFinger() {
    await launchEyesClosed(STEP_INDEXES.firstHailMary);
    await runAndSettle(() =>
      fireEvent(getButton('Next'), 'touchEnd', {
        nativeEvent: { touches: [{ identifier: 0 }] },
      }),
    );
  }

  test('a tap advances', async () => {
    await tapBesideRestingFinger();
    expect(getStatus()).toHaveTextContent(/2 of 10/);
  });

  test('lifting the resting finger does not advance again', async () => {
    await tapBesideRestingFinger();
    await advanceTime(5000);
    await pressButton('Next');
    expect(getStatus()).toHaveTextContent(/2 of 10/);
  });
});

test('Back returns one step', async () => {
  await launchEyesClosed(STEP_INDEXES.tenthHailMary);
  await pressButton('Back');
  expect(getStatus()).toHaveTextContent(/9 of 10/);
});

test('the exit returns to the text on the same step', async () => {
  await launchEyesClosed(STEP_INDEXES.firstHailMary);
  await pressButton('Next');
  await pressButton('Exit eyes closed');
  expect(getPositionLabel()).toBe('Decade 1 of 5, Hail Mary 2 of 10');
});

test('the Android back button exits the mode and stays in the player', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await launchEyesClosed(STEP_INDEXES.firstHailMary);
  const [, handleBackPress] = addEventListener.mock.lastCall;
  await runAndSettle(handleBackPress);
  expect(getPositionLabel()).toBe('Decade 1 of 5, Hail Mary 1 of 10');
});

const listPlayedCues = haptics =>
  Object.keys(haptics).filter(cue => haptics[cue].mock.calls.length > 0);

describe.each([
  ['an ordinary bead', STEP_INDEXES.firstHailMary, 'light'],
  ['the tenth Hail Mary', STEP_INDEXES.tenthHailMary, 'playDecadeEnd'],
  ['a new decade', STEP_INDEXES.firstAnnouncement, 'playDecadeStart'],
])('arrival on %s', (_, stepIndex, cue) => {
  test(`calls only ${cue}`, async () => {
    const { haptics } = await launchEyesClosed(stepIndex - 1);
    await pressButton('Next');
    expect(listPlayedCues(haptics)).toEqual([cue]);
  });

  test('gives no haptic with haptics off', async () => {
    const { haptics } = await launchEyesClosed(stepIndex - 1, {
      haptics: false,
    });
    await pressButton('Next');
    expect(listPlayedCues(haptics)).toEqual([]);
  });
});

test('the sheet recommends haptics when they are off', async () => {
  await launchIntoPlayer(0, { haptics: false });
  await pressButton('Options');
  expect(
    screen.getByText('This mode is better with haptic feedback on.'),
  ).toBeOnTheScreen();
});
