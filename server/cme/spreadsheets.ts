import { arrivedLate } from '@brassard/domain/cme/checkIn';
import type { Language } from '@brassard/domain/fields';
import { remembered } from '@brassard/domain/remembered';
import { toCsv, type Cell } from '@brassard/domain/text/csv';
import { venueTime } from '@brassard/domain/time/venueTime';
import { readCongressSummary } from '../congress/queries';
import type { Db } from '../database/connect';
import { translator } from '../locales';
import { reasonFor } from './attendanceQueries';
import { readAllRecords, totalOf, type Contact, type Counted } from './totals';
import { toWorkbook } from './toWorkbook';

/** Scripts read these files too, so the headings are the same in every language. */
type Columns<Row> = Record<string, (row: Row) => Cell>;

const PERSON: Columns<Contact> = {
  name: (row) => row.name,
  email: (row) => row.email,
  badge_number: (row) => row.badgeNumber,
  organisation: (row) => row.organisation,
  country: (row) => row.country,
};

const cellsOf = <Row>(columns: Columns<Row>, row: Row) => Object.values(columns).map((cell) => cell(row));

/** Each row starts with the person whom it is about. */
async function table<Row>(db: Db, rowsOf: (record: Counted[]) => Row[], columns: NoInfer<Columns<Row>>) {
  const rows: Cell[][] = [Object.keys({ ...PERSON, ...columns })];
  for await (const records of readAllRecords(db)) {
    for (const { person, record } of records) {
      const who = cellsOf(PERSON, person);
      for (const row of rowsOf(record)) rows.push(who.concat(cellsOf(columns, row)));
    }
  }
  return rows;
}

const yesOrNo = (value: boolean) => (value ? 'yes' : 'no');

/** One row for each person. */
const totalsTable = (db: Db) =>
  table(db, (record) => [totalOf(record)], {
    workshops: (row) => row.workshops,
    total_hours: (row) => row.totalHours,
    certificate_hours: (row) => row.certificateHours,
    overlap: (row) => yesOrNo(row.hasOverlap),
    late_scans: (row) => row.lateScans,
  });

/** One row for each person and workshop, in venue time: the evidence that an accrediting body asks for. */
async function attendanceTable(db: Db, language: Language) {
  const t = translator(language);
  const { calendarDay, clock } = venueTime((await readCongressSummary(db)).timeZone);
  const wallTime = remembered((instant: string) => `${calendarDay(instant)} ${clock(instant)}`);
  return table(db, (record) => record, {
    workshop: (row) => row.title,
    start: (row) => wallTime(row.start),
    end: (row) => wallTime(row.end),
    status: (row) => row.status,
    reason: (row) => reasonFor(t, row),
    hours: (row) => row.cmeHoursAwarded,
    on_certificate: (row) => yesOrNo(row.onCertificate),
    source: (row) => row.source,
    scanned_at: (row) => wallTime(row.scannedAt),
    received_at: (row) => wallTime(row.receivedAt),
    arrived_late: (row) => yesOrNo(arrivedLate(row)),
  });
}

const TABLES = { cme: totalsTable, attendance: attendanceTable };

export async function cmeSpreadsheet(
  { name, format, language }: { name: keyof typeof TABLES; format: 'csv' | 'xlsx'; language: Language },
  db: Db,
): Promise<Uint8Array> {
  const rows = await TABLES[name](db, language);
  return format === 'csv' ? Buffer.from(toCsv(rows)) : toWorkbook(name, rows);
}
