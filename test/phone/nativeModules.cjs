/* global jest */

// The native code that jest-expo's presets leave without a stand-in.

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// There are no native views here, so what is sent to one is only recorded.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  dispatchCommand: jest.fn(),
  findNodeHandle: (view) => (view ? 1 : null),
}));

// The published mocks neither pass a link on nor, as the native module does, keep the latest until it is cleared.
jest.mock('expo-linking', () => {
  const { DeviceEventEmitter, Linking } = require('react-native');
  let latest = null;
  DeviceEventEmitter.addListener('url', ({ url }) => (latest = url));
  Linking.addEventListener.mockImplementation((type, listener) =>
    DeviceEventEmitter.addListener(type, listener),
  );
  return {
    ...jest.requireActual('expo-linking'),
    getLinkingURL: () => latest,
    clearInitialURL: () => (latest = null),
  };
});

// react-native-webview publishes no mock.
require('react-native').NativeModules.RNCWebViewModule = { shouldStartLoadWithLockIdentifier: jest.fn() };
