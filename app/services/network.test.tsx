import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { AppState, DeviceEventEmitter, Networking } from 'react-native';
import { watchNetwork } from './network';
import { serverUrl } from './serverUrl';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const SERVER = 'https://congress.example.org';

test("the server's address comes from the build, and its absence is explained", () => {
  expect(serverUrl).toThrow('Set EXPO_PUBLIC_SERVER_URL');
  Constants.expoConfig.extra.serverUrl = SERVER;
  expect(serverUrl()).toBe(SERVER);
});

test('joining a network, leaving it and coming to the front are each told once, and Google is not probed', () => {
  const heard = [];
  watchNetwork((connected) => heard.push(connected));
  const [changeLink] = NetInfo.addEventListener.mock.lastCall;
  const [, changeState] = AppState.addEventListener.mock.lastCall;
  changeLink({ type: 'wifi', isConnected: true });
  changeLink({ type: 'wifi', isConnected: true, details: { strength: 20 } });
  changeLink({ type: 'none', isConnected: false });
  changeState('background');
  changeState('active');
  expect(heard).toEqual([true, false, true]);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

describe("axios over React Native's own XMLHttpRequest", () => {
  const ID = 1;
  globalThis.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
  const http = jest.requireActual('./http').createHttp(SERVER);
  const native = (event, ...details) => DeviceEventEmitter.emit(event, [ID, ...details]);

  async function start(request) {
    const sent = new Promise((resolve) =>
      jest
        .spyOn(Networking, 'sendRequest')
        .mockImplementation((method, _name, url, headers, body, ...rest) => {
          rest.find((argument) => typeof argument === 'function')(ID);
          resolve({ method, url, headers, body });
        }),
    );
    const reply = http(request);
    return { sent: await sent, reply };
  }

  function answer(status, headers, body) {
    native('didReceiveNetworkResponse', status, headers, SERVER);
    if (body) native('didReceiveNetworkData', body);
    native('didCompleteNetworkResponse', null);
  }

  test('a 304 comes back as it is, with header names in lower case', async () => {
    const { sent, reply } = await start({ method: 'GET', path: '/me', headers: { 'if-none-match': '"7"' } });
    answer(304, { ETag: '"7"', 'X-Brassard': '1' });
    expect(sent).toMatchObject({ url: `${SERVER}/me`, headers: { 'if-none-match': '"7"' } });
    expect(await reply).toMatchObject({ status: 304, headers: { etag: '"7"', 'x-brassard': '1' } });
  });

  test('bytes go out with the type that Android insists on, and come back as bytes', async () => {
    const body = Uint8Array.of(9, 1, 2, 9).subarray(1, 3);
    const { sent, reply } = await start({ method: 'POST', path: '/logo', body, wantsBytes: true });
    answer(200, { 'X-Brassard-Size': '2' }, btoa('\x00\xff'));
    expect(sent.headers['content-type']).toBe('application/octet-stream');
    expect([...new Uint8Array(sent.body)]).toEqual([1, 2]);
    expect([...(await reply).body]).toEqual([0, 255]);
  });

  test('a refused download gives its reason', async () => {
    const { reply } = await start({ method: 'GET', path: '/certificate', wantsBytes: true });
    answer(409, {}, Buffer.from('{"message":"Aucun crédit"}').toString('base64'));
    expect((await reply).body).toEqual({ message: 'Aucun crédit' });
  });

  test.each([
    [{}, { 'Content-Type': 'application/json' }, '[{"id":'],
    [{}, { 'Content-Type': 'application/json' }, ''],
    [{ wantsBytes: true }, { 'X-Brassard-Size': '5' }, btoa('a,b')],
  ])(
    'a reply that breaks off is a failure, whatever its status: %j %j %j',
    async (options, headers, body) => {
      const { reply } = await start({ method: 'GET', path: '/sessions', ...options });
      answer(200, headers, body);
      await expect(reply).rejects.toThrow('cut short');
    },
  );

  test('a slow reply is awaited while it moves, and given up when it stops', async () => {
    jest.useFakeTimers();
    const abort = jest.spyOn(Networking, 'abortRequest').mockImplementation(() => {});
    const { reply } = await start({ method: 'GET', path: '/sessions', patienceMs: 1000 });
    native('didReceiveNetworkResponse', 200, {}, SERVER);
    for (const loaded of [1, 2, 3]) {
      jest.advanceTimersByTime(900);
      native('didReceiveNetworkIncrementalData', ' ', loaded, -1);
    }
    expect(abort).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1000);
    jest.useRealTimers();
    await expect(reply).rejects.toThrow();
    expect(abort).toHaveBeenCalledWith(ID);
  });
});
