import { pairs } from '@brassard/domain/venue/geometry';
import { mainEntrance } from '@brassard/domain/venue/places';
import type { BuiltVenue, VenuePlan } from '@brassard/domain/venue/plan';
import { unreachablePlaces } from '@brassard/domain/venue/router';
import type { Drawing } from '@brassard/domain/venue/schemas';
import { findPlaces, type PlacedLevel } from './drawing/findPlaces';
import { readLevel, shapesIn, type DrawnLevel } from './drawing/readLevel';
import { buildGraph } from './graph/buildGraph';
import { REACH_METRES } from './graph/doors';
import { buildModel } from './model/buildModel';
import { reportingProblems, type Report } from './problems';

function readLevels(drawings: Drawing[], report: Report): DrawnLevel[] {
  const levels = drawings
    .map((drawing) => readLevel(drawing, report))
    .sort((one, other) => one.number - other.number);
  for (const [lower, { file, number }] of pairs(levels)) {
    if (lower.number === number) report({ file, code: 'repeatedLevel', other: lower.file });
  }
  return levels;
}

function buildPlan(levels: PlacedLevel[], report: Report): VenuePlan {
  const places = levels.flatMap((level) => level.places);
  const plan: VenuePlan = {
    levels: levels.map((level) => ({
      number: level.number,
      outlines: shapesIn(level, 'Floor').map(({ outline }) => outline),
    })),
    places: places.map(({ style, file, ...place }) => place),
    graph: buildGraph(levels, report),
  };

  if (!mainEntrance(plan)) {
    const ground = levels.find(({ number }) => number >= 0) ?? levels.at(-1);
    report({ file: ground?.file ?? '', code: 'noEntrance' });
    return plan;
  }
  const cutOff = new Set(unreachablePlaces(plan, { stepFree: false }).map(({ id }) => id));
  for (const { id, file, name } of places) {
    if (cutOff.has(id)) report({ file, code: 'unreachable', shape: name, limit: REACH_METRES });
  }
  return plan;
}

/** Makes the plan, its walking graph and a model of each level, or throws a `DrawingError`. */
export async function buildVenue(drawings: Drawing[]): Promise<BuiltVenue> {
  const drawn = reportingProblems((report) => readLevels(drawings, report));
  const levels = reportingProblems((report) => findPlaces(drawn, report));
  const plan = reportingProblems((report) => buildPlan(levels, report));
  return { plan, models: await Promise.all(levels.map((level) => buildModel(level, plan))) };
}
