// Reads the source maps that `expo export` wrote, and fails when a phone bundle contains a forbidden module.
import { readFileSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dist';
const REQUIRED_SOURCE = '/apps/mobile/src/device/native/native-device-services.ts';
const FORBIDDEN_SOURCE_PATTERNS = [
  /^\/apps\/(preview|server)\//,
  /^\/(apps|packages)\/[^/]+\/(dev|test)\//,
  /\.(test|perf-test)\.tsx?$/,
  /\/node_modules\/(react-native-web|react-dom|@testing-library)\//,
  // A second copy, which `@hookform/resolvers/zod` adds. Forms use `createFormResolver` instead.
  /\/node_modules\/react-hook-form\/dist\/index\.cjs/,
];

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

const { fileMetadata } = readJson(`${OUTPUT_DIRECTORY}/metadata.json`);

for (const platform of ['ios', 'android']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${fileMetadata[platform].bundle}`;
  const { sources } = readJson(`${bundlePath}.map`);

  // Also proves that source paths have the form that FORBIDDEN_SOURCE_PATTERNS assumes.
  if (!sources.includes(REQUIRED_SOURCE)) {
    throw new Error(`Bundle lacks a required module: platform=${platform}, source=${REQUIRED_SOURCE}`);
  }
  const forbiddenSources = sources.filter((source) =>
    FORBIDDEN_SOURCE_PATTERNS.some((pattern) => pattern.test(source)),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(`Bundle contains forbidden modules: platform=${platform}, sources=${forbiddenSources.join(', ')}`);
  }

  const sizeMb = (statSync(bundlePath).size / 1_000_000).toFixed(2);
  console.log(`${platform}: ${sizeMb} MB, ${sources.length} modules, no preview, dev or test code`);
}
