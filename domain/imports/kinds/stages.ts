import { remembered } from '../../remembered';
import { note } from '../findings';
import type { Provenance } from '../matchRecords';
import type { Entry } from '../merge';
import type { Named, NamedThings } from '../namedThings';
import { nameKey } from '../text';

export interface ImportedStage extends Named {
  hallId: string | null;
  /** The hall that files give it, which differs from `hallId` once staff have set another. */
  importedHallId: string | null;
}

interface Staging {
  stages: ImportedStage[];
  sessions: ({ id: string; stageId: string | null } & Provenance)[];
}

/** Where a session is to be held, by name. A hall belongs to a stage, so it does not follow a session that moves. */
function placeOf({ row, stored, values, kept }: Entry): { stage: string; hall: string } {
  const { stage = '', hall = '' } = values;
  const isStaffsChoice = kept.some(({ field, inFile }) => field === 'stage' && inFile);
  if (isStaffsChoice) return { stage, hall: '' };
  // A session that is given only a hall is on a stage named after it.
  if (row.values.hall && !row.values.stage && (!stage || stage === stored?.values.hall))
    return { stage: hall, hall };
  return { stage, hall: stage === stored?.values.stage ? hall : (row.values.hall ?? '') };
}

function settle(entry: Entry, stage: string, hall: string): void {
  Object.assign(entry.values, { stage, hall });
  // An empty cell beside a place that follows from the other cell is no edit.
  entry.kept = entry.kept.filter(({ field, inApp, inFile }) => {
    const isImplied = !inFile && (field === 'hall' || (field === 'stage' && stage === hall));
    return entry.values[field] === inApp && !isImplied;
  });
}

/**
 * Finds or makes each session's stage. Two halls can each have a "Room 1", so a stage changes hall only when it
 * had none from a file, or when every session on it moves to the same one. Gives the stages to save.
 */
export function placeOnStages(entries: Entry[], before: Staging, halls: NamedThings, newId: () => string) {
  const withKey = remembered<string, ImportedStage[]>(() => []);
  const named = remembered((name: string) => withKey(nameKey(name)));
  for (const stage of before.stages) named(stage.name).push({ ...stage });
  const places = new Map(entries.map((entry) => [entry.id, placeOf(entry)]));
  const stageIds = new Map(before.sessions.map(({ id, stageId }) => [id, stageId]));
  const toSave = new Set<ImportedStage>();

  function add(name: string, { row }: Entry): ImportedStage {
    const [namesake] = named(name);
    if (namesake) row.note('stage', note('secondStage', { hall: halls.nameOf(namesake.hallId) }));
    const stage = { id: newId(), name, hallId: null, importedHallId: null };
    named(name).push(stage);
    toSave.add(stage);
    return stage;
  }

  const movesWhole = (stage: ImportedStage, hall: string) =>
    before.sessions
      .filter(({ stageId, lastImport }) => stageId === stage.id && !lastImport?.removed)
      .every(({ id }) => places.get(id)?.stage === stage.name && places.get(id)?.hall === hall);

  function stageFor(entry: Entry, name: string, hall: string): ImportedStage {
    const candidates = named(name);
    const current = candidates.find(({ id }) => id === stageIds.get(entry.id));
    const hallId = halls.idOf(hall);
    if (!hallId) return current ?? candidates[0] ?? add(name, entry);

    const known = [current, ...candidates].find(
      (stage) => stage?.hallId === hallId || stage?.importedHallId === hallId,
    );
    if (known?.importedHallId) return known;
    const movable =
      current && movesWhole(current, hall) ? current : candidates.find((other) => !other.importedHallId);
    const stage = known ?? movable ?? add(name, entry);
    toSave.add(Object.assign(stage, { hallId, importedHallId: hallId }));
    return stage;
  }

  for (const entry of entries) {
    const place = places.get(entry.id);
    const stage = place?.stage ? stageFor(entry, place.stage, place.hall) : undefined;
    stageIds.set(entry.id, stage?.id ?? null);
    settle(entry, stage?.name ?? '', halls.nameOf(stage?.hallId));
  }
  return { stageIds, stages: [...toSave] };
}
