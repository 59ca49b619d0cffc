const { testEnvironment } = require("@react-native/jest-preset/jest-preset");

const ReactNativeEnvironment = require(testEnvironment);
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

function setDeviceTimeZone(timezone) {
  process.env.TZ = timezone;
}

/** Adds `global.setDeviceTimeZone`. A test's own process.env is a copy that Node ignores. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setDeviceTimeZone = setDeviceTimeZone;
  }

  async teardown() {
    setDeviceTimeZone(initialTimeZone);
    await super.teardown();
  }
};
