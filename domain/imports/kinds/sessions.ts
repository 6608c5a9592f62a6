import type { SessionChange } from '../../agenda/changes';
import type { Session } from '../../agenda/schemas';
import type { CongressSummary } from '../../congress/schemas';
import type { SessionSlot } from '../../inbox/schemas';
import type { Provenance, StoredRecord } from '../matchRecords';
import { cellsToRemember, importKeyOf, needsSaving, planMerge, type Entry } from '../merge';
import { namedThings, type Named } from '../namedThings';
import type { DateOrder, Values } from '../schemas';
import type { Table } from '../table/readTable';
import { joinList, splitList } from '../text';
import { matchSessions, readSessionRows } from './sessionRows';
import { placeOnStages, type ImportedStage } from './stages';

export type ImportedSession = Omit<Session, 'checkInWindowMin'> & Provenance;

export interface Programme extends CongressSummary {
  sessions: ImportedSession[];
  tracks: Named[];
  halls: Named[];
  stages: ImportedStage[];
}

export function sessionRecords({ sessions, tracks, halls, stages }: Programme): StoredRecord[] {
  const names = new Map<string | null | undefined, string>(
    [...tracks, ...halls, ...stages].map(({ id, name }) => [id, name]),
  );
  const hallIds = new Map<string | null, string | null>(stages.map(({ id, hallId }) => [id, hallId]));
  return sessions.map((session) => ({
    id: session.id,
    importKey: session.importKey,
    lastImport: session.lastImport,
    isRemovable: session.madeByImport,
    values: {
      title: session.title,
      description: session.description,
      start: session.start,
      end: session.end,
      track: names.get(session.trackId) ?? '',
      stage: names.get(session.stageId) ?? '',
      hall: names.get(hallIds.get(session.stageId)) ?? '',
      speakers: joinList(session.speakerNames),
      is_workshop: session.isWorkshop ? 'yes' : 'no',
      cme_hours: String(session.cmeHours),
      capacity: String(session.capacity ?? ''),
      series: session.series ?? '',
      removed: session.cancelled ? 'yes' : '',
    },
  }));
}

/** A start from the file and an end from staff, or the reverse, may not make a session. The file's pair does. */
function keepTimesInOrder(entry: Entry): void {
  const { row, values } = entry;
  if (String(values.start) < String(values.end)) return;
  Object.assign(values, { start: row.values.start, end: row.values.end });
  entry.kept = entry.kept.filter(({ field }) => field !== 'start' && field !== 'end');
}

function toSession(entry: Entry, trackId: string | null, stageId: string | null = null): ImportedSession {
  const { id, stored, values } = entry;
  const { title = '', description = '', start = '', end = '' } = values;
  return {
    id,
    title,
    description,
    start,
    end,
    trackId,
    stageId,
    speakerNames: splitList(values.speakers),
    isWorkshop: values.is_workshop === 'yes',
    cmeHours: Number(values.cme_hours ?? 0),
    capacity: Number(values.capacity) || null,
    series: values.series || null,
    cancelled: Boolean(values.removed),
    importKey: importKeyOf(entry),
    lastImport: cellsToRemember(entry),
    madeByImport: stored?.isRemovable ?? true,
  };
}

export function planSessions(
  table: Table,
  programme: Programme,
  newId: () => string,
  chosenOrder?: DateOrder,
) {
  const dateOrder = readSessionRows(table, programme, chosenOrder);
  const records = sessionRecords(programme);
  const tracks = namedThings(programme.tracks, newId);
  const halls = namedThings(programme.halls, newId);
  const plan = planMerge(table.rows, records, matchSessions(table.rows, records), {
    newId,
    pair: ['start', 'end'],
    spell: { track: tracks.spell, hall: halls.spell, stage: namedThings(programme.stages, newId).spell },
  });
  plan.entries.forEach(keepTimesInOrder);
  const { stageIds, stages } = placeOnStages(plan.entries, programme, halls, newId);

  const sessions = plan.entries
    .filter(needsSaving)
    .map((entry) => toSession(entry, tracks.idOf(entry.values.track), stageIds.get(entry.id)));
  return { ...plan, dateOrder, sessions, stages, tracks: [...tracks.added], halls: [...halls.added] };
}

const slotOf = ({ start = '', end = '', stage, removed }: Values): SessionSlot => ({
  start,
  end,
  stageName: stage || null,
  cancelled: Boolean(removed),
});

export const sessionChange = ({ id, values: before }: StoredRecord, after: Values): SessionChange => ({
  sessionId: id,
  title: after.title ?? '',
  before: slotOf(before),
  after: slotOf(after),
});
