import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { pushPayloadSchema, type PushGateway, type PushPermission } from './pushGateway';

const CHANNEL_ID = 'reminders';
const ANDROID_12 = 31;

/** Android 13 reports "denied" before it has ever asked, so what counts is whether it may still ask. */
function permissionOf({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

/** Schedules notifications on the phone itself. No push token is made and no vendor is called. */
export function createDevicePush(): PushGateway {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  let channel: Promise<unknown> | undefined;
  const openChannel = () =>
    (channel ??= Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      // The same word in English and French.
      name: 'Agenda',
      importance: Notifications.AndroidImportance.HIGH,
    }));

  return {
    permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

    async register() {
      // Android shows its question only once a channel exists.
      await openChannel();
      return permissionOf(await Notifications.requestPermissionsAsync());
    },

    onReceive(listener) {
      function handOver(response: Notifications.NotificationResponse | null): void {
        const { data: payload } = pushPayloadSchema.safeParse(response?.notification.request.content.data);
        if (!payload) return;
        Notifications.clearLastNotificationResponse();
        listener(payload);
      }
      handOver(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handOver);
      return () => subscription.remove();
    },

    async schedule(at, payload) {
      await openChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: payload.id,
        content: { title: payload.title, body: payload.body, data: payload, sound: true },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
      });
    },

    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
    dismissShown: () => Notifications.dismissAllNotificationsAsync(),
    openSettings: () => Linking.openSettings(),
    openExactAlarmSettings:
      Platform.OS === 'android' && Platform.Version >= ANDROID_12
        ? () => startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM)
        : undefined,
  };
}
