import { FORMULA_START } from '../../text/csv';
import { MAX_IMPORT_ROWS } from '../schemas';

/** A CSV file or one sheet of a workbook. Blank rows are kept, so row 1 is at index 0. */
export interface Sheet {
  name: string | null;
  rows: string[][];
}

/** How far down the header is looked for. */
export const HEADER_SEARCH_ROWS = 50;
export const MAX_SHEET_ROWS = MAX_IMPORT_ROWS + HEADER_SEARCH_ROWS;

const NOT_PLAIN = /[^ -~]/;
const INVISIBLE = /[\u00AD\u200B\uFEFF]/g;
/** How exports stop Excel from dropping a number's leading zeros. */
const TEXT_FORMULA = /^="([^"]*)"$/;

export function cleanCell(cell: string): string {
  const text = (
    NOT_PLAIN.test(cell)
      ? cell
          .replace(INVISIBLE, '')
          .replace(/\r\n?|\v/g, '\n')
          .normalize()
      : cell
  ).trim();
  if (text.startsWith("'") && FORMULA_START.test(text.slice(1))) return text.slice(1).trim();
  return text.startsWith('=') ? text.replace(TEXT_FORMULA, '$1') : text;
}

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
export const hasContent = (cell: string): boolean => LETTER_OR_DIGIT.test(cell);

/** The first of the items that score highest. */
export function highest<Item>(items: readonly Item[], score: (item: Item) => number): Item | undefined {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(...scores))];
}

/** A, B … Z, AA, as a spreadsheet names its columns. */
export const columnLetters = (index: number): string =>
  (index >= 26 ? columnLetters(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));
