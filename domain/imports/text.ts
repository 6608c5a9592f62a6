import { fold } from '../text/fold';

/** The plain words of a text, whatever its case, accents and punctuation. */
export const wordsOf = (text: string): string[] => fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];

const UNTIDY_SPACE = /\s{2,}|[^\S ]/g;
export const oneLine = (text: string): string => text.replace(UNTIDY_SPACE, ' ');

/** Names that differ only in case, accents, spacing or the shape of an apostrophe are one name. */
export const nameKey = (name = ''): string => oneLine(fold(name)).replaceAll('’', "'");

/** Turns `{ gold: 'gold or' }` into a look-up from each word to its meaning. */
export function vocabulary<Meaning extends string>(words: Record<Meaning, string>): Map<string, Meaning> {
  const meanings = Object.keys(words) as Meaning[];
  return new Map(meanings.flatMap((meaning) => wordsOf(words[meaning]).map((word) => [word, meaning])));
}

export const joinList = (items: string[]): string => items.join('; ');
export const splitList = (list = ''): string[] =>
  list
    .split(/[;；\n]/)
    .map((item) => oneLine(item).trim())
    .filter(Boolean);

/** What is left of "00417" once a CSV file has been opened in a spreadsheet and saved again. */
export const withoutZeros = (code = ''): string => code.replace(/^0+(?=\d+$)/, '');
