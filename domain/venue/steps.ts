import { between, cross, distance, dot } from './geometry';
import { innermostAt } from './places';
import type { Place, Point, RouteStep, Turn } from './plan';
import type { Stretch } from './walkNetwork';

/** A bend of less than 35° is not worth a step. */
const STRAIGHT_ON = Math.cos((35 * Math.PI) / 180);
/** Stepping out of a door, or up to a booth, is not worth one either. */
const DOORSTEP_METRES = 4.5;
const SIDESTEP_METRES = 2;
const LONG_RUN_METRES = 15;
const LANDMARK_REACH_METRES = 10;

/** Stretches that follow each other without a turn, or that lie in one staircase or lift. */
interface Run {
  first: Stretch;
  last: Stretch;
  metres: number;
  byLift: boolean;
}

const changesLevel = ({ first, last }: Run) => first.from.level !== last.to.level;

function turnBetween({ heading: before }: Stretch, { heading: after }: Stretch): Exclude<Turn, 'start'> {
  if (dot(before, after) > STRAIGHT_ON) return 'straight';
  return cross(before, after) > 0 ? 'right' : 'left';
}

function continues({ last }: Run, next: Stretch): boolean {
  if (last.via || next.via) return Boolean(last.via && next.via);
  return turnBetween(last, next) === 'straight';
}

function runsOf(stretches: Stretch[]): Run[] {
  const runs: Run[] = [];
  for (const stretch of stretches) {
    const run = runs[runs.length - 1];
    if (run && continues(run, stretch)) {
      run.last = stretch;
      run.metres += stretch.metres;
      run.byLift ||= stretch.kind === 'lift';
    } else {
      runs.push({ first: stretch, last: stretch, metres: stretch.metres, byLift: stretch.kind === 'lift' });
    }
  }
  return runs;
}

const middleOf = ({ from, to }: Stretch): Point => between(from.point, to.point);

/** The hall that a run leads into, or else something that it passes. */
function landmarksOf({ first, last, metres }: Run, places: Place[], ends: Place[]) {
  const { level } = first.from;
  const halls = places.filter((place) => place.kind === 'hall' && place.level === level);
  const hall = innermostAt(halls, middleOf(last));
  if (hall && hall !== innermostAt(halls, middleOf(first))) return { into: hall, past: null };
  if (metres < LONG_RUN_METRES) return { into: null, past: null };

  const middle = between(first.from.point, last.to.point);
  const hallId = hall?.id ?? null;
  let past = null;
  let reach = LANDMARK_REACH_METRES;
  for (const place of places.filter((each) => each.level === level && each.parentId === hallId)) {
    const away = distance(place.centre, middle);
    if (away < reach && !ends.includes(place)) [past, reach] = [place, away];
  }
  return { into: null, past };
}

/** A walk from one place to another, as the few steps that a person would say. */
export function describeWalk(stretches: Stretch[], from: Place, to: Place, places: Place[]): RouteStep[] {
  const runs = runsOf(stretches);
  const steps: RouteStep[] = [];
  let walked: Stretch | undefined;
  let lastTurn: Turn = 'start';

  for (const [index, run] of runs.entries()) {
    const { first, last, metres } = run;
    const { level, point } = first.from;
    const turn = walked ? turnBetween(walked, first) : 'start';
    const atDoor = [runs[index - 1], runs[index + 1]].some((beside) => !beside || changesLevel(beside));
    lastTurn = 'straight';
    if (changesLevel(run)) {
      const kind = run.byLift ? 'lift' : 'stairs';
      steps.push({ kind, level, points: [point], name: first.via ?? '', toLevel: last.to.level });
      walked = undefined;
    } else if (metres >= (atDoor ? DOORSTEP_METRES : SIDESTEP_METRES)) {
      steps.push({
        kind: 'walk',
        level,
        points: [point, last.to.point],
        turn,
        metres: Math.round(metres),
        ...landmarksOf(run, places, [from, to]),
      });
      walked = last;
    } else {
      lastTurn = turn;
    }
  }

  const side = lastTurn === 'left' || lastTurn === 'right' ? lastTurn : 'ahead';
  const end = stretches[stretches.length - 1]?.to.point ?? to.centre;
  return [...steps, { kind: 'arrive', level: to.level, points: [end], place: to, side }];
}
