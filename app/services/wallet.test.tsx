import { File } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { deviceWallet, openPass } from './wallet';

jest.mock('./fileStorage', () => ({ sharedFolder: { create() {} } }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }) }));

const LINK = 'https://congress.example.org/pass';

beforeEach(() => jest.clearAllMocks());

test('each phone has its own wallet', () => {
  expect(deviceWallet()).toBe({ ios: 'apple', android: 'google' }[Platform.OS]);
});

test('an Apple pass is downloaded over any earlier one, and opened through the share sheet', async () => {
  File.downloadFileAsync.mockResolvedValueOnce({ uri: 'file:///cache/badge.pkpass' });
  await openPass('apple', LINK);
  expect(File.downloadFileAsync).toHaveBeenCalledWith(
    LINK,
    expect.any(File),
    expect.objectContaining({ idempotent: true }),
  );
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/badge.pkpass', {
    mimeType: 'application/vnd.apple.pkpass',
    UTI: 'com.apple.pkpass',
  });
});

test('a download that hangs is given up, and nothing is shared', async () => {
  jest.useFakeTimers();
  File.downloadFileAsync.mockImplementationOnce(
    (_url, _file, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('aborted')))),
  );
  const opening = openPass('apple', LINK);
  jest.runAllTimers();
  jest.useRealTimers();
  await expect(opening).rejects.toThrow('aborted');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a Google save link is handed to the system', async () => {
  await openPass('google', LINK);
  expect(openURL).toHaveBeenCalledWith(LINK);
  expect(File.downloadFileAsync).not.toHaveBeenCalled();
});
