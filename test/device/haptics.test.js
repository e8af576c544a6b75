import { setUpPlatform } from './support/platform';

// The iOS module crashes if an option is undefined.
const EXPECTED_OPTIONS = {
  enableVibrateFallback: true,
  ignoreAndroidSystemSettings: true,
};

let haptics;
let nativeModule;

beforeEach(() => {
  nativeModule = setUpPlatform('android').RNHapticFeedback;
  haptics = require('../../libs/device/haptics').haptics;
});

afterEach(() => jest.restoreAllMocks());

test('light plays a light impact that ignores silent mode', () => {
  haptics.light();

  expect(nativeModule.trigger.mock.calls).toEqual([
    ['impactLight', EXPECTED_OPTIONS],
  ]);
});

test('playDecadeEnd plays one long pulse', () => {
  haptics.playDecadeEnd();

  const [pulses] = nativeModule.triggerPattern.mock.lastCall;
  expect(pulses).toMatchObject([{ type: 'continuous', intensity: 1 }]);
  expect(pulses[0].duration).toBeGreaterThanOrEqual(200);
});

test('playDecadeStart plays two separate pulses', () => {
  haptics.playDecadeStart();

  const [pulses] = nativeModule.triggerPattern.mock.lastCall;
  expect(pulses).toHaveLength(2);
  const gapMs = pulses[1].time - (pulses[0].time + pulses[0].duration);
  expect(gapMs).toBeGreaterThanOrEqual(100);
});

test.each(['playDecadeEnd', 'playDecadeStart'])(
  '%s ignores silent mode',
  methodName => {
    haptics[methodName]();

    const [, options] = nativeModule.triggerPattern.mock.lastCall;
    expect(options).toEqual(EXPECTED_OPTIONS);
  },
);

test.each(['light', 'playDecadeEnd', 'playDecadeStart'])(
  '%s does not throw if the native module does',
  methodName => {
    const throwError = () => {
      throw new Error('Native failure');
    };
    nativeModule.trigger.mockImplementation(throwError);
    nativeModule.triggerPattern.mockImplementation(throwError);
    jest.spyOn(console, 'warn').mockImplementation(() => {});

    expect(() => haptics[methodName]()).not.toThrow();
  },
);
