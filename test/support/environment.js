const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Exposes `setTimeZone`, because a test's own `process.env` is a copy that `Date` ignores. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone('Europe/Stockholm');
  }
};
