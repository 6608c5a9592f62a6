import { toMillis } from '../time/clock';
import { overlaps } from '../time/spans';
import type { Attendance } from './schemas';

type Assessment = Pick<Attendance, 'status' | 'cmeHoursAwarded' | 'overlapsWith' | 'onCertificate'>;

/** What is kept of an attendance. The rest follows from the workshop and the person's other attendances. */
export interface KeptAttendance extends Omit<Attendance, keyof Assessment | 'reason'> {
  receivedAt: string;
  /** Overlapping attendances that staff let count beside this one. */
  allowedWith: string[];
}

export type Assessed<Kept> = Kept & Assessment;

const isConfirmed = ({ rejection }: KeptAttendance) => rejection === null;

/** No further scan can change it. A person has at most one such attendance at a workshop. */
export const isFinal = ({ rejection }: Pick<Attendance, 'rejection'>): boolean =>
  rejection === null || rejection === 'byStaff';

/** Instants are read once, and not for each comparison. */
const withTimes = <Kept extends KeptAttendance>(kept: Kept) => ({
  kept,
  start: toMillis(kept.start),
  end: toMillis(kept.end),
  scannedAt: toMillis(kept.scannedAt),
});
type Timed = ReturnType<typeof withTimes>;

const byScanTime = (a: Timed, b: Timed) =>
  a.scannedAt - b.scannedAt ||
  toMillis(a.kept.receivedAt) - toMillis(b.kept.receivedAt) ||
  (a.kept.id < b.kept.id ? -1 : 1);

const allows = (a: Timed, b: Timed) => a.kept.allowedWith.includes(b.kept.id);
const contest = (a: Timed, b: Timed) => a !== b && overlaps(a, b) && !allows(a, b) && !allows(b, a);

/** One person's attendances, oldest scan first, each with its hours and overlaps. */
export function assess<Kept extends KeptAttendance>(attendances: Kept[]): Assessed<Kept>[] {
  const all = attendances.map(withTimes).sort(byScanTime);
  const confirmed = all.filter(({ kept }) => isConfirmed(kept));
  return all.map((one) => {
    const counts = isConfirmed(one.kept);
    const rivals = counts ? confirmed.filter((other) => contest(one, other)) : [];
    // A spread is ten times as fast at the end as at the start, which shows when a whole congress is exported.
    return {
      status: counts ? 'confirmed' : 'rejected',
      cmeHoursAwarded: counts ? one.kept.cmeHours : 0,
      overlapsWith: rivals.map(({ kept: { id, title } }) => ({ id, title })),
      onCertificate: counts && rivals.every((rival) => byScanTime(rival, one) < 0),
      ...one.kept,
    };
  });
}

/** Of one person's tries at each workshop, oldest first, the one that stands: the final one, else the last. */
export function standing<Try extends Pick<Attendance, 'sessionId' | 'rejection'>>(tries: Try[]): Try[] {
  const bySession = new Map<string, Try>();
  for (const attempt of tries) {
    const earlier = bySession.get(attempt.sessionId);
    if (!earlier || !isFinal(earlier)) bySession.set(attempt.sessionId, attempt);
  }
  return [...bySession.values()];
}
