import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { notificationAsync } from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Appearance, Platform, Share } from 'react-native';
import { tellSystem } from './appearance';
import { copyText } from './clipboard';
import { createServices } from './createServices';
import { haptics } from './haptics';
import { pickFiles } from './pickFiles';
import { saveFile } from './saveFile';
import { shareLink } from './shareLink';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('./http', () => ({ createHttp() {} }));
jest.mock('./network', () => ({}));
jest.mock('uuid', () => ({}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

const { files, records, tokenVault } = createServices('https://congress.example.org');

afterEach(() => files.clear());

test('saved files keep any name, are replaced whole, and lie where the system does not empty them', async () => {
  const names = ['me.json', 'logos/a+b 100%.webp', '../thread/é?#.json'];
  for (const name of names) await files.write(name, 'old');
  for (const name of names) await files.write(name, name);
  expect((await files.names()).sort()).toEqual([...names].sort());
  for (const name of names) {
    expect(await files.readText(name)).toBe(name);
    expect(Paths.dirname(await files.uriOf(name))).toBe(Paths.join(Paths.document, 'saved'));
  }
  await files.remove('me.json');
  await files.remove('me.json');
  expect([await files.readText('me.json'), await files.uriOf('me.json')]).toEqual([null, null]);
});

test('a full disk leaves the earlier copy', async () => {
  await files.write('sessions.json', 'whole');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function () {
    this.write('ha');
    throw new Error('No space left');
  });
  await expect(files.write('sessions.json', 'half')).rejects.toThrow('No space left');
  expect(await files.readText('sessions.json')).toBe('whole');
});

test("a shared file is cleared with the account's other data", async () => {
  await saveFile({ name: 'agenda.ics', mimeType: 'text/calendar', content: 'BEGIN:VCALENDAR' });
  const [uri, options] = shareAsync.mock.lastCall;
  expect([await new File(uri).text(), options]).toEqual(['BEGIN:VCALENDAR', { mimeType: 'text/calendar' }]);
  await files.clear();
  expect(new File(uri).exists).toBe(false);
});

test('a picked file is read as bytes, and its copy is cleared too', async () => {
  const copy = new File(Paths.cache, 'DocumentPicker', 'copy.csv');
  copy.create({ intermediates: true });
  copy.write('id');
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name: 'people.csv', size: 2, uri: copy.uri }] });
  const [{ name, size, read }] = await pickFiles();
  expect([name, size, [...(await read())]]).toEqual(['people.csv', 2, [105, 100]]);
  await files.clear();
  expect(copy.exists).toBe(false);

  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickFiles()).toEqual([]);
});

test('a record is kept until it is removed', async () => {
  const key = 'outbox/1';
  await records.write(key, 'star');
  expect([await records.keys(), await records.read(key)]).toEqual([[key], 'star']);
  await records.remove(key);
  expect(await records.read(key)).toBeNull();
});

test('the token stays on this phone, under a key that the keychain accepts', async () => {
  await tokenVault.write('secret');
  expect(await tokenVault.read()).toBe('secret');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.stringMatching(/^[\w.-]+$/), 'secret', {
    keychainAccessible: 'this device only',
  });
  await tokenVault.clear();
  expect(await tokenVault.read()).toBeNull();
});

test('a shared link is where this platform looks for it', async () => {
  const url = 'https://congress.example.org/app/sessions/1';
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await shareLink('Triage', url);
  expect(share.mock.lastCall[0][{ ios: 'url', android: 'message' }[Platform.OS]]).toContain(url);
});

test("the system takes the app's theme, and gets its own back", () => {
  const setScheme = jest.spyOn(Appearance, 'setColorScheme');
  tellSystem({ scheme: 'dark', followsSystem: false, language: 'en' });
  tellSystem({ scheme: 'dark', followsSystem: true, language: 'en' });
  expect(setScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
});

test('copying says that it worked', async () => {
  expect(await copyText('C-12')).toBe(true);
  expect(setStringAsync).toHaveBeenCalledWith('C-12');
});

test('a phone that cannot vibrate fails nothing', async () => {
  const refusal = Promise.reject(new Error('No vibrator'));
  const caught = jest.spyOn(refusal, 'catch');
  notificationAsync.mockReturnValueOnce(refusal);
  haptics.success();
  expect(notificationAsync).toHaveBeenCalledWith('success');
  await expect(caught.mock.results[0].value).resolves.toBeUndefined();
});
