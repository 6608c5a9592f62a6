/** Up to this many stops, every order can be weighed within a frame or two. */
const EXACT_UP_TO = 10;
/** Rounding must not make two equal orders swap for ever. */
const WORTHWHILE = 1e-6;

/** It must be the same in both directions. */
type Effort<Stop> = (from: Stop, to: Stop) => number;

interface WayOn<Stop> {
  total: number;
  order: Stop[];
}

/** Held and Karp's method: the best way on depends only on where one is and which stops are done. */
function bestOrder<Stop>(start: Stop, stops: Stop[], effort: Effort<Stop>): Stop[] {
  const known = new Map<number, WayOn<Stop>>();

  function onwards(here: Stop, hereIndex: number, done: number): WayOn<Stop> {
    const key = done * stops.length + hereIndex;
    let best = known.get(key);
    if (best) return best;
    for (const [index, stop] of stops.entries()) {
      if (done & (1 << index)) continue;
      const rest = onwards(stop, index, done | (1 << index));
      const total = effort(here, stop) + rest.total;
      if (!best || total < best.total) best = { total, order: [stop, ...rest.order] };
    }
    best ??= { total: 0, order: [] };
    known.set(key, best);
    return best;
  }

  return onwards(start, 0, 0).order;
}

/** Always the nearest stop next, and then any part turned round for as long as that helps. */
function goodOrder<Stop>(start: Stop, stops: Stop[], effort: Effort<Stop>): Stop[] {
  const order = [start];
  const waiting = new Set(stops);
  for (let here = start; waiting.size > 0;) {
    const from = here;
    here = [...waiting].reduce((best, stop) => (effort(from, stop) < effort(from, best) ? stop : best));
    waiting.delete(here);
    order.push(here);
  }

  // Nothing follows the last stop, so leaving it is free.
  function hop(from: number, to: number): number {
    const [one, other] = [order[from], order[to]];
    return one === undefined || other === undefined ? 0 : effort(one, other);
  }

  for (let improved = true; improved;) {
    improved = false;
    for (let first = 1; first < order.length; first++) {
      for (let last = first + 1; last < order.length; last++) {
        const saving =
          hop(first - 1, first) + hop(last, last + 1) - hop(first - 1, last) - hop(first, last + 1);
        if (!(saving > WORTHWHILE)) continue;
        order.splice(first, last - first + 1, ...order.slice(first, last + 1).reverse());
        improved = true;
      }
    }
  }
  return order.slice(1);
}

/** A short way from the start through every stop, which ends at the last of them. */
export const orderStops = <Stop>(start: Stop, stops: Stop[], effort: Effort<Stop>): Stop[] =>
  (stops.length <= EXACT_UP_TO ? bestOrder : goodOrder)(start, stops, effort);
