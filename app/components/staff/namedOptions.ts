import type { Option } from '../options';

/** A pick list of tracks, stages or halls, led by "none" with an empty value. */
export const namedOptions = <Thing extends { id: string; name: string }>(
  things: Thing[],
  none: string,
  detailOf?: (thing: Thing) => string | undefined,
): Option[] => [
  { value: '', label: none },
  ...things.map((thing) => ({ value: thing.id, label: thing.name, detail: detailOf?.(thing) })),
];
