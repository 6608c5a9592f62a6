import { UnreadableFile } from '@brassard/domain/imports/findings';
import type { ImportKind } from '@brassard/domain/imports/schemas';
import { parseCsv } from '@brassard/domain/imports/table/parseCsv';
import type { Sheet } from '@brassard/domain/imports/table/sheet';
import { readWorkbook } from './readWorkbook';

const XLSX_SIGNATURE = '504b0304';
/** An .xls file, or an .xlsx file with a password. */
const OLD_OFFICE_SIGNATURE = 'd0cf11e0';

function decode(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UnreadableFile('not_utf8');
  }
}

export async function readSheets(bytes: Buffer, kind: ImportKind): Promise<Sheet[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === OLD_OFFICE_SIGNATURE) throw new UnreadableFile('old_workbook');
  return signature === XLSX_SIGNATURE ? readWorkbook(bytes) : [parseCsv(decode(bytes), kind)];
}
