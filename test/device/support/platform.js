import path from 'node:path';
import { createNativeModules } from './nativeModules';

export const PLATFORMS = ['ios', 'android'];

const PICKER_DIRECTORY = path.dirname(
  require.resolve('@react-native-community/datetimepicker'),
);

// Jest's preset resolves every module for iOS. These lists name the modules
// whose `.android.js` file the tests depend on.
const PLATFORM_SPECIFIC_MODULES = [
  'react-native/Libraries/Utilities/BackHandler',
  'react-native/Libraries/Utilities/Platform',
  `${PICKER_DIRECTORY}/DateTimePickerAndroid`,
  `${PICKER_DIRECTORY}/datetimepicker`,
  `${PICKER_DIRECTORY}/picker`,
];
const ANDROID_ONLY_MODULES = [
  `${PICKER_DIRECTORY}/datepicker`,
  `${PICKER_DIRECTORY}/timepicker`,
];

function redirectToAndroidFile(moduleName, options) {
  const loadModule = () => jest.requireActual(`${moduleName}.android.js`);
  jest.doMock(moduleName, loadModule, options);
}

/**
 * Resets the module registry, so that later `require` calls load the code of
 * `platform` over new native module fakes. Returns the fakes.
 */
export function setUpPlatform(platform) {
  jest.resetModules();
  if (platform === 'android') {
    PLATFORM_SPECIFIC_MODULES.forEach(name => redirectToAndroidFile(name));
    ANDROID_ONLY_MODULES.forEach(name =>
      redirectToAndroidFile(name, { virtual: true }),
    );
  } else {
    PLATFORM_SPECIFIC_MODULES.forEach(name => jest.dontMock(name));
  }
  const nativeModules = createNativeModules();
  Object.assign(require('react-native').NativeModules, nativeModules);
  return nativeModules;
}
