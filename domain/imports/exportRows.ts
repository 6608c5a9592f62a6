import type { CongressSummary } from '../congress/schemas';
import { toMillis } from '../time/clock';
import { venueTime } from '../time/venueTime';
import { boothsIn } from './kinds/booths';
import type { StoredRecord } from './matchRecords';
import { STANDARD_COLUMNS, type ImportKind, type Values } from './schemas';
import { instantIn } from './times/zones';

/** Venue time, unless that would not read back as the same instant. */
function timeCell(instant: string, timeZone: string): string {
  const venue = venueTime(timeZone);
  const day = venue.calendarDay(instant);
  const clock = venue.clock(instant);
  return instantIn(venue, Date.parse(`${day}T${clock}Z`)) === toMillis(instant) ? `${day} ${clock}` : instant;
}

/** The current records under the standard headings. Importing these rows changes nothing. */
export function exportRows(
  kind: ImportKind,
  records: StoredRecord[],
  { timeZone }: CongressSummary,
): string[][] {
  const rows = records.flatMap(({ id, importKey, values, lastImport }): Values[] => {
    if (values.removed || (kind === 'sponsors' && values.sponsor_tier === 'none' && !lastImport)) return [];
    const row = { ...values, id: importKey ?? id };
    if (row.start && row.end)
      return [{ ...row, start: timeCell(row.start, timeZone), end: timeCell(row.end, timeZone) }];
    const booths = kind === 'exhibitors' ? boothsIn(values) : [];
    return booths.length > 0 ? booths.map((booth) => ({ ...row, ...booth })) : [row];
  });
  const columns = STANDARD_COLUMNS[kind];
  return [[...columns], ...rows.map((row) => columns.map((column) => row[column] ?? ''))];
}
