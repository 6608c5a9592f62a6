/** Up to this many stops, every order can be weighed within a frame or two. */
const EXACT_UP_TO = 10;
/** Rounding must not make two equal orders swap for ever. */
const WORTHWHILE = 1e-6;

/** It must be the same in both directions. */
type Effort<Stop> = (from: Stop, to: Stop) => number;

/** Held and Karp's method: the best way on depends only on where one is and which stops are left. */
function bestOrder<Stop>(start: Stop, stops: Stop[], effort: Effort<Stop>): Stop[] {
  const count = stops.length;
  const efforts = [...stops, start].map((from) => stops.map((to) => effort(from, to)));
  // A state is the index of where one is, above one bit for each stop that is left.
  const leastTotals = new Float64Array((count + 1) << count).fill(-1);
  const nextStops = new Uint8Array(leastTotals.length);

  function leastOnwards(here: number, left: number): number {
    const state = (here << count) | left;
    let least = left === 0 ? 0 : (leastTotals[state] ?? -1);
    if (least >= 0) return least;
    for (let next = 0; next < count; next++) {
      if (!(left & (1 << next))) continue;
      const total = (efforts[here]?.[next] ?? Infinity) + leastOnwards(next, left ^ (1 << next));
      if (least >= 0 && total >= least) continue;
      least = total;
      nextStops[state] = next;
    }
    return (leastTotals[state] = least);
  }

  let [here, left] = [count, (1 << count) - 1];
  leastOnwards(here, left);
  return stops.flatMap(() => {
    here = nextStops[(here << count) | left] ?? 0;
    left ^= 1 << here;
    return stops.slice(here, here + 1);
  });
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
