import { arrivedLate } from '@brassard/domain/cme/checkIn';
import { moreCsv, toCsv } from '@brassard/domain/text/csv';
import { venueTime } from '@brassard/domain/time/venueTime';
import type { TFunction } from 'i18next';
import { readCongressSummary } from '../congress/queries';
import type { Db } from '../database/connect';
import { reasonFor } from './attendanceQueries';
import { readAllRecords, totalOf, type Contact, type Counted } from './totals';

/** Scripts read these files too, so the headings are the same in every language. */
type Columns<Row> = Record<string, (row: Row) => string | number | null>;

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
  let csv = toCsv([Object.keys({ ...PERSON, ...columns })]);
  for await (const records of readAllRecords(db)) {
    csv += moreCsv(
      records.flatMap(({ person, record }) => {
        const who = cellsOf(PERSON, person);
        return rowsOf(record).map((row) => who.concat(cellsOf(columns, row)));
      }),
    );
  }
  return csv;
}

const yesOrNo = (value: boolean) => (value ? 'yes' : 'no');

/** One row for each person. */
export const totalsCsv = async (db: Db): Promise<string> =>
  table(db, (record) => [totalOf(record)], {
    workshops: (row) => row.workshops,
    total_hours: (row) => row.totalHours,
    certificate_hours: (row) => row.certificateHours,
    overlap: (row) => yesOrNo(row.hasOverlap),
    late_scans: (row) => row.lateScans,
  });

/** One row for each person and workshop, in venue time: the evidence that an accrediting body asks for. */
export async function attendanceCsv(db: Db, t: TFunction): Promise<string> {
  const { calendarDay, clock } = venueTime((await readCongressSummary(db)).timeZone);
  const wallTime = (instant: string) => `${calendarDay(instant)} ${clock(instant)}`;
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
