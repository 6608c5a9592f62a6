import type { Values } from './schemas';
import type { Row } from './table/row';
import { withoutZeros } from './text';

/** What is kept with a record so that the next file can be compared with the last. */
export interface Provenance<Cells = Values> {
  /** What files know it by: their `id`, or the email that it was first imported with. */
  importKey: string | null;
  lastImport: Cells | null;
  madeByImport: boolean;
}

/** A record as it is now, beside what a file of this kind last said about it. */
export interface StoredRecord extends Omit<Provenance, 'madeByImport'> {
  id: string;
  values: Values;
  /** Whether a file that lacks it may remove it. */
  isRemovable: boolean;
}

/** One way to recognise a record. A row and a record with the same key, if not empty, belong together. */
interface Recognition {
  ofRow(values: Values): string | false | undefined;
  ofRecord(record: StoredRecord): string | false | null | undefined;
}

/** Recognises a record by what the last file said, and else by what it says now. */
export const thenOrNow = (keyOf: (values: Values) => string | undefined): Recognition[] => [
  { ofRow: keyOf, ofRecord: ({ lastImport }) => lastImport && keyOf(lastImport) },
  { ofRow: keyOf, ofRecord: ({ values }) => keyOf(values) },
];

/** Pairs rows with records, trying the surest way first. Nothing is paired twice. */
export function matchRecords(
  rows: Row[],
  records: StoredRecord[],
  ways: Recognition[],
): Map<Row, StoredRecord> {
  const matches = new Map<Row, StoredRecord>();
  const unclaimed = new Set(records);

  for (const { ofRow, ofRecord } of ways) {
    if (unclaimed.size === 0) break;
    const rowByKey = new Map<string, Row>();
    for (const row of rows) {
      const key = !matches.has(row) && ofRow(row.values);
      if (key && !rowByKey.has(key)) rowByKey.set(key, row);
    }
    if (rowByKey.size === 0) continue;
    for (const record of unclaimed) {
      const row = rowByKey.get(ofRecord(record) || '');
      if (!row || matches.has(row)) continue;
      matches.set(row, record);
      unclaimed.delete(record);
    }
  }
  return matches;
}

/**
 * Puts a file's `id` before these other ways. An export gives a record without one its own id. A row whose id
 * is unknown can still be a record that has none, as when a file gains the column.
 */
export const byIdOr = (ways: Recognition[]): Recognition[] => [
  { ofRow: ({ id }) => id, ofRecord: ({ importKey }) => importKey },
  { ofRow: ({ id }) => id, ofRecord: ({ id }) => id },
  { ofRow: ({ id }) => id, ofRecord: ({ importKey }) => importKey && withoutZeros(importKey) },
  ...ways.flatMap(({ ofRow, ofRecord }): Recognition[] => [
    { ofRow: (values) => !values.id && ofRow(values), ofRecord },
    {
      ofRow: (values) => values.id && ofRow(values),
      ofRecord: (record) => !record.importKey && ofRecord(record),
    },
  ]),
];
