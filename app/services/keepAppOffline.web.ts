/** Has the browser keep the app's files. Browsers allow this only over HTTPS and on localhost. */
export function keepAppOffline(): void {
  navigator.serviceWorker
    ?.register('/app/service-worker.js')
    .then(({ waiting }) => {
      if (!waiting) return;
      // A release that arrived during the last visit takes over now, before anything has been typed.
      navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
      waiting.postMessage({ type: 'SKIP_WAITING' });
    })
    // Where it is refused, the app still works for as long as its page stays open.
    .catch(() => {});
}
