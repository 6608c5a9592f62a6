import { between, contains, distance, pairs } from '@brassard/domain/venue/geometry';
import { nameKey } from '@brassard/domain/venue/names';
import type { Point, WalkEdge, WalkGraph, WalkNode } from '@brassard/domain/venue/plan';
import { joinsLevels, type DrawnPlace, type PlacedLevel } from '../drawing/findPlaces';
import { PLACE_STYLES } from '../drawing/layers';
import { shapesIn } from '../drawing/readLevel';
import { crossing, indexSegments, toCentimetres } from '../lines';
import type { Report } from '../problems';
import { approachesTo } from './doors';
import { layLanes, sidesOfShapes } from './walkways';

/** How far apart the marks of one staircase or lift may lie on two levels. */
const DRIFT_METRES = 20;

type GraphInProgress = ReturnType<typeof startGraph>;

function startGraph() {
  const graph: WalkGraph = { nodes: [], edges: [], doors: {} };
  const numbers = new Map<string, number>();
  const joined = new Set<string>();

  function nodeAt(level: number, exact: Point): number {
    const node: WalkNode = { level, point: toCentimetres(exact) };
    const key = `${level} ${node.point}`;
    const number = numbers.get(key) ?? graph.nodes.push(node) - 1;
    numbers.set(key, number);
    return number;
  }

  function join(edge: WalkEdge): void {
    if (edge.from === edge.to || joined.has(`${edge.from} ${edge.to}`)) return;
    joined.add(`${edge.from} ${edge.to}`).add(`${edge.to} ${edge.from}`);
    graph.edges.push(edge);
  }

  return { graph, nodeAt, join };
}

function addLevel({ graph, nodeAt, join }: GraphInProgress, level: PlacedLevel, report: Report): void {
  const lanes = layLanes(level);
  const lanesNear = indexSegments(lanes);
  const courtyards = shapesIn(level, 'Floor').flatMap((floor) =>
    floor.holes.map((outline) => ({ ...floor, outline })),
  );
  const solid = shapesIn(level, 'Booths', 'Walls', 'Glass', 'Railings', 'Partitions', 'Columns', 'Voids');
  const obstacles = sidesOfShapes([...solid, ...courtyards]);
  const roomWalls = sidesOfShapes(level.shapes.filter(({ layer }) => PLACE_STYLES[layer]?.doorMetres));
  const shafts = sidesOfShapes(shapesIn(level, 'Stairs', 'Lifts'));
  const barriersNear = indexSegments([...obstacles, ...roomWalls, ...shafts]);
  const stairs = level.places.filter(({ service }) => service === 'stairs');

  for (const { shape, segment } of obstacles) {
    for (const lane of lanesNear(segment).filter((near) => crossing(near.segment, segment))) {
      report({ file: level.file, code: 'blockedWalkway', shape: lane.shape.label, other: shape.label });
    }
  }

  function walk(from: Point, to: Point, via?: string): void {
    const kind = stairs.some(({ outline }) => contains(outline, between(from, to))) ? 'stairs' : 'walk';
    join({ from: nodeAt(level.number, from), to: nodeAt(level.number, to), kind, ...(via && { via }) });
  }

  for (const place of level.places) {
    const approaches = approachesTo(place, lanesNear, barriersNear);
    for (const { lane, turning, door } of approaches) {
      lane.turnings.push(turning);
      walk(turning, door);
      if (joinsLevels(place)) walk(door, place.centre, place.name);
    }
    graph.doors[place.id] = [...new Set(approaches.map(({ door }) => nodeAt(level.number, door)))];
  }

  for (const { segment, turnings } of lanes) {
    const [start] = segment;
    const points = [...segment, ...turnings].sort(
      (one, other) => distance(start, one) - distance(start, other),
    );
    for (const [from, to] of pairs(points)) walk(from, to);
  }
}

/** Marks of the same name are one staircase, climbed level by level, or one lift, which goes straight to any. */
function joinLevels({ nodeAt, join }: GraphInProgress, places: DrawnPlace[], report: Report): void {
  const marksBelow = new Map<string, DrawnPlace[]>();
  for (const mark of places.filter(joinsLevels)) {
    const kind = mark.service === 'lift' ? 'lift' : 'stairs';
    const key = `${kind} ${nameKey(mark.name)}`;
    const below = marksBelow.get(key) ?? [];
    for (const lower of kind === 'lift' ? below : below.slice(-1)) {
      if (distance(lower.centre, mark.centre) > DRIFT_METRES) {
        report({
          file: mark.file,
          code: 'misaligned',
          shape: mark.name,
          other: lower.file,
          limit: DRIFT_METRES,
        });
      }
      join({
        from: nodeAt(lower.level, lower.centre),
        to: nodeAt(mark.level, mark.centre),
        kind,
        via: mark.name,
      });
    }
    marksBelow.set(key, [...below, mark]);
  }
}

/** Takes the levels from the lowest up. */
export function buildGraph(levels: PlacedLevel[], report: Report): WalkGraph {
  const inProgress = startGraph();
  for (const level of levels) addLevel(inProgress, level, report);
  const places = levels.flatMap((level) => level.places);
  joinLevels(inProgress, places, report);
  return inProgress.graph;
}
