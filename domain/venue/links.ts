import type { Hall, Stage } from '../congress/schemas';
import type { Booth } from '../exhibitors/schemas';
import type { Meeting } from '../network/schemas';
import { remembered } from '../remembered';
import { indexByName, nameKey } from './names';
import type { Place, VenuePlan } from './plan';
import { hallsAround, placesById } from './places';
import type { BoothLink } from './schemas';

interface Linkable {
  halls: Hall[];
  stages: Stage[];
  boothLinks: BoothLink[];
}

export type MeetingPlace = Pick<Meeting, 'hallId' | 'place'>;

/** Where the congress's halls, stages and booths are drawn. Null means that one is not on the floor plan. */
export interface PlaceLinks {
  place(placeId: string | null): Place | null;
  /** Unlike `stage`, this never falls back on the hall that a stage is in. */
  ownShape(hallOrStage: Hall | Stage): Place | null;
  hall(hallId: string | null): Place | null;
  stage(stageId: string | null): Place | null;
  booth(booth: Booth): Place | null;
  /** The booth that its text names, or else its hall, or else the shape of that name. */
  meeting(meeting: MeetingPlace): Place | null;
}

/** As a meeting's form words a booth in either language: "Booth C12, Hall 2". */
const AT_A_BOOTH = /^(?:booth|stand) (.+)$/i;

export const boothKey = ({ hallId, code }: Booth): string => `${hallId}/${nameKey(code)}`;

/** A saved link stands while its shape is on the plan. Without one, the name decides. */
export function linkPlaces(plan: VenuePlan, { halls, stages, boothLinks }: Linkable): PlaceLinks {
  const byId = placesById(plan);
  const place = (placeId?: string | null) => byId.get(placeId ?? '') ?? null;
  const ofKind = (kind: Place['kind']) => plan.places.filter((candidate) => candidate.kind === kind);

  const hallNamed = indexByName(ofKind('hall'));
  const serviceNamed = indexByName(ofKind('service'));
  const ownShape = ({ name, floorPlanNodeId }: Hall | Stage) =>
    place(floorPlanNodeId) ?? hallNamed(name) ?? serviceNamed(name);

  const hallPlaces = new Map(halls.map((hall) => [hall.id, ownShape(hall)]));
  const hall = (hallId: string | null) => hallPlaces.get(hallId ?? '') ?? null;
  const stagePlaces = new Map(stages.map((stage) => [stage.id, ownShape(stage) ?? hall(stage.hallId)]));

  const booths = ofKind('booth');
  const linkedBooths = new Map(boothLinks.map((link) => [boothKey(link), link.placeId]));

  // A code is unique only within its hall, so it is never looked for in another one.
  const boothsIn = remembered((hallId: string | null) => {
    const drawn = hall(hallId);
    const standsInIt = (booth: Place) => drawn !== null && hallsAround(booth, byId).includes(drawn);
    const boothNamed = indexByName(hallId ? booths.filter(standsInIt) : booths);
    return remembered(
      (code: string) => place(linkedBooths.get(boothKey({ hallId, code }))) ?? boothNamed(code),
    );
  });

  const hallRecordNamed = indexByName(halls);
  // A large plan takes a while to index, and most days have no meeting in free text.
  let placeNamed: ReturnType<typeof indexByName<Place>> | undefined;

  function meeting({ hallId: chosen, place: text }: MeetingPlace): Place | null {
    const parts = AT_A_BOOTH.exec(text)?.[1]?.split(',');
    if (!parts) return chosen ? hall(chosen) : (placeNamed ??= indexByName(plan.places))(text);
    // Both a code and a hall's name may hold commas.
    const hallFrom = (index: number) => hallRecordNamed(parts.slice(index).join());
    const split = parts.findIndex((_, index) => index > 0 && hallFrom(index));
    const hallId = chosen ?? (split > 0 ? hallFrom(split)?.id : null) ?? null;
    return boothsIn(hallId)(parts.slice(0, split > 0 ? split : undefined).join()) ?? hall(hallId);
  }

  return {
    place,
    ownShape,
    hall,
    stage: (stageId) => stagePlaces.get(stageId ?? '') ?? null,
    booth: ({ hallId, code }) => boothsIn(hallId)(code),
    meeting,
  };
}
