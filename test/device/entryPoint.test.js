import appJson from '../../app.json';
import { createNotificationEmitter } from './support/notificationEvents';
import { PLATFORMS, setUpPlatform } from './support/platform';
import { setDeviceTimeZone } from './support/timeZone';

const THURSDAY = Date.parse('2027-01-07T12:00Z');

let nativeModules;
let notificationEmitter;
let registerComponent;
let screen;
let testingLibrary;

function loadEntryPoint(platform) {
  nativeModules = setUpPlatform(platform);
  notificationEmitter = createNotificationEmitter();
  testingLibrary = require('@testing-library/react-native/pure');
  // Must follow the import of the testing library, which resets the fake clock.
  jest.useFakeTimers({ now: THURSDAY });
  const { AppRegistry } = require('react-native');
  registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
}

async function launchApp() {
  const [, getRootComponent] = registerComponent.mock.calls.find(
    ([componentName]) => componentName === appJson.name,
  );
  // JSX would bind to the React instance that setUpPlatform discards.
  const { createElement } = require('react');
  screen = await testingLibrary.renderAsync(createElement(getRootComponent()));
  await screen.findByTestId('todays-set');
}

const findButton = name => screen.findByRole('button', { name });

async function pressButton(name) {
  await testingLibrary.fireEventAsync.press(await findButton(name));
}

async function pressAndroidBack() {
  const { DeviceEventEmitter } = require('react-native');
  await testingLibrary.act(async () =>
    DeviceEventEmitter.emit('hardwareBackPress'),
  );
}

async function advanceToCreed() {
  await pressButton('Pray the Rosary');
  await pressButton('Next');
}

async function readStepTitle() {
  return (await screen.findByTestId('step-title')).props.children;
}

beforeAll(() => setDeviceTimeZone('UTC'));

afterEach(async () => {
  await testingLibrary.cleanupAsync();
  jest.useRealTimers();
});

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => loadEntryPoint(platform));

  test('the app opens on Home', async () => {
    await launchApp();

    expect(screen.getByTestId('todays-set').props.children).toMatch(/Luminous/);
    expect(await findButton('Pray the Rosary')).toBeTruthy();
  });

  test('the splash is hidden once Home is shown', async () => {
    expect(nativeModules.RNBootSplash.hide).not.toHaveBeenCalled();

    await launchApp();

    expect(nativeModules.RNBootSplash.hide).toHaveBeenCalled();
  });

  test('a background delivery does not access storage', async () => {
    await notificationEmitter.emitInBackground('DELIVERED');
    await jest.runOnlyPendingTimersAsync();

    const storageCalls = Object.values(nativeModules.RNAsyncStorage).flatMap(
      method => method.mock.calls,
    );
    expect(storageCalls).toEqual([]);
  });

  test('progress is written to the rosa-aurea database', async () => {
    await launchApp();

    await advanceToCreed();

    expect(nativeModules.RNAsyncStorage.setValues).toHaveBeenCalledWith(
      'rosa-aurea',
      expect.any(Array),
    );
  });

  test('a notification press in the background returns to Home', async () => {
    await launchApp();
    await pressButton('Settings');
    expect(screen.queryByTestId('todays-set')).toBeNull();

    await testingLibrary.act(() =>
      notificationEmitter.emitInBackground('PRESS'),
    );

    expect(await screen.findByTestId('todays-set')).toBeTruthy();
  });
});

test("Android's back button leaves the player with the step saved", async () => {
  loadEntryPoint('android');
  await launchApp();
  await advanceToCreed();

  await pressAndroidBack();
  await pressButton('Resume');

  expect(await readStepTitle()).toMatch(/Creed/);
});
