import type { Stage } from '../congress/schemas';
import { toIso, toMillis } from '../time/clock';
import { overlapMinutes, overlaps, type Span } from '../time/spans';
import type { Session } from './schemas';
import { placeInLanes } from './timeline';

/** Heads the sessions that start together, and ends when the last of them does. */
export interface StartHeading {
  start: string;
  end: string;
  /** Its place among the rows. */
  index: number;
}

/** The sessions, which come by start time, with a heading before each new time. */
export function underHeadings(sessions: readonly Session[]) {
  const rows: (StartHeading | Session)[] = [];
  const headings: StartHeading[] = [];
  let heading: StartHeading | undefined;
  for (const session of sessions) {
    if (heading?.start !== session.start) {
      heading = { start: session.start, end: session.end, index: rows.length };
      headings.push(heading);
      rows.push(heading);
    }
    if (session.end > heading.end) heading.end = session.end;
    rows.push(session);
  }
  return { rows, headings };
}

/** The latest sessions to have started, while they last, and after them the next. */
export function headingAt(headings: readonly StartHeading[], now: number): StartHeading | undefined {
  const instant = toIso(now);
  const begun = headings.filter(({ start }) => start <= instant);
  const latest = begun.at(-1);
  return latest && latest.end > instant ? latest : (headings[begun.length] ?? latest);
}

/** Where a window that holds `shown` columns has most to show of the span: the first such place. */
export function openingColumn(
  columns: readonly { blocks: readonly { item: Span }[] }[],
  shown: number,
  span: Span,
): number {
  const minutes = columns.map(({ blocks }) =>
    blocks.reduce((sum, { item }) => sum + (overlaps(item, span) ? overlapMinutes(item, span) : 0), 0),
  );
  const totals = minutes.map((_, first) => minutes.slice(first, first + shown).reduce((a, b) => a + b));
  return totals.indexOf(Math.max(...totals));
}

/** A column for each stage in use, the busiest first, and a last one for sessions that have no stage. */
export function inStageColumns(sessions: readonly Session[], stages: readonly Stage[]) {
  const byStage = new Map<string | null, { session: Session; start: number; end: number }[]>();
  for (const session of sessions) {
    const blocks = byStage.get(session.stageId) ?? [];
    blocks.push({ session, start: toMillis(session.start), end: toMillis(session.end) });
    byStage.set(session.stageId, blocks);
  }
  const countOf = ({ id }: Stage) => byStage.get(id)?.length ?? 0;
  const busiestFirst = [...stages].sort((a, b) => countOf(b) - countOf(a));
  return [...busiestFirst, undefined].flatMap((stage) => {
    const blocks = byStage.get(stage?.id ?? null);
    return blocks ? { stage, blocks: placeInLanes(blocks) } : [];
  });
}
