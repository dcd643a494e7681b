// Gives tests `setTimeZone`: inside Jest's sandbox, process.env is a copy that Date never reads.
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const HOME_ZONE = 'Europe/Berlin';

function setTimeZone(zone) {
  process.env.TZ = zone;
}

module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
    setTimeZone(HOME_ZONE);
  }

  handleTestEvent(event) {
    if (event.name === 'test_start') setTimeZone(HOME_ZONE);
  }
};
