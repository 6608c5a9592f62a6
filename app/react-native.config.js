const { getConfig } = require('expo/config');

const { crashlytics } = getConfig(__dirname, { skipPlugins: true }).exp.extra;

// Firebase's native code cannot start without its file, so a platform that has none does not link it.
const firebase = {
  platforms: { ...(!crashlytics.ios && { ios: null }), ...(!crashlytics.android && { android: null }) },
};

module.exports = {
  dependencies: { '@react-native-firebase/app': firebase, '@react-native-firebase/crashlytics': firebase },
};
