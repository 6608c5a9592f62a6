import { note, UnreadableFile } from '../findings';
import { columnsOf, MAX_IMPORT_COLUMNS, type ImportKind, type ImportOptions, type Layout } from '../schemas';
import { nameKey, oneLine } from '../text';
import { dataRows } from './dataRows';
import { findHeader } from './findHeader';
import { missingColumns } from './matchColumns';
import type { Grid, Row } from './row';
import { cleanCell, columnLetters, hasContent, HEADER_SEARCH_ROWS, highest, type Sheet } from './sheet';

export interface Table extends Grid {
  layout: Layout;
  rows: Row[];
}

type Choices = Pick<ImportOptions, 'sheet' | 'columns'>;

const SAMPLE_LENGTH = 80;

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

/** Finds the table in a file: its sheet, its header, what each column holds, and the rows that hold data. */
export function readTable(kind: ImportKind, sheets: Sheet[], choices: Choices): Table {
  const { header, name, sheetNames, otherLists, rows: lines } = chooseSheet(kind, sheets, choices.sheet);
  const headerCells = lines[header.index] ?? [];
  if (headerCells.slice(MAX_IMPORT_COLUMNS).some(hasContent)) throw new UnreadableFile('too_many_columns');

  const headings = headerCells
    .slice(0, MAX_IMPORT_COLUMNS)
    .map((cell, index) => oneLine(cleanCell(cell)).slice(0, SAMPLE_LENGTH) || columnLetters(index));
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

  const rows = dataRows(grid, lines, header.index);

  const firstRows = rows.slice(0, HEADER_SEARCH_ROWS);
  const columns = headings.map((heading, index) => ({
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
