import { MINUTE, SECOND } from '@brassard/domain/time/durations';
import type { PushGateway, PushPayload, PushPermission } from './pushGateway';

/** A long timer stands still while the device sleeps, so the clock is looked at instead. */
const CHECK_INTERVAL = 10 * SECOND;

/** A device that wakes later than this does not show what it slept through. */
const STALE_AFTER = 10 * MINUTE;

const isSupported = () => 'Notification' in globalThis;
const permissionOf = (state: NotificationPermission): PushPermission =>
  state === 'default' ? 'undetermined' : state;

/** A browser cannot schedule a notification, so these show only while the app is open in a tab. */
export function createDevicePush(): PushGateway {
  const pending = new Map<string, { at: number; payload: PushPayload }>();
  const listeners = new Set<(payload: PushPayload) => void>();
  const handOver = (payload: PushPayload) => listeners.forEach((listener) => listener(payload));

  async function show(payload: PushPayload): Promise<void> {
    const options = { body: payload.body, tag: payload.id, data: payload };
    // Browsers on phones show notifications only through a service worker.
    const worker = await navigator.serviceWorker?.getRegistration();
    if (worker?.active) return worker.showNotification(payload.title, options);
    new Notification(payload.title, options).addEventListener('click', () => {
      window.focus();
      handOver(payload);
    });
  }

  function showDue(): void {
    for (const { at, payload } of pending.values()) {
      if (at > Date.now()) continue;
      pending.delete(payload.id);
      if (Date.now() - at < STALE_AFTER && Notification.permission === 'granted') void show(payload);
    }
  }

  setInterval(showDue, CHECK_INTERVAL);
  // Our service worker sends nothing but the payloads of tapped notifications.
  navigator.serviceWorker?.addEventListener('message', ({ data }: MessageEvent<PushPayload>) =>
    handOver(data),
  );

  return {
    permission: async () => (isSupported() ? permissionOf(Notification.permission) : 'denied'),
    register: async () => (isSupported() ? permissionOf(await Notification.requestPermission()) : 'denied'),
    onReceive(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    schedule: async (at, payload) => void pending.set(payload.id, { at, payload }),
    async cancelAll() {
      showDue();
      pending.clear();
    },
    async dismissShown() {
      const worker = await navigator.serviceWorker?.getRegistration();
      for (const notification of (await worker?.getNotifications()) ?? []) notification.close();
    },
  };
}
