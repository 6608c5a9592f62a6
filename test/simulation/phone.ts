import { createStore } from '~/store/createStore';
import { memoryDevice } from '../support/memoryServices';
import { badWifi } from './badWifi';

/** Once the app is killed, nothing that it still had under way reaches the disk. */
const untilKilled = (storage, life) =>
  Object.fromEntries(
    Object.entries(storage).map(([name, operation]) => [
      name,
      (...given) => (life.isOver ? new Promise(() => {}) : operation(...given)),
    ]),
  );

/** The app's real store, without its screens, signed in as this delegate. */
export async function startPhone(world, { token, ...delegate }) {
  const device = memoryDevice();
  let store, life;

  function launch() {
    life = { isOver: false };
    const { records, files } = device.services;
    const storage = { records: untilKilled(records, life), files: untilKilled(files, life) };
    store = createStore({ ...device.services, ...storage, ...badWifi(world) }, () => 'en');
    return store.start();
  }

  function kill() {
    life.isOver = true;
    store.stop();
  }

  await launch();
  await store.signIn({ token, delegate });
  const account = () => store.state.getState().account;

  return {
    me: delegate,
    crashes: device.crashes,
    account,
    read: (document) => account().read(document) ?? [],
    writes: () => account().outbox.state.getState().writes,
    kill,
    restart() {
      kill();
      return launch();
    },
  };
}
