import { MINUTE } from '../time/durations';
import type { AgendaEntry } from './myAgenda';

const REMINDER_LEAD = 10 * MINUTE;
/** iOS keeps no more pending notifications than this. The later ones get their turn at a later start. */
const MAX_SCHEDULED_REMINDERS = 64;

export const reminderTime = ({ start }: AgendaEntry): number => start - REMINDER_LEAD;

/** The entries whose reminders should be pending now. Entries come by start time. */
export const entriesToRemind = (entries: readonly AgendaEntry[], now: number): AgendaEntry[] =>
  entries.filter((entry) => !entry.cancelled && reminderTime(entry) > now).slice(0, MAX_SCHEDULED_REMINDERS);

/** The entries whose reminders have come and are still of use. */
export const entriesDue = (entries: readonly AgendaEntry[], now: number): AgendaEntry[] =>
  entries.filter((entry) => !entry.cancelled && reminderTime(entry) <= now && now < entry.end);
