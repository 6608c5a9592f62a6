import { remembered } from '../../remembered';
import { isRemark, problem, type Remark } from '../findings';
import type { Column } from '../schemas';
import type { Table } from './readTable';
import { textOf, type Row } from './row';

/** Turns a cell that is not empty into its value, or says what is wrong with it. */
export type CellReader = (text: string, heading: string) => string | Remark;
export type CellReaders = Partial<Record<Column, CellReader>>;

const FORMULA_ERROR = /^#(N\/A|[A-Z/0]+[!?]|#{3,})$/;
const CONTROL_CHARACTER = /[^\P{Cc}\s]/u;
/** Any other column repeats a few values many times, so each of them is read once. */
const SELDOM_REPEATED: Column[] = ['id', 'title', 'description', 'email', 'name', 'badge_number', 'website'];

/** Fills each row's `values` from those of these columns that the file has. */
export function readCells({ layout, rows }: Table, readers: CellReaders, required: Column[]): void {
  layout.columns.forEach(({ column, header }, index) => {
    const reader = column && readers[column];
    if (!reader) return;
    const readCell = (cell = '') => {
      const text = textOf(cell);
      if (!text) return required.includes(column) ? problem('empty') : '';
      if (FORMULA_ERROR.test(text)) return problem('formulaError');
      return CONTROL_CHARACTER.test(text) ? problem('controlCharacters') : reader(text, header);
    };
    const read = SELDOM_REPEATED.includes(column) ? readCell : remembered(readCell);

    for (const row of rows) {
      const value = read(row.cells[index]);
      if (isRemark(value)) row.reject(column, value);
      else row.values[column] = value;
    }
  });
}

/** Calls back for each row whose key an earlier row has too. */
export function forEachRepeat(
  rows: Row[],
  keyOf: (row: Row) => string | undefined,
  onRepeat: (row: Row, first: Row) => void,
): void {
  const firstWith = new Map<string, Row>();
  for (const row of rows) {
    const key = keyOf(row);
    if (!key) continue;
    const first = firstWith.get(key);
    if (first) onRepeat(row, first);
    else firstWith.set(key, row);
  }
}

export function rejectRepeats(rows: Row[], column: 'id' | 'email' | 'badge_number'): void {
  forEachRepeat(
    rows,
    ({ values }) => values[column],
    (row, first) => {
      row.reject(column, problem('repeated', { row: first.number }));
      // The record belongs to the first row, so the later one must have nothing to be matched by.
      if (column !== 'badge_number') row.values = {};
    },
  );
}
