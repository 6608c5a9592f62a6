/** New tracks take these in turn. Neighbours differ clearly, and each has a contrast of 4.5 with white. */
export const TRACK_COLOURS = [
  '#B3261E',
  '#27358C',
  '#146C43',
  '#8A4B00',
  '#6B3FA0',
  '#00696F',
  '#A02669',
  '#55650F',
  '#1565C0',
  '#B8430F',
  '#455A64',
  '#6D4C41',
] as const;

export const trackColourAt = (position: number): string =>
  TRACK_COLOURS[position % TRACK_COLOURS.length] ?? TRACK_COLOURS[0];
