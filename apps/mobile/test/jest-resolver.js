const resolveModule = require('react-native-worklets/jest/resolver');

/** Prefers a package's `react-native` entry point, as Metro does. Unlike `main`, it can be imported lazily. */
function selectNativeEntryPoint(manifest) {
  const entryPoint = manifest['react-native'];
  return typeof entryPoint === 'string' ? { ...manifest, main: entryPoint } : manifest;
}

module.exports = (request, options) => resolveModule(request, { ...options, packageFilter: selectNativeEntryPoint });
