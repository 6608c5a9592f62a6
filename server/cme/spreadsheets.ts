import { arrivedLate } from '@brassard/domain/cme/checkIn';
import { toCsv } from '@brassard/domain/text/csv';
import { venueTime } from '@brassard/domain/time/venueTime';
import type { TFunction } from 'i18next';
import { readCongressSummary } from '../congress/queries';
import type { Db } from '../database/connect';
import { withReason } from './attendanceQueries';
import { mapAllRecords, totalOf, type ContactRecord } from './totals';

/** Scripts read these files too, so the headings are the same in every language. */
type Columns<Row> = Record<string, (row: Row) => string | number | null>;

async function table<Row>(
  db: Db,
  rowsOf: (record: ContactRecord[]) => Row[],
  columns: NoInfer<Columns<Row>>,
) {
  const cellsOf = (row: Row) => Object.values(columns).map((cell) => cell(row));
  return toCsv([Object.keys(columns), ...(await mapAllRecords(db, (record) => rowsOf(record).map(cellsOf)))]);
}

const yesOrNo = (value: boolean) => (value ? 'yes' : 'no');

const PERSON: Columns<Record<'name' | 'email' | 'badgeNumber' | 'organisation' | 'country', string>> = {
  name: (row) => row.name,
  email: (row) => row.email,
  badge_number: (row) => row.badgeNumber,
  organisation: (row) => row.organisation,
  country: (row) => row.country,
};

/** One row for each person. */
export const totalsCsv = async (db: Db): Promise<string> =>
  table(db, totalOf, {
    ...PERSON,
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
    ...PERSON,
    workshop: (row) => row.title,
    start: (row) => wallTime(row.start),
    end: (row) => wallTime(row.end),
    status: (row) => row.status,
    reason: (row) => withReason(t, row).reason,
    hours: (row) => row.cmeHoursAwarded,
    on_certificate: (row) => yesOrNo(row.onCertificate),
    source: (row) => row.source,
    scanned_at: (row) => wallTime(row.scannedAt),
    received_at: (row) => wallTime(row.receivedAt),
    arrived_late: (row) => yesOrNo(arrivedLate(row)),
  });
}
