/* global __dirname */
const TEST_CODE_PATTERNS = [__dirname, /test-support/, /[.-]test\.tsx?$/];

// Each test file loads the app again, so a module loads on first use. Test code keeps eager imports, because
// importing a test helper registers its hooks.
module.exports = {
  presets: [['babel-preset-expo', { lazyImports: (specifier) => specifier !== 'expo' }]],
  overrides: [{ test: TEST_CODE_PATTERNS, presets: ['babel-preset-expo'] }],
};
