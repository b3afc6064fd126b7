const { startDevServer } = require('@reach/test-support/dev-server');
const { TestApi } = require('@reach/test-support/test-api');
const { TestEnvironment } = require('jest-environment-node');
const { WebSocket } = require('ws');

/** React Native's environment, plus `global.host`: the parts of Node that the presets replace inside the sandbox. */
module.exports = class AppEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];
  timeouts = [];

  async setup() {
    await super.setup();
    // A pending timeout, such as that of the query cache's garbage collection, would keep Jest from exiting.
    this.global.setTimeout = (...timeoutArguments) => {
      const timeout = setTimeout(...timeoutArguments);
      this.timeouts.push(timeout);
      return timeout;
    };
    this.global.host = {
      fetch,
      WebSocket,
      startServer: async () => {
        this.serverPromise = startDevServer({ entryPath: process.env.DEV_SERVER_ENTRY_PATH });
        return new TestApi((await this.serverPromise).apiUrl);
      },
    };
  }

  async teardown() {
    await super.teardown();
    const server = await this.serverPromise?.catch(() => undefined);
    await server?.stopServer();
    this.timeouts.forEach(clearTimeout);
  }
};
