import { HOUR, MINUTE } from '../time/durations';
import type { VenueTime } from '../time/venueTime';

/** A stretch in which nothing starts or ends is drawn smaller once it has lasted this long. */
const DULL_AFTER_MINUTES = 60;
const DULL_SCALE = 0.375;

interface Block {
  start: number;
  end: number;
}

export interface Placed<Item> {
  item: Item;
  lane: number;
  /** How many lanes its group of overlapping items needs. */
  lanes: number;
}

/** Puts overlapping items side by side. They come by start time. */
export function placeInLanes<Item extends Block>(items: readonly Item[]): Placed<Item>[] {
  const groups: { laneEnds: number[]; members: { item: Item; lane: number }[] }[] = [];
  for (const item of items) {
    let group = groups.at(-1);
    if (!group?.laneEnds.some((end) => end > item.start))
      groups.push((group = { laneEnds: [], members: [] }));
    const free = group.laneEnds.findIndex((end) => end <= item.start);
    const lane = free === -1 ? group.laneEnds.length : free;
    group.laneEnds[lane] = item.end;
    group.members.push({ item, lane });
  }
  return groups.flatMap(({ laneEnds, members }) =>
    members.map((member) => ({ ...member, lanes: laneEnds.length })),
  );
}

export interface TimeScale extends Block {
  height: number;
  /** How far down an instant lies. One outside the scale is at its nearer edge. */
  offsetOf(instant: number): number;
}

/** Time runs down at an even pace, but slows wherever a short block needs more room for its text. */
export function timeScale(
  blocks: readonly (Block & { minHeight: number })[],
  pointsPerMinute: number,
): TimeScale {
  const instants = [...new Set(blocks.flatMap(({ start, end }) => [start, end]))].sort((a, b) => a - b);
  const lastToEndFirst = [...blocks].sort((a, b) => b.end - a.end);
  const [start = 0] = instants;
  const offsets = new Map<number, number>();
  const known = (instant: number) => offsets.get(instant) ?? 0;

  let [end, height] = [start, 0];
  for (const instant of instants) {
    const minutes = (instant - end) / MINUTE;
    const dullMinutes = Math.max(0, minutes - DULL_AFTER_MINUTES);
    height += (minutes - dullMinutes * (1 - DULL_SCALE)) * pointsPerMinute;
    end = instant;
    for (let block = lastToEndFirst.at(-1); block?.end === instant; block = lastToEndFirst.at(-1)) {
      height = Math.max(height, known(block.start) + block.minHeight);
      lastToEndFirst.pop();
    }
    offsets.set(instant, height);
  }

  function offsetOf(instant: number): number {
    if (offsets.has(instant) || instant < start) return known(instant);
    const next = instants.findIndex((other) => other > instant);
    const [before, after] = [instants[next - 1], instants[next]];
    if (before === undefined || after === undefined) return height;
    return known(before) + ((known(after) - known(before)) * (instant - before)) / (after - before);
  }

  return { start, end, height, offsetOf };
}

/** The instants within a block at which the venue's clocks show a whole hour, or a whole smaller step. */
export function ticksWithin({ start, end }: Block, time: VenueTime, step = HOUR): number[] {
  const offset = time.offsetAt(start) * MINUTE;
  const ticks = [];
  for (let tick = Math.ceil((start + offset) / step) * step - offset; tick <= end; tick += step)
    ticks.push(tick);
  return ticks;
}
