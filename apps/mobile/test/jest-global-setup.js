const { bundleDevServer } = require('@reach/test-support/bundle-dev-server');

/** Passes the bundle's path to the workers in `DEV_SERVER_ENTRY_PATH`. */
module.exports = async function prepareDevServer() {
  process.env.DEV_SERVER_ENTRY_PATH = await bundleDevServer();
};
