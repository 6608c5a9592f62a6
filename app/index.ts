import { launch } from './launch';
import { createDevicePush } from './services/push/devicePush';
import { createServices } from './services/createServices';
import { keepAppOffline } from './services/keepAppOffline';
import { serverUrl } from './services/serverUrl';

launch({ ...createServices(serverUrl()), push: createDevicePush() });
keepAppOffline();
