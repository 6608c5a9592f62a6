const SWIPE_DISTANCE = 60;
/** A flick counts as if the finger had gone on for this long. */
const COAST_SECONDS = 0.1;

export function swipeOf(distance: number, pointsPerSecond: number): 'up' | 'down' | undefined {
  const reach = distance + pointsPerSecond * COAST_SECONDS;
  if (Math.abs(reach) < SWIPE_DISTANCE) return undefined;
  return reach > 0 ? 'down' : 'up';
}
