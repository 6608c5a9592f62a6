import { launch } from './launch';
import { createDevicePush } from './services/push/devicePush';
import { createServices } from './services/createServices';
import { serverUrl } from './services/serverUrl';

launch({ ...createServices(serverUrl()), push: createDevicePush() });
