import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createDevicePush } from './devicePush';
import { createScheduler } from './scheduler';

jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-notifications', () => {
  const pending = [];
  return {
    // jest-expo has no stand-in for Android's channel manager, so the real module cannot load.
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    pending,
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => null),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
    scheduleNotificationAsync: jest.fn(async (request) => pending.push(request)),
    cancelAllScheduledNotificationsAsync: async () => pending.splice(0),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  };
});

const reminder = (id, at) => ({
  at,
  payload: { id, title: id, body: 'Starts soon', path: `sessions/${id}` },
});
const pending = () => Notifications.pending.map(({ identifier, trigger }) => [identifier, trigger.date]);
const startApp = (report = jest.fn()) => createScheduler(createDevicePush(), report);
const PLAN = [reminder('burns', 1000), reminder('drones', 2000)];
const BOTH = [
  ['burns', 1000],
  ['drones', 2000],
];

test('after a restart each reminder is there once, whether or not the system lost it', async () => {
  await startApp()(PLAN);
  Notifications.pending.pop();
  await startApp()(PLAN);
  expect(pending()).toEqual(BOTH);
  expect(Notifications.pending[0].trigger).toMatchObject({
    type: 'date',
    channelId: Notifications.setNotificationChannelAsync.mock.calls[0][0],
  });
});

test('of quick changes to the agenda, the last one stands', async () => {
  const schedule = startApp();
  void schedule([reminder('burns', 500)]);
  await Promise.resolve();
  await Promise.all([schedule([]), schedule(PLAN)]);
  expect(pending()).toEqual(BOTH);
});

test('a reminder that the system refuses is reported, and the others are still scheduled', async () => {
  const report = jest.fn();
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('In the past'));
  await startApp(report)(PLAN);
  expect(pending()).toEqual([['drones', 2000]]);
  expect(report).toHaveBeenCalledTimes(1);
});

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
  [{ status: 'denied', canAskAgain: true, granted: true }, 'denied'],
])('%j is read as "%s" without asking', async (status, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);
  expect(await createDevicePush().permission()).toBe(permission);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a tap is handed over, also the one that started the app', () => {
  const tapOn = ({ payload }) => ({ notification: { request: { content: { data: payload } } } });
  const paths = [];
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn(PLAN[0]));
  createDevicePush().onReceive(({ path }) => paths.push(path));
  const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.calls[0];
  onTap(tapOn({ payload: { from: 'something else' } }));
  onTap(tapOn(PLAN[1]));
  expect(paths).toEqual(['sessions/burns', 'sessions/drones']);
});

test('only Android offers the exact-alarm setting', () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  expect(createDevicePush().openExactAlarmSettings !== undefined).toBe(Platform.OS === 'android');
});
