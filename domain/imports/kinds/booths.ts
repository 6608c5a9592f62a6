import type { Values } from '../schemas';

export interface NamedBooth {
  booth: string;
  hall: string;
}

/** A firm's `booth` and `hall` values have one line for each of its booths. */
export const boothValues = (booths: NamedBooth[]): NamedBooth => ({
  booth: booths
    .map(({ booth }) => booth)
    .join('\n')
    .trimEnd(),
  hall: booths
    .map(({ hall }) => hall)
    .join('\n')
    .trimEnd(),
});

export function boothsIn({ booth = '', hall = '' }: Values): NamedBooth[] {
  const codes = booth.split('\n');
  const halls = hall.split('\n');
  return (codes.length > halls.length ? codes : halls)
    .map((_, index) => ({ booth: codes[index] ?? '', hall: halls[index] ?? '' }))
    .filter((place) => place.booth || place.hall);
}

/** When a file gives only codes or only halls, each booth keeps the half that it does not give. */
export function completeBooths(given: keyof NamedBooth, values: Values, before: Values): NamedBooth {
  const known = boothsIn(before);
  const booths = (values[given] ?? '').split('\n').flatMap((value, index) => {
    const same = known.filter((booth) => booth[given] === value);
    return same.length > 0 ? same : [{ booth: '', hall: '', ...known[index], [given]: value }];
  });
  return boothValues(booths);
}
