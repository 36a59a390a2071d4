const { TestEnvironment } = require('jest-environment-node');

/** Jest hands tests a copy of `process.env`, and only the real one can change the time zone. */
module.exports = class ZonedEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone('UTC');
  }

  async teardown() {
    process.env.TZ = 'UTC';
    await super.teardown();
  }
};
