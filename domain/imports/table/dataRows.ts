import { note, problem, UnreadableFile } from '../findings';
import { MAX_IMPORT_ROWS } from '../schemas';
import { Row, type Grid } from './row';
import { columnLetters, hasContent } from './sheet';

const TOTALS_ROW = /^(grand |sub)?(totals?|totaux|sum)[\s\d.,:]*$/i;
const INACTIVE =
  /^(n|no|non|false|0)$|^(inactive|not attending|cancel|refunded|withdrawn|rejected|deleted|annul|rembours)/i;

/** Exports list refunded orders and cancelled talks along with the rest. */
function isActive(row: Row): boolean {
  const isInactive = INACTIVE.test(row.text('status'));
  if (isInactive) row.note('status', note('inactive'));
  return !isInactive;
}

function dropTotalsRow({ headings, notes }: Grid, rows: Row[]): void {
  const last = rows.at(-1);
  if (!last || !TOTALS_ROW.test(last.cells.join(' ').trim())) return;
  const index = last.cells.findIndex(hasContent);
  notes.push({
    ...note('totalsRow'),
    row: last.number,
    column: headings[index] ?? '',
    value: last.cells[index] ?? '',
  });
  rows.pop();
}

/** A separator left unquoted in a text pushes the row's later cells into the wrong columns. */
function rejectShiftedRows({ headings, problems }: Grid, rows: Row[]): void {
  const tooLong = rows.filter(({ cells }) => cells.length > headings.length);
  const mostEndInSeparator = tooLong.length > rows.length / 2;
  for (const row of tooLong) {
    const value = row.cells.slice(headings.length).join(' ').trim();
    if (mostEndInSeparator && !value) continue;
    row.isBad = true;
    problems.push({
      ...problem('extraCells'),
      row: row.number,
      column: columnLetters(headings.length),
      value,
    });
  }
}

/** The rows under the header that each describe a record. */
export function dataRows(grid: Grid, lines: string[][], headerIndex: number): Row[] {
  const headerCells = lines[headerIndex] ?? [];
  const rows: Row[] = [];
  lines.forEach((cells, index) => {
    const repeatsHeader = cells.every((cell, position) => cell === headerCells[position]);
    if (index > headerIndex && !repeatsHeader && cells.some(hasContent))
      rows.push(new Row(grid, index + 1, cells));
  });
  if (rows.length > MAX_IMPORT_ROWS) throw new UnreadableFile('too_many_rows');
  dropTotalsRow(grid, rows);
  rejectShiftedRows(grid, rows);
  return rows.filter((row) => row.isBad || isActive(row));
}
