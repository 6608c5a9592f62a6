import type { Session } from '../agenda/schemas';
import { CLOCK_TOLERANCE, doorState, type DoorState } from './checkIn';
import { isFinal } from './record';
import type { Attendance } from './schemas';

/** A scan as the phone holds it until the server has answered. */
export interface HeldScan {
  id: string;
  code: string;
  scannedAt: string;
  /** From the phone's copy of the programme. A typed code may leave it unknown. */
  workshop: Pick<Session, 'id' | 'title' | 'start' | 'checkInWindowMin' | 'cmeHours'> | null;
}

/** What the server will find, unless the workshop has moved since the phone last heard. */
export const expectedDoor = ({ workshop, scannedAt }: HeldScan): DoorState | undefined =>
  workshop ? doorState(workshop, scannedAt, CLOCK_TOLERANCE) : undefined;

export const expectedHours = (scan: HeldScan): number =>
  scan.workshop && expectedDoor(scan) === 'open' ? scan.workshop.cmeHours : 0;

/** One scan for each workshop whose attendance is still open, so that no hours show as pending twice. */
export function pendingScans<Held extends HeldScan>(held: Held[], attendances: Attendance[]): Held[] {
  const settled = new Set(attendances.filter(isFinal).flatMap(({ id, sessionId }) => [id, sessionId]));
  const byDoor = new Map<string, Held>();
  for (const scan of held) {
    const door = scan.workshop?.id ?? scan.code;
    const earlier = byDoor.get(door);
    if (settled.has(door) || settled.has(scan.id) || (earlier && expectedDoor(earlier) === 'open')) continue;
    byDoor.set(door, scan);
  }
  return [...byDoor.values()];
}

/** Where someone stands with a workshop. Undefined while they still have to scan its door. */
export function standingAt(
  sessionId: string,
  { attendances, pending }: { attendances: Attendance[]; pending: HeldScan[] },
): Attendance['status'] | undefined {
  const settled = attendances.find((one) => one.sessionId === sessionId && isFinal(one));
  const isHeld = pending.some((scan) => scan.workshop?.id === sessionId && expectedDoor(scan) === 'open');
  return settled?.status ?? (isHeld ? 'pending' : undefined);
}
