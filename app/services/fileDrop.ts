import type { PickedFile } from './files';

export interface DropEvents {
  onHover(isOver: boolean): void;
  onDrop(file: PickedFile): void;
}

/** Hears files that are dragged onto the window, until the returned function is called. A phone has none. */
export const watchFileDrops: ((events: DropEvents) => () => void) | undefined = undefined;
