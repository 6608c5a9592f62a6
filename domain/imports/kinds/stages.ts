import { remembered } from '../../remembered';
import type { NamedThings } from '../namedThings';
import { nameKey } from '../text';

export interface ImportedStage {
  id: string;
  name: string;
  hallId: string | null;
  /** The hall that files give it, which differs from `hallId` once staff have set another. */
  importedHallId: string | null;
}

/** Where a session is to be held, by name, and the stage that it is on now. */
export interface Placement {
  stage: string;
  hall: string;
  currentStageId?: string | null;
}

/**
 * Finds or makes the stage of each placement. Two halls can each have a "Room 1", so a stage changes hall only
 * when it had none from a file, or when every session on it moves to the same one.
 */
export function placeOnStages(
  placements: Placement[],
  existing: ImportedStage[],
  sessionsOn: (stageId: string) => number,
  halls: NamedThings,
  newId: () => string,
) {
  const withKey = remembered<string, ImportedStage[]>(() => []);
  const named = remembered((name: string) => withKey(nameKey(name)));
  for (const stage of existing) named(stage.name).push({ ...stage });
  const toSave = new Set<ImportedStage>();

  function add(name: string): ImportedStage {
    const stage = { id: newId(), name, hallId: null, importedHallId: null };
    named(name).push(stage);
    toSave.add(stage);
    return stage;
  }

  const movesWhole = ({ id, name }: ImportedStage, hallId: string) =>
    sessionsOn(id) ===
    placements.filter(
      ({ stage, hall, currentStageId }) =>
        currentStageId === id && named(stage) === named(name) && halls.idOf(hall) === hallId,
    ).length;

  function stageOf({ stage: name, hall, currentStageId }: Placement): ImportedStage {
    const candidates = named(name);
    const current = candidates.find(({ id }) => id === currentStageId);
    const hallId = halls.idOf(hall);
    if (!hallId) return current ?? candidates[0] ?? add(name);

    const known = [current, ...candidates].find(
      (stage) => stage?.hallId === hallId || stage?.importedHallId === hallId,
    );
    if (known?.importedHallId) return known;
    const stage =
      known ??
      (current && movesWhole(current, hallId)
        ? current
        : candidates.find((other) => !other.importedHallId)) ??
      add(name);
    toSave.add(Object.assign(stage, { hallId, importedHallId: hallId }));
    return stage;
  }

  return {
    stages: placements.map((placement) => (placement.stage ? stageOf(placement) : undefined)),
    toSave,
  };
}
