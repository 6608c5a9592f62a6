const config = require('./metro.shared')(__dirname);

// Xcode and Gradle bundle long after prebuild, and may not see the settings that it saw.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entries, options, getDependencies) => {
  if (['ios', 'android'].includes(options.platform) && !process.env.EXPO_PUBLIC_SERVER_URL)
    throw new Error('A phone build needs its server. Set EXPO_PUBLIC_SERVER_URL in app/.env.');
  return getTransformOptions(entries, options, getDependencies);
};

module.exports = config;
