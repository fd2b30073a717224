const { TestEnvironment } = require('jest-environment-node');

// Tests see a copy of process.env, so only the environment can move the real clock's zone.
module.exports = class ZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setZone = (zone) => {
      process.env.TZ = zone;
    };
    this.global.setZone('UTC');
  }

  handleTestEvent({ name }) {
    if (name === 'test_done') this.global.setZone('UTC');
  }
};
