import { UnreadableFile } from '@brassard/domain/imports/findings';
import { MAX_IMPORT_COLUMNS } from '@brassard/domain/imports/schemas';
import { MAX_SHEET_ROWS, type Sheet } from '@brassard/domain/imports/table/sheet';
import { toIso } from '@brassard/domain/time/clock';
import { SECOND } from '@brassard/domain/time/durations';
import readXlsxFile, { type SheetData } from 'read-excel-file/universal';
import { unpack } from './unpack';
import { readSheetDetails, type SheetDetails } from './workbookParts';

const LAST_ROW_IN_EXCEL = 2 ** 20;
/** Every sheet is read as a full rectangle, however few of its cells are filled. */
const MAX_CELLS = 5_000_000;
/** A time of day alone is stored as a time on the first day of 1900, or of 1904. */
const LAST_EPOCH_YEAR = 1904;
/** Such as `00000`, `0.00` or `"D-"0000`. */
const PADDED_FORMAT = /^((?:"[^"]*"|\\.)*)(0{1,20})(?:\.(0{1,20}))?$/;

function dateText(date: Date, format: string): string {
  // A workbook's dates arrive as UTC, but mean what the clock on the wall shows.
  const [day = '', time = ''] = toIso(Math.round(date.getTime() / SECOND) * SECOND).split('T');
  const clock = time.slice(0, 8).replace(/:00$/, '');
  if (date.getUTCFullYear() <= LAST_EPOCH_YEAR) return clock;
  const showsOnlyDay = clock === '00:00' && /^[^h]+$/i.test(format);
  return showsOnlyDay ? day : `${day} ${clock}`;
}

/** With the zeros that its format shows, as in badge 00417 or room 1.10, but never rounded to fit it. */
function numberText(number: number, format: string): string {
  const text = String(Number(number.toPrecision(15)));
  const [isPadded, prefix = '', whole = '', fraction = ''] = PADDED_FORMAT.exec(format) ?? [];
  if (!isPadded || number < 0) return text;
  const [before = '', after = ''] = text.split('.');
  const digits = [before.padStart(whole.length, '0'), after.padEnd(fraction.length, '0')];
  return prefix.replace(/["\\]/g, '') + digits.filter(Boolean).join('.');
}

function cellText(value: unknown, format = ''): string {
  if (value instanceof Date) return dateText(value, format);
  return typeof value === 'number' ? numberText(value, format) : String(value ?? '');
}

/** The cells as the person who saved the workbook sees them. */
function shownRows(data: SheetData, { cells, merges }: SheetDetails): string[][] {
  const rows = data.map((values) => values.map(() => ''));
  for (const { row, column, format, isError } of cells) {
    const shown = rows[row];
    if (shown && column < shown.length)
      shown[column] = isError ? '#ERROR!' : cellText(data[row]?.[column], format);
  }
  // A day or a room merged down several rows holds for each of them.
  for (const { row, column, lastRow } of merges) {
    const text = rows[row]?.[column];
    if (text)
      for (const shown of rows.slice(row + 1, lastRow + 1)) if (shown.some(Boolean)) shown[column] = text;
  }
  return rows;
}

function refuseIfVast(sheets: SheetDetails[]): void {
  let area = 0;
  for (const { cells, merges, lastRow } of sheets) {
    const height = cells.reduce((most, { row }) => Math.max(most, row + 1), 0);
    const width = cells.reduce((most, { column }) => Math.max(most, column + 1), 0);
    if (height > MAX_SHEET_ROWS || lastRow > LAST_ROW_IN_EXCEL) throw new UnreadableFile('too_many_rows');
    if (width > MAX_IMPORT_COLUMNS) throw new UnreadableFile('too_many_columns');
    const merged = merges.reduce(
      (sum, merge) => sum + Math.min(height, Math.abs(merge.lastRow - merge.row)),
      0,
    );
    area += Math.max(height * width, merged, lastRow);
  }
  if (area > MAX_CELLS) throw new UnreadableFile('workbook_too_large');
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    const details = readSheetDetails(await unpack(bytes));
    refuseIfVast(details);
    const sheets = await readXlsxFile(bytes);
    return details.flatMap((shown) => {
      const read = sheets[shown.number - 1];
      return read && !shown.isHidden ? [{ name: read.sheet, rows: shownRows(read.data, shown) }] : [];
    });
  } catch (error) {
    throw error instanceof UnreadableFile ? error : new UnreadableFile('broken_workbook');
  }
}
