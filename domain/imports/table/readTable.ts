import { note, problem, UnreadableFile } from '../findings';
import {
  columnsOf,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
  type ImportKind,
  type ImportOptions,
  type Layout,
} from '../schemas';
import { nameKey, oneLine } from '../text';
import { findHeader } from './findHeader';
import { missingColumns } from './matchColumns';
import { Row, type Grid } from './row';
import { cleanCell, hasContent, HEADER_SEARCH_ROWS, highest, type Sheet } from './sheet';

export interface Table extends Grid {
  layout: Layout;
  rows: Row[];
}

type Choices = Pick<ImportOptions, 'sheet' | 'columns'>;

const SAMPLE_LENGTH = 80;
const TOTALS_ROW = /^(grand |sub)?(totals?|totaux|sum)[\s\d.,:]*$/i;

function chooseSheet(kind: ImportKind, sheets: Sheet[], chosenName?: string) {
  const filled = sheets.flatMap((sheet) => {
    const header = findHeader(kind, sheet.rows);
    return header ? [{ ...sheet, header }] : [];
  });
  const sheet =
    filled.find(({ name }) => name === chosenName) ??
    filled.find(({ name }) => nameKey(name ?? '') === kind) ??
    highest(filled, ({ header }) => header.recognised);
  if (!sheet) throw new UnreadableFile('empty_file');
  const otherLists = filled.filter(
    (other) => other !== sheet && missingColumns(kind, other.header.mapping).length === 0,
  );
  return { ...sheet, otherLists, sheetNames: filled.flatMap(({ name }) => name ?? []) };
}

/** A, B … Z, AA, as a spreadsheet names its columns. */
const columnLetters = (index: number): string =>
  (index >= 26 ? columnLetters(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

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

/** Finds the table in a file: its sheet, its header, what each column holds, and the rows that hold data. */
export function readTable(kind: ImportKind, sheets: Sheet[], choices: Choices): Table {
  const { header, name, sheetNames, otherLists, rows: lines } = chooseSheet(kind, sheets, choices.sheet);
  const headerCells = lines[header.index] ?? [];
  if (headerCells.slice(MAX_IMPORT_COLUMNS).some(hasContent)) throw new UnreadableFile('too_many_columns');

  const headings = headerCells.map(
    (cell, index) => oneLine(cleanCell(cell)).slice(0, SAMPLE_LENGTH) || columnLetters(index),
  );
  const mapping = (choices.columns ?? header.mapping).slice(0, headings.length);
  const mapped = columnsOf(kind).filter((column) => mapping.includes(column));
  const indexOf = Object.fromEntries(mapped.map((column) => [column, mapping.indexOf(column)]));
  const notes = otherLists.map((other) => ({
    ...note('otherSheet'),
    row: other.header.index + 1,
    column: '',
    value: other.name ?? '',
  }));
  const grid: Grid = { headings, indexOf, problems: [], notes };

  const rows: Row[] = [];
  lines.forEach((cells, index) => {
    const repeatsHeader = cells.every((cell, position) => cell === headerCells[position]);
    if (index > header.index && !repeatsHeader && cells.some(hasContent))
      rows.push(new Row(grid, index + 1, cells));
  });
  if (rows.length > MAX_IMPORT_ROWS) throw new UnreadableFile('too_many_rows');
  dropTotalsRow(grid, rows);
  rejectShiftedRows(grid, rows);

  const firstRows = rows.slice(0, HEADER_SEARCH_ROWS);
  const columns = headings.slice(0, MAX_IMPORT_COLUMNS).map((heading, index) => ({
    header: heading,
    sample: oneLine(cleanCell(firstRows.map(({ cells }) => cells[index] ?? '').find(hasContent) ?? '')).slice(
      0,
      SAMPLE_LENGTH,
    ),
    column: mapped.find((column) => indexOf[column] === index) ?? null,
  }));

  const layout = {
    sheet: name,
    sheets: sheetNames,
    headerRow: header.index + 1,
    rows: rows.length,
    columns,
    missingColumns: missingColumns(kind, mapping),
  };
  return { ...grid, rows, layout };
}
