import Papa from 'papaparse';

/** A cell that starts like this would run as a formula. It is written with an apostrophe in front. */
export const FORMULA_START = /^[=+\-@\t\r]/;

/** Without a byte-order mark, Excel reads UTF-8 as its own code page. */
const BYTE_ORDER_MARK = '\uFEFF';

export type Cell = string | number | null;

export const toCsv = (rows: Cell[][]): string =>
  BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_START });
