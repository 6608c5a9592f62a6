import { fold } from '../text/fold';

/** Thai, kana, Chinese characters and Hangul: scripts in which spaces do not mark where a word ends. */
const UNSPACED = '\\u0e00-\\u0e7f\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af';
const STARTS_UNSPACED = new RegExp(`^[${UNSPACED}]`);
const RUN = new RegExp(`[${UNSPACED}]+|\\d+|(?:[a-z]|(?![\\d${UNSPACED}])[\\p{L}\\p{M}\\p{N}])+`, 'gu');

/** A booth or room code, however it is punctuated: C12, C-12, c 12. */
const CODE = /\b([a-z]{1,2})[-‐–. ]?(\d+)/g;

const runsOf = (folded: string): string[] => folded.match(RUN) ?? [];

/** Each character with its successor, and the last one alone. */
const pairsOf = (run: string): string[] => Array.from(run, (_, index) => run.slice(index, index + 2));

/** Every word under which a text can be found. */
export function wordsOfText(text: string): string[] {
  const folded = fold(text);
  const words: string[] = [];
  for (const run of runsOf(folded)) {
    if (STARTS_UNSPACED.test(run)) pairsOf(run).forEach((pair) => words.push(pair));
    else words.push(run);
  }
  for (const [, letters, digits] of folded.matchAll(CODE)) {
    words.push(`${letters}${digits}`, `${letters}${Number(digits)}`);
  }
  return words;
}

/** The words that a text must all have, or have the start of, to answer a query. */
export function wordsOfQuery(query: string): string[] {
  const folded = fold(query);
  const codes = Array.from(folded.matchAll(CODE), ([, letters, digits]) => `${letters}${digits}`);
  const words = runsOf(folded.replace(CODE, ' ')).flatMap((run) =>
    STARTS_UNSPACED.test(run) && run.length > 1 ? pairsOf(run).slice(0, -1) : run,
  );
  return [...new Set([...codes, ...words])];
}
