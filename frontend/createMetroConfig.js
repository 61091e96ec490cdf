const {getDefaultConfig} = require('expo/metro-config');

/** Returns the bundler settings that every entry point of the app shares. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // React Native's own defaults. Babel then compiles the imports, which `lazyImports` needs.
  config.transformer.getTransformOptions = async () => ({
    transform: {experimentalImportSupport: false, inlineRequires: true},
  });
  return config;
}

module.exports = {createMetroConfig};
