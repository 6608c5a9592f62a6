import { pairs } from './geometry';
import { hallsAround, mainEntrance, placesById } from './places';
import type { Place, Route, RouteLeg, Service, Tour, VenuePlan } from './plan';
import { describeWalk } from './steps';
import { orderStops } from './tourOrder';
import { createTrailFinder, stretchesOf, type Stretch, type Trail } from './walkNetwork';

/** Each answer is null when there is no way, which can happen step-free. */
export interface Router {
  route(from: Place, to: Place): Route | null;
  /** A route's minutes without its line and steps, remembered, for lists. */
  walkMinutes(from: Place, to: Place): number | null;
  nearest(from: Place, service: Service): Route | null;
  /** Visits each stop that can be reached once, in a good order. */
  tour(from: Place, stops: Place[]): Tour | null;
}

interface Walk {
  from: Place;
  to: Place;
  stretches: Stretch[];
}

const total = (stretches: Stretch[], unit: 'metres' | 'seconds') =>
  stretches.reduce((sum, stretch) => sum + stretch[unit], 0);

const minutesOf = (stretches: Stretch[]) => Math.ceil(total(stretches, 'seconds') / 60);

function legsOf({ stretches }: Walk): RouteLeg[] {
  const legs: RouteLeg[] = stretches
    .slice(0, 1)
    .map(({ from }) => ({ level: from.level, points: [from.point] }));
  for (const { to } of stretches) {
    const leg = legs[legs.length - 1];
    if (leg?.level === to.level) leg.points.push(to.point);
    else legs.push({ level: to.level, points: [to.point] });
  }
  return legs.filter(({ points }) => points.length > 1);
}

export function createRouter(plan: VenuePlan, { stepFree }: { stepFree: boolean }): Router {
  const findTrails = createTrailFinder(plan.graph, stepFree);
  const byId = placesById(plan);
  const knownMinutes = new Map<string, number | null>();

  function walkAlong(from: Place, to: Place, trail?: Trail): Walk {
    const alreadyThere = hallsAround(from, byId).includes(to);
    return { from, to, stretches: trail && !alreadyThere ? stretchesOf(trail) : [] };
  }

  function walkToNearest(from: Place, targets: Place[]): Walk | null {
    const [nearest] = findTrails(from, targets, 1);
    return nearest ? walkAlong(from, ...nearest) : null;
  }

  function asRoute(from: Place, to: Place, walks: Walk[]): Route {
    const stretches = walks.flatMap((walk) => walk.stretches);
    return {
      from,
      to,
      metres: Math.round(total(stretches, 'metres')),
      minutes: minutesOf(stretches),
      legs: walks.flatMap(legsOf),
      steps: walks.flatMap((walk) => describeWalk(walk.stretches, walk.from, walk.to, plan.places)),
    };
  }

  function routeToNearest(from: Place, targets: Place[]): Route | null {
    const walk = walkToNearest(from, targets);
    return walk && asRoute(from, walk.to, [walk]);
  }

  return {
    route: (from, to) => routeToNearest(from, [to]),

    nearest(from, service) {
      const offering = plan.places.filter((place) => place.service === service);
      return routeToNearest(from, offering);
    },

    walkMinutes(from, to) {
      const key = `${from.id} ${to.id}`;
      if (!knownMinutes.has(key)) {
        const walk = walkToNearest(from, [to]);
        knownMinutes.set(key, walk && minutesOf(walk.stretches));
      }
      return knownMinutes.get(key) ?? null;
    },

    tour(from, wanted) {
      const fromStart = findTrails(from, [...new Set(wanted)]);
      const reachable = [...fromStart.keys()];
      const trails = new Map(reachable.map((stop) => [stop, findTrails(stop, reachable)])).set(
        from,
        fromStart,
      );
      const stops = orderStops(
        from,
        reachable,
        (one, other) => trails.get(one)?.get(other)?.effort ?? Infinity,
      );
      const last = stops[stops.length - 1];
      const walks = pairs([from, ...stops]).map(([one, other]) =>
        walkAlong(one, other, trails.get(one)?.get(other)),
      );
      return last ? { ...asRoute(from, last, walks), stops } : null;
    },
  };
}

/** The places that no route from the main entrance leads to. */
export function unreachablePlaces(plan: VenuePlan, { stepFree }: { stepFree: boolean }): Place[] {
  const entrance = mainEntrance(plan);
  const reached = entrance && createTrailFinder(plan.graph, stepFree)(entrance, plan.places);
  return plan.places.filter((place) => !reached?.has(place));
}
