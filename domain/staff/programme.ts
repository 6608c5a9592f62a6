import type * as z from 'zod';
import { sessionSchema, type Session } from '../agenda/schemas';
import { stageSchema, trackSchema, type CongressSummary } from '../congress/schemas';
import { requiredText } from '../fields';
import { toMillis } from '../time/clock';
import type { Span } from '../time/spans';
import { venueTime } from '../time/venueTime';
import { pickedId } from './entries';

export const sessionFieldsSchema = sessionSchema.omit({ id: true, checkInWindowMin: true, series: true });
export type SessionFields = z.infer<typeof sessionFieldsSchema>;

export const endsAfterStart = ({ start, end }: Span): boolean => toMillis(start) < toMillis(end);

export const trackEditSchema = trackSchema.pick({ colour: true });
export const stageEditSchema = stageSchema.pick({ hallId: true });
export const newStageSchema = stageSchema
  .pick({ id: true, hallId: true })
  .extend({ name: requiredText(200) });
export type NewStage = z.infer<typeof newStageSchema>;
export const stageFormSchema = newStageSchema.pick({ name: true }).extend({ hallId: pickedId });

export const PROGRAMME_FAULTS = ['doubleBooked', 'withoutHours', 'outsideCongress'] as const;
type ProgrammeFault = (typeof PROGRAMME_FAULTS)[number];

export type Scheduled = Pick<Session, 'start' | 'end' | 'stageId' | 'isWorkshop' | 'cmeHours' | 'cancelled'>;

/** One pass, because listing pairs would explode on a file that puts every session in one slot. */
function findDoubleBooked<Item extends Scheduled>(byStart: Item[]): Item[] {
  const lastToEnd = new Map<string, Item>();
  const found = new Set<Item>();
  for (const session of byStart) {
    if (!session.stageId) continue;
    const occupant = lastToEnd.get(session.stageId);
    if (occupant && toMillis(session.start) < toMillis(occupant.end)) found.add(occupant).add(session);
    if (!occupant || toMillis(occupant.end) < toMillis(session.end)) lastToEnd.set(session.stageId, session);
  }
  return [...found];
}

/** The sessions that staff should look at again. A cancelled one is never among them. */
export function findProgrammeFaults<Item extends Scheduled>(
  sessions: readonly Item[],
  { timeZone, firstDay, lastDay }: Pick<CongressSummary, 'timeZone' | 'firstDay' | 'lastDay'>,
): Record<ProgrammeFault, Item[]> {
  const { calendarDay, programmeDay } = venueTime(timeZone);
  const running = sessions
    .filter(({ cancelled }) => !cancelled)
    .sort((a, b) => toMillis(a.start) - toMillis(b.start));
  return {
    doubleBooked: findDoubleBooked(running),
    withoutHours: running.filter(({ isWorkshop, cmeHours }) => isWorkshop && cmeHours === 0),
    outsideCongress: running.filter(
      ({ start }) => firstDay && lastDay && (calendarDay(start) < firstDay || programmeDay(start) > lastDay),
    ),
  };
}
