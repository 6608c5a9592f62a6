import { useSyncExternalStore } from 'react';

/** A browser's font size, until the user chooses another. */
const USUAL = 16;

const readScale = () => parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL;
let scale = readScale();
// No event tells of a new font size. Reading it costs a style pass, so it is not read at every render.
addEventListener('resize', () => (scale = readScale()));

function subscribe(onChange: () => void) {
  addEventListener('resize', onChange);
  return () => removeEventListener('resize', onChange);
}

export const useTextScale = (): number => useSyncExternalStore(subscribe, () => scale);

export function textLength(points: number, most?: number): string {
  const growing = `${points / USUAL}rem`;
  return most ? `min(${growing}, ${points * most}px)` : growing;
}
