const { getDefaultConfig } = require('expo/metro-config');

/** The release and the dev entry are bundled alike. */
module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('wasm');
  // A module runs when first used, so the first screen does not wait for all the others.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
