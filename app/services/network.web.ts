export function watchNetwork(listener: (connected: boolean) => void): () => void {
  const watching = new AbortController();
  const { signal } = watching;
  const report = () => listener(navigator.onLine);
  window.addEventListener('online', report, { signal });
  window.addEventListener('offline', report, { signal });
  document.addEventListener('visibilitychange', () => document.hidden || report(), { signal });
  if (!navigator.onLine) report();
  return () => watching.abort();
}
