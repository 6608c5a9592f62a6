import { createDevicePush } from '~/services/push/devicePush';
import type { PushGateway } from '~/services/push/pushGateway';

/** Schedules on the device as the release does, and prints each reminder so that it can be checked without waiting. */
export function createLocalPushGateway(): PushGateway {
  const device = createDevicePush();
  return {
    ...device,
    schedule(at, payload) {
      console.info(`Reminder at ${new Date(at).toLocaleString()}: ${payload.title}`);
      return device.schedule(at, payload);
    },
  };
}
