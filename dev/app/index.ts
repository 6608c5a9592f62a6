import Constants from 'expo-constants';
import { launch } from '~/launch';
import { createServices } from '~/services/createServices';
import { createLocalPushGateway } from './localPushGateway';

// The dev server runs on the computer that serves this bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? window.location.hostname;

launch({
  ...createServices(`http://${host}:${process.env.EXPO_PUBLIC_SERVER_PORT}`),
  push: createLocalPushGateway(),
});
