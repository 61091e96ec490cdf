/** Zod's index would otherwise evaluate each of its translations. */
function hasLazyImports(filename = '') {
  return (
    !filename.includes('node_modules') || /node_modules.zod\b/.test(filename)
  );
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
module.exports = api => ({
  presets: ['babel-preset-expo'],
  // A test's imports register Jest hooks, which must exist before it starts.
  overrides: api.env('test') ? [] : [LAZY_IMPORTS],
});
