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

const byScanTime = (a: KeptAttendance, b: KeptAttendance) =>
  toMillis(a.scannedAt) - toMillis(b.scannedAt) ||
  toMillis(a.receivedAt) - toMillis(b.receivedAt) ||
  (a.id < b.id ? -1 : 1);

const contest = (a: KeptAttendance, b: KeptAttendance) =>
  a !== b && overlaps(a, b) && !a.allowedWith.includes(b.id) && !b.allowedWith.includes(a.id);

/** One person's attendances, oldest scan first, each with its hours and overlaps. */
export function assess<Kept extends KeptAttendance>(kept: Kept[]): Assessed<Kept>[] {
  const confirmed = kept.filter(isConfirmed);
  return [...kept].sort(byScanTime).map((attendance) => {
    const counts = isConfirmed(attendance);
    const rivals = counts ? confirmed.filter((other) => contest(attendance, other)) : [];
    return {
      ...attendance,
      status: counts ? 'confirmed' : 'rejected',
      cmeHoursAwarded: counts ? attendance.cmeHours : 0,
      overlapsWith: rivals.map(({ id, title }) => ({ id, title })),
      onCertificate: counts && rivals.every((rival) => byScanTime(rival, attendance) < 0),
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
