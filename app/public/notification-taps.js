/* global self */

// Runs in the service worker: a tapped reminder opens its item, in a tab that is already open if there is one.
self.addEventListener('notificationclick', (event) => {
  const payload = event.notification.data;
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window', includeUncontrolled: true }).then(([tab]) => {
      if (!tab) return self.clients.openWindow(self.registration.scope + payload.path);
      tab.postMessage(payload);
      return tab.focus();
    }),
  );
});
