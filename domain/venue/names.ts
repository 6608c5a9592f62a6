import { fold } from '../text/fold';

/** Ignores case, accents and punctuation, except between digits: "Hall 1.1" is not "Hall 11". */
export const nameKey = (name: string): string =>
  fold(name)
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .replace(/(\d) (?=\d)/g, '$1.')
    .replace(/ /g, '');

/** Also takes "Room 101" for "Room 1.01", and "A1" for "A01". */
const looseKey = (key: string): string => key.replace(/\./g, '').replace(/(^|\D)0+(?=\d)/g, '$1');

type NameIndex<Named> = (name: string) => Named | null;

/** Finds the one thing that a name can mean. A name that fits two finds neither. */
export function indexByName<Named extends { name: string }>(things: Named[]): NameIndex<Named> {
  const exact = new Map<string, Named | null>();
  const loose = new Map<string, Named | null>();
  for (const thing of things) {
    const key = nameKey(thing.name);
    exact.set(key, exact.has(key) ? null : thing);
    loose.set(looseKey(key), loose.has(looseKey(key)) ? null : thing);
  }
  return (name) => {
    const key = nameKey(name);
    return exact.get(key) ?? loose.get(looseKey(key)) ?? null;
  };
}
