import {
  between,
  contains,
  direction,
  distance,
  sidesOf,
  type Segment,
} from '@brassard/domain/venue/geometry';
import type { Place, Point } from '@brassard/domain/venue/plan';
import { crossing, least, moved, nearestOn, type Nearby } from '../lines';
import type { Lane, Side } from './walkways';

/** How far from a walkway a place may be, and still be reached from it. */
export const REACH_METRES = 8;
/** A walk ends just short of the place, so that it does not touch it. */
const STANDING_METRES = 0.2;

/** The way from a point on a walkway to a place's door. They are one point where the walkway leads in. */
interface Approach {
  lane: Lane;
  turning: Point;
  door: Point;
}

function entries({ outline }: Place, lanesNear: Nearby<Lane>): Approach[] {
  return sidesOf(outline).flatMap((side) =>
    lanesNear(side).flatMap((lane) => {
      const door = crossing(lane.segment, side);
      return door ? { lane, turning: door, door } : [];
    }),
  );
}

/** For a hall that holds all of its level's walkways, so that none crosses its edge. */
function fromWithin({ outline, centre }: Place, lanesNear: Nearby<Lane>): Approach | undefined {
  const inside = lanesNear(outline).flatMap((lane) => {
    const door = nearestOn(lane.segment, centre);
    return contains(outline, door) ? { lane, turning: door, door } : [];
  });
  return least(inside, ({ door }) => distance(door, centre));
}

function fromNearby(
  { outline }: Place,
  lanesNear: Nearby<Lane>,
  barriersNear: Nearby<Side>,
): Approach | undefined {
  const isClear = (way: Segment) => !barriersNear(way).some(({ segment }) => crossing(way, segment));
  return sidesOf(outline)
    .map((side) => between(...side))
    .flatMap((middle) =>
      lanesNear([middle], REACH_METRES).map((lane) => {
        const turning = nearestOn(lane.segment, middle);
        const metres = distance(middle, turning);
        const door = moved(middle, direction(middle, turning), Math.min(metres, STANDING_METRES));
        return { lane, turning, door, metres };
      }),
    )
    .sort((one, other) => one.metres - other.metres)
    .find(({ turning, door, metres }) => metres <= REACH_METRES && isClear([turning, door]));
}

/** Wherever a walkway enters the place, or else the shortest clear way to the middle of one of its sides. */
export function approachesTo(place: Place, lanesNear: Nearby<Lane>, barriersNear: Nearby<Side>): Approach[] {
  const drawn = entries(place, lanesNear);
  if (drawn.length > 0) return drawn;
  const found = fromWithin(place, lanesNear) ?? fromNearby(place, lanesNear, barriersNear);
  return found ? [found] : [];
}
