/* global __dirname */
const path = require('node:path');

const TEST_DIRECTORY = path.join(__dirname, 'test');

function hasLazyImports(filename = '') {
  if (filename.includes('node_modules')) {
    // Zod's index would otherwise evaluate each of its translations.
    return /node_modules.zod\b/.test(filename);
  }
  // A test's imports register Jest hooks, which must exist before it starts.
  return !filename.startsWith(TEST_DIRECTORY);
}

/** Importing `expo` sets up the runtime. */
function isLazyImport(specifier) {
  return specifier !== 'expo';
}

// A module is evaluated when one of its exports is first used, so start-up pays only for the first screen.
const LAZY_IMPORTS = {
  test: hasLazyImports,
  presets: [['babel-preset-expo', {lazyImports: isLazyImport}]],
};

// Metro's cache ignores this file: after changing it, pass `--clear` to Expo.
module.exports = {presets: ['babel-preset-expo'], overrides: [LAZY_IMPORTS]};
