const { testEnvironment } = require('@react-native/jest-preset/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

/** Adds `global.setTimeZone`. A test cannot set `TZ` itself: its `process.env` is a copy. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone('UTC');
  }
};
