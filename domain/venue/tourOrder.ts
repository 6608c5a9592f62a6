/** Rounding must not make two equal orders swap for ever. */
const WORTHWHILE = 1e-6;

/**
 * A short way from the start through every stop: always the nearest one next, then any part turned round
 * for as long as that helps. The effort between two stops must be the same in both directions.
 */
export function orderStops<Stop>(
  start: Stop,
  stops: Stop[],
  effort: (from: Stop, to: Stop) => number,
): Stop[] {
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
