export function watchOtherTabs(prefix: string, listener: () => void): () => void {
  const hear = ({ key }: StorageEvent) => key?.startsWith(prefix) && listener();
  window.addEventListener('storage', hear);
  return () => window.removeEventListener('storage', hear);
}
