import { setUpPlatform } from './support/platform';

let nativeModule;
let setKeepAwake;

beforeEach(() => {
  nativeModule = setUpPlatform('ios').ReactNativeKCKeepAwake;
  setKeepAwake = require('../../libs/device/keepAwake').setKeepAwake;
});

test('true disables the screen timeout', () => {
  setKeepAwake(true);

  expect(nativeModule.activate).toHaveBeenCalledTimes(1);
  expect(nativeModule.deactivate).not.toHaveBeenCalled();
});

test('false restores the screen timeout', () => {
  setKeepAwake(false);

  expect(nativeModule.deactivate).toHaveBeenCalledTimes(1);
  expect(nativeModule.activate).not.toHaveBeenCalled();
});
