const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const DEFAULT_ZONE = 'America/New_York';

/** Gives tests `setTimeZone(name)`. Their own `process.env` is a copy, so only the environment can do it. */
module.exports = class ZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone = DEFAULT_ZONE) => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone();
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') this.global.setTimeZone();
  }
};
