import Papa from 'papaparse';

/** A cell that starts like this would run as a formula. It is written with an apostrophe in front. */
export const FORMULA_START = /^[=+\-@\t\r]/;

/** Without a byte-order mark, Excel reads UTF-8 as its own code page. */
const BYTE_ORDER_MARK = '\uFEFF';

type Rows = (string | number | null)[][];

const lines = (rows: Rows) => Papa.unparse(rows, { escapeFormulae: FORMULA_START });

export const toCsv = (rows: Rows): string => BYTE_ORDER_MARK + lines(rows);

/** Further rows, to put at the end of a file that `toCsv` began. */
export const moreCsv = (rows: Rows): string => (rows.length > 0 ? `\r\n${lines(rows)}` : '');
