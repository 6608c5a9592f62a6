import type { SignedIn } from '@brassard/domain/account/schemas';
import { act, renderAsync } from '@testing-library/react-native';
import { App } from '../../app/App';
import { currentLanguage } from '../../app/locales/i18n';
import type { Services, Socket } from '../../app/services/services';
import { createStore } from '../../app/store/createStore';
import { memoryDevice } from '../support/memoryServices';

const CLOSE_ABNORMAL = 1006;

/** A phone that runs the whole app, and keeps its storage from one start to the next. */
export function createPhone(server: Pick<Services, 'http' | 'openSocket' | 'clock'>) {
  const device = memoryDevice();
  let isOnline = true;
  let socket: Socket | undefined;
  let quit = async () => {};

  const services: Services = {
    ...device.services,
    serverUrl: 'https://congress.example.org',
    clock: server.clock,
    http: (request) => (isOnline ? server.http(request) : Promise.reject(new Error('No network'))),
    openSocket(events) {
      if (isOnline) return (socket = server.openSocket(events));
      queueMicrotask(() => events.onClose(CLOSE_ABNORMAL));
      return { send() {}, close() {} };
    },
  };

  return {
    ...device,
    quit: () => quit(),

    async start(signedIn?: SignedIn): Promise<void> {
      const store = createStore(services, currentLanguage);
      const started = store.start().then(() => signedIn && store.signIn(signedIn));
      const app = await renderAsync(<App store={store} started={started} />);
      quit = async () => {
        await app.unmountAsync();
        store.stop();
      };
    },

    setOnline: (online: boolean) =>
      act(async () => {
        isOnline = online;
        if (!online) socket?.close();
        device.setConnected(online);
      }),
  };
}
