import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import App from '../../App';
import { createRepositories } from '../../libs/storage/createRepositories';
import { createFakeServices } from './fakeServices';
import { buildSession } from './records';

export const MINUTE_MS = 60 * 1000;
/** Step indexes of a session without the Fatima Prayer. */
export const STEP_INDEXES = {
  firstAnnouncement: 7,
  firstHailMary: 9,
  tenthHailMary: 18,
  last: 74,
};
const THURSDAY_MORNING = new Date('2027-01-07T09:00:00Z');

const appStateListeners = new Set();

beforeEach(() => {
  global.setTimeZone('UTC');
  jest.useFakeTimers({ now: THURSDAY_MORNING });
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Runs `action`, then every promise callback and zero-delay timer that it causes. */
export function runAndSettle(action) {
  return act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(0);
  });
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchApp(services = createFakeServices()) {
  render(<App services={services} />);
  await advanceTime(0);
  return services;
}

export const launchWithData = initialData =>
  launchApp(createFakeServices(initialData));

/** Launches with the real repositories over `storage`. */
export const launchWithStorage = storage =>
  launchApp({
    ...createFakeServices(),
    repositories: createRepositories(storage),
  });

export const killApp = () => screen.unmount();

export async function launchIntoPlayer(stepIndex, settings) {
  const services = await launchWithData({
    sessions: [buildSession({ stepIndex })],
    settings,
  });
  await pressButton('Resume');
  return services;
}

export function setAppState(state) {
  AppState.currentState = state;
  return runAndSettle(() =>
    appStateListeners.forEach(listener => listener(state)),
  );
}

/** Fires all presses before any of them is handled. */
export function pressElement(element, pressCount = 1) {
  return runAndSettle(() => {
    for (let index = 0; index < pressCount; index++) {
      fireEvent.press(element, { nativeEvent: { pageX: 0, pageY: 0 } });
    }
  });
}

export const getButton = name => screen.getByRole('button', { name });
export const getSwitch = name => screen.getByRole('switch', { name });
export const pressButton = (name, pressCount) =>
  pressElement(getButton(name), pressCount);
export const pressSwitch = name => pressElement(getSwitch(name));
/** Jest runs as iOS, where a tab has the button role. */
export const getTab = getButton;
export const pressTab = name => pressElement(getTab(name));
export const pressSegment = name =>
  pressElement(screen.getByRole('radio', { name }));
export const getPositionLabel = () =>
  screen.getByTestId('bead-loop').props['aria-label'];

export const selectReminderTime = (hour, minute) =>
  runAndSettle(() =>
    fireEvent(screen.getByTestId('time-picker'), 'confirm', { hour, minute }),
  );

/** A swipe cannot be simulated here. test/browser performs a real one. */
export const requestRowDeletion = row =>
  runAndSettle(() =>
    fireEvent(row, 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    }),
  );

export async function prayWholeRosary() {
  await pressButton('Pray the Rosary');
  await pressButton('Next', 75);
  await advanceTime(1000);
  await pressButton('Done');
}

export async function openMemorare() {
  await pressTab('Prayers');
  await pressSegment('Marian');
  await pressButton('Memorare');
}
