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
import { countBy, matchSessions, readSessionRows } from './sessionRows';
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

function placeOf({ row, stored, values, kept }: Entry) {
  const { stage = '', hall = '' } = values;
  const before = stored?.values;
  // The file's hall is that of the file's stage, and says nothing about one that staff chose.
  if (kept.some(({ field, inFile }) => field === 'stage' && inFile)) return { stage, hall: '' };
  if (!stage) return { stage: row.values.hall ?? '', hall: row.values.hall ?? '' };
  if (stage !== before?.stage) return { stage, hall: row.values.hall ?? '' };
  // A session that was given only a hall is on a stage named after it.
  return { stage: !row.values.stage && stage === before.hall ? hall : stage, hall };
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

  const stageIds = new Map(programme.sessions.map(({ id, stageId }) => [id, stageId]));
  const sessionCounts = countBy(
    programme.sessions,
    ({ stageId, lastImport }) => !lastImport?.removed && stageId,
  );
  const placements = plan.entries.map((entry) => ({
    ...placeOf(entry),
    currentStageId: stageIds.get(entry.id),
  }));
  const placed = placeOnStages(
    placements,
    programme.stages,
    (id) => sessionCounts.get(id) ?? 0,
    halls,
    newId,
  );

  const sessions = plan.entries.flatMap((entry, index): ImportedSession[] => {
    const { id, row, stored, values } = entry;
    const stage = placed.stages[index];
    values.stage = stage?.name ?? '';
    values.hall = halls.nameOf(stage?.hallId);
    if (String(values.start) >= String(values.end))
      Object.assign(values, { start: row.values.start, end: row.values.end });
    entry.kept = entry.kept.filter(({ field, inApp, inFile }) => {
      const isImplied = !inFile && (field === 'hall' || (field === 'stage' && inApp === values.hall));
      return values[field] === inApp && !isImplied;
    });
    if (!needsSaving(entry)) return [];

    const { title = '', description = '', start = '', end = '' } = values;
    return [
      {
        id,
        title,
        description,
        start,
        end,
        trackId: tracks.idOf(values.track),
        stageId: stage?.id ?? null,
        speakerNames: splitList(values.speakers),
        isWorkshop: values.is_workshop === 'yes',
        cmeHours: Number(values.cme_hours ?? 0),
        capacity: Number(values.capacity) || null,
        series: values.series || null,
        cancelled: Boolean(values.removed),
        importKey: importKeyOf(entry),
        lastImport: cellsToRemember(entry),
        madeByImport: stored?.isRemovable ?? true,
      },
    ];
  });

  return {
    ...plan,
    dateOrder,
    sessions,
    tracks: [...tracks.added],
    halls: [...halls.added],
    stages: [...placed.toSave],
  };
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
