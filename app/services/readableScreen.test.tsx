import { waitFor } from '@testing-library/react-native';
import { restoreSystemBrightnessAsync } from 'expo-brightness';
import { AppState, Platform } from 'react-native';
import { holdScreenReadable } from './readableScreen';

const USERS_OWN = 0.3;
const mockScreen = { levels: [USERS_OWN], isKeptAwake: false };

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockScreen.levels.at(-1),
  setBrightnessAsync: async (level) => mockScreen.levels.push(level),
  restoreSystemBrightnessAsync: jest.fn(async () => mockScreen.levels.push(mockScreen.levels[0])),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => (mockScreen.isKeptAwake = true),
  deactivateKeepAwake: async () => (mockScreen.isKeptAwake = false),
}));

const expectLevels = (...levels) => waitFor(() => expect(mockScreen.levels).toEqual([USERS_OWN, ...levels]));

beforeEach(() => {
  mockScreen.levels = [USERS_OWN];
});

test('brightness is full while the code shows, and restored on backgrounding and on leaving', async () => {
  const letGo = holdScreenReadable();
  const [, setAppState] = AppState.addEventListener.mock.lastCall;
  await expectLevels(1);
  expect(mockScreen.isKeptAwake).toBe(true);

  setAppState('inactive');
  setAppState('background');
  await expectLevels(1, USERS_OWN);
  setAppState('active');
  letGo();
  await expectLevels(1, USERS_OWN, 1, USERS_OWN);
  expect(mockScreen.isKeptAwake).toBe(false);
  expect(restoreSystemBrightnessAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 2 : 0);
});

test('going straight from one code to another keeps the screen bright until the last one goes', async () => {
  const leaveDoor = holdScreenReadable();
  const leaveBadge = holdScreenReadable();
  leaveDoor();
  await expectLevels(1);
  leaveBadge();
  await expectLevels(1, USERS_OWN);
});
