import { fold } from '../text/fold';

export const DIGITS = '#';
export const OTHER_SCRIPTS = '…';
/** The headings of the directory, in order. */
export const LETTERS = [DIGITS, ...'ABCDEFGHIJKLMNOPQRSTUVWXYZ', OTHER_SCRIPTS];

const NUMBER_WIDTH = 10;

/** A name's words, without case, accents or punctuation. "O’Neil S.A." has two. */
export const wordsOfName = (name: string): string[] =>
  fold(name)
    .replace(/['’]|\.(?!\d)/g, '')
    .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

const sortKey = (name: string): string =>
  wordsOfName(name)
    .join(' ')
    .replace(/^the /, '')
    .replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));

/**
 * Sorts as a printed catalogue does: Éclisse among the Es, "Unit 9" before "Unit 10", and no notice taken of
 * punctuation or an opening "The". The order is the same on every phone, whatever its language.
 */
export const sortByName = <Named extends { name: string }>(items: readonly Named[]): Named[] =>
  items
    .map((item) => ({ item, key: sortKey(item.name) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);

export function letterOf(name: string): string {
  const initial = sortKey(name).charAt(0);
  if (initial < 'a') return DIGITS;
  return initial <= 'z' ? initial.toUpperCase() : OTHER_SCRIPTS;
}

/** Where each letter that has a name begins in a sorted list. It reads a few names a letter, not all of them. */
export function letterStarts(sorted: readonly { name: string }[]): Map<string, number> {
  const letterAt = (index: number) => letterOf(sorted[index]?.name ?? '');
  const starts = new Map<string, number>();
  for (let start = 0; start < sorted.length;) {
    const letter = letterAt(start);
    starts.set(letter, start);
    for (let end = sorted.length; start < end;) {
      const middle = (start + end) >> 1;
      if (letterAt(middle) === letter) start = middle + 1;
      else end = middle;
    }
  }
  return starts;
}
