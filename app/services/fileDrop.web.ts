import type { DropEvents } from './fileDrop';

export function watchFileDrops({ onHover, onDrop }: DropEvents): () => void {
  const watching = new AbortController();
  for (const type of ['dragover', 'dragleave', 'drop'] as const) {
    const hear = (event: DragEvent) => {
      if (!event.dataTransfer?.types.includes('Files')) return;
      // Otherwise the browser leaves the app to open the file.
      event.preventDefault();
      onHover(type === 'dragover' || (type === 'dragleave' && event.relatedTarget !== null));
      const file = type === 'drop' && event.dataTransfer.files[0];
      if (file)
        onDrop({
          name: file.name,
          size: file.size,
          read: async () => new Uint8Array(await file.arrayBuffer()),
        });
    };
    window.addEventListener(type, hear, { signal: watching.signal });
  }
  return () => watching.abort();
}
