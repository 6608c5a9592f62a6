import type { Session } from '../agenda/schemas';
import { toMillis, type Instant } from '../time/clock';
import { MINUTE } from '../time/durations';
import type { Attendance, Rejection } from './schemas';

const CLOSES_AFTER_START = 30 * MINUTE;
/** How far a phone's clock may be from the server's. */
export const CLOCK_TOLERANCE = 5 * MINUTE;

export const MAX_WRONG_CODES = 10;
export const WRONG_CODE_WINDOW = 5 * MINUTE;

type Timed = Pick<Session, 'start' | 'checkInWindowMin'>;

/** Both edges are inside the window. */
export const checkInWindow = ({ start, checkInWindowMin }: Timed) => ({
  opensAt: toMillis(start) - checkInWindowMin * MINUTE,
  closesAt: toMillis(start) + CLOSES_AFTER_START,
});

export type DoorState = 'tooEarly' | 'open' | 'closed';

export function doorState(workshop: Timed, at: Instant, tolerance = 0): DoorState {
  const { opensAt, closesAt } = checkInWindow(workshop);
  if (toMillis(at) < opensAt - tolerance) return 'tooEarly';
  return toMillis(at) > closesAt + tolerance ? 'closed' : 'open';
}

export const isFull = ({ capacity }: Pick<Session, 'capacity'>, confirmedCount: number): boolean =>
  capacity !== null && confirmedCount >= capacity;

/** A workshop, as one of its codes opens it. */
export interface Door extends Timed, Pick<Session, 'capacity' | 'cancelled'> {
  /** Null for the workshop's first code. */
  inForceFrom: string | null;
  replacedAt: string | null;
  /** When the workshop was last cancelled. */
  cancelledAt: string | null;
}

export interface ScanFacts {
  now: number;
  /** The phone's time, for a queued scan. */
  scannedAt?: string | null;
  /** The rejection of each earlier attendance of this person at this workshop: null for a confirmed one. */
  earlier: (Rejection | null)[];
  confirmedCount: number;
}

/** A refused scan makes no attendance, not even a rejected one. */
export type ScanRefusal = 'unknown_code' | 'scan_in_future' | 'already_checked_in' | 'rejected_by_staff';

export const REFUSAL_STATUS: Record<ScanRefusal, number> = {
  unknown_code: 404,
  scan_in_future: 422,
  already_checked_in: 409,
  rejected_by_staff: 409,
};

export function refusalOf({
  now,
  scannedAt,
  earlier,
}: Omit<ScanFacts, 'confirmedCount'>): ScanRefusal | null {
  if (earlier.includes(null)) return 'already_checked_in';
  if (earlier.includes('byStaff')) return 'rejected_by_staff';
  return scannedAt && toMillis(scannedAt) > now + CLOCK_TOLERANCE ? 'scan_in_future' : null;
}

const wasInForce = ({ inForceFrom, replacedAt }: Door, at: number) =>
  (inForceFrom === null || at >= toMillis(inForceFrom) - CLOCK_TOLERANCE) &&
  (replacedAt === null || at < toMillis(replacedAt));

const wasCancelled = ({ cancelled, cancelledAt }: Door, at: number) =>
  cancelled && (cancelledAt === null || at >= toMillis(cancelledAt));

/** Null confirms the scan. A live one is judged by the server's clock, a queued one by the phone's. */
export function rejectionOf(door: Door, { now, scannedAt, confirmedCount }: ScanFacts): Rejection | null {
  const at = toMillis(scannedAt ?? now);
  if (wasCancelled(door, at)) return 'cancelled';
  if (!wasInForce(door, at)) return 'codeReplaced';
  const state = doorState(door, at, scannedAt ? CLOCK_TOLERANCE : 0);
  if (state !== 'open') return state;
  return isFull(door, confirmedCount) ? 'full' : null;
}

type Received = Timed & Pick<Attendance, 'source' | 'scannedAt'> & { receivedAt: string };

/** The scan reached the server too long after it was made for anything but the phone's clock to vouch for it. */
export const arrivedLate = (scan: Received): boolean =>
  scan.source === 'queued' &&
  (doorState(scan, scan.receivedAt) === 'closed' ||
    toMillis(scan.receivedAt) - toMillis(scan.scannedAt) > CLOCK_TOLERANCE);
