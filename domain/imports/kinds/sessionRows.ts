import { sessionSchema } from '../../agenda/schemas';
import type { CongressSummary } from '../../congress/schemas';
import { remembered } from '../../remembered';
import { readIsWorkshop } from '../cells/choices';
import { readCapacity, readCmeHours } from '../cells/numbers';
import { line, list, paragraphs, readId, readName } from '../cells/text';
import { problem } from '../findings';
import { byIdOr, matchRecords, thenOrNow, type StoredRecord } from '../matchRecords';
import type { DateOrder, Values } from '../schemas';
import { forEachRepeat, readCells, rejectRepeats, type CellReaders } from '../table/readCells';
import type { Table } from '../table/readTable';
import type { Row } from '../table/row';
import { nameKey } from '../text';
import { readTimes } from '../times/readTimes';

const { shape } = sessionSchema;
const READERS: CellReaders = {
  id: readId,
  title: line(shape.title),
  description: paragraphs(shape.description),
  track: readName,
  stage: readName,
  hall: readName,
  speakers: list(shape.speakerNames),
  is_workshop: readIsWorkshop,
  cme_hours: readCmeHours,
  capacity: readCapacity,
  series: line(shape.series.unwrap()),
};

const titleAndStart = ({ title, start }: Values) => title && start && `${start}\n${nameKey(title)}`;

/** "Coffee break" can be held in two places at once. */
const titleStartAndPlace = (values: Values) =>
  values.title &&
  values.start &&
  `${titleAndStart(values)}\n${nameKey(values.stage)}\n${nameKey(values.hall)}`;

export function readSessionRows(table: Table, congress: CongressSummary, chosenOrder?: DateOrder) {
  readCells(table, READERS, ['title']);
  const dateOrder = readTimes(table.rows, congress, chosenOrder);
  rejectRepeats(table.rows, 'id');
  forEachRepeat(
    table.rows,
    ({ values }) => (values.id ? undefined : titleStartAndPlace(values)),
    (row, first) => row.reject('title', problem('sameSession', { row: first.number })),
  );
  return dateOrder;
}

function countTitles(sessions: Values[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const key of sessions.map(({ title }) => nameKey(title))) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}

export function matchSessions(rows: Row[], records: StoredRecord[]): Map<Row, StoredRecord> {
  const listed = records.filter(({ lastImport }) => !lastImport?.removed);
  const titleCounts = remembered(countTitles);
  const titleIfUniqueIn = (side: Values[]) => (values: Values) => {
    const title = nameKey(values.title);
    return titleCounts(side).get(title) === 1 && title;
  };
  const ofRow = titleIfUniqueIn(rows.map(({ values }) => values));
  const byUniqueTitle = (versionOf: (record: StoredRecord) => Values) => {
    const titleOf = titleIfUniqueIn(listed.map(versionOf));
    return {
      ofRow,
      ofRecord: (record: StoredRecord) => !record.lastImport?.removed && titleOf(versionOf(record)),
    };
  };

  return matchRecords(
    rows,
    // Of two that fit alike, the one that is still in the programme is meant.
    [...new Set([...listed, ...records])],
    byIdOr([
      ...thenOrNow(titleStartAndPlace),
      ...thenOrNow(titleAndStart),
      byUniqueTitle(({ lastImport, values }) => lastImport ?? values),
      byUniqueTitle(({ values }) => values),
    ]),
  );
}
