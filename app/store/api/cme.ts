import type { Session } from '@brassard/domain/agenda/schemas';
import type { DoorReading } from '@brassard/domain/cme/doorCodes';
import { summariseHours } from '@brassard/domain/cme/hours';
import {
  expectedDoor,
  expectedHours,
  pendingScans,
  standingAt,
  type HeldScan,
} from '@brassard/domain/cme/pending';
import { standing } from '@brassard/domain/cme/record';
import type { Attendance } from '@brassard/domain/cme/schemas';
import { toIso } from '@brassard/domain/time/clock';
import { SECOND } from '@brassard/domain/time/durations';
import { useMemo } from 'react';
import type { Area } from '../account';
import { useAccount } from '../context';
import { wholeDocument } from '../documents';
import { ServerError } from '../errors';
import { useDocument, useSelection, useWrite, useWritesOf } from '../hooks';
import { effect, progressOf, type Verdict, type WriteKind } from '../writes';
import { useCongress } from './congress';

/** How long someone at a door waits for the server, before their scan becomes a queued one. */
const LIVE_PATIENCE = 5 * SECOND;

const attendanceDocument = wholeDocument<Attendance[]>('attendance', '/attendance');

/** The answer is null for a scan of a workshop that turns out to be confirmed already. */
export const checkIn: WriteKind<HeldScan, Attendance | null> = {
  kind: 'cme.checkIn',
  records: ({ code }) => [`door ${code}`],
  async send({ id, code, scannedAt }, { client, isLive }) {
    try {
      return await (isLive
        ? client.post<Attendance>('/attendance', { id, code }, { patienceMs: LIVE_PATIENCE })
        : client.post<Attendance>('/attendance', { id, code, scannedAt }));
    } catch (error) {
      if (!(error instanceof ServerError)) throw error;
      if (error.code === 'already_checked_in') return null;
      // The outbox would quietly try a 429 again, but someone at a door needs to hear why they must wait.
      throw isLive && error.code === 'too_many_wrong_codes' ? new ServerError(403, error.body) : error;
    }
  },
  effects: (_scan, { answer }) =>
    answer
      ? [
          effect(attendanceDocument, (saved) =>
            standing([...saved.filter(({ id }) => id !== answer.id), answer]),
          ),
        ]
      : [],
  describe: ({ workshop }, t) =>
    workshop ? t('cme.write', { title: workshop.title }) : t('cme.unnamedWorkshop'),
};

export const cmeArea: Area = { documents: [attendanceDocument], writes: [checkIn] };

export interface SentScan {
  scan: HeldScan;
  verdict: Verdict<Attendance | null>;
}

export function useSendScan() {
  const { services, connection } = useAccount();
  const submit = useWrite(checkIn);
  const cme = useCme().data;

  return async (door: DoorReading, session: Session | undefined): Promise<SentScan> => {
    const scan = {
      id: services.newId(),
      code: door.code,
      scannedAt: toIso(services.clock.now()),
      workshop: session ? heldWorkshop(session) : null,
    };
    if (cme && !connection.isOnline()) {
      const twin = cme.pending.find((held) => held.code === door.code && expectedDoor(held) === 'open');
      if (twin) return { scan: twin, verdict: { outcome: 'queued' } };
      const isConfirmed = door.sessionId && standingAt(door.sessionId, cme) === 'confirmed';
      if (isConfirmed) return { scan, verdict: { outcome: 'sent', answer: null } };
    }
    return { scan, verdict: await submit(scan, { waitMs: LIVE_PATIENCE }) };
  };
}

const heldWorkshop = ({ id, title, start, checkInWindowMin, cmeHours }: Session) => ({
  id,
  title,
  start,
  checkInWindowMin,
  cmeHours,
});

/** The scan with its verdict as it stands now: a queued scan's arrives whenever the connection does. */
export function useFollowedScan(sent: SentScan | null): SentScan | null {
  const answer = useSelection(attendanceDocument, (saved) => saved?.find(({ id }) => id === sent?.scan.id));
  const refusal = useWritesOf(checkIn).find(({ payload }) => payload.id === sent?.scan.id)?.refusal;
  if (sent && answer) return { ...sent, verdict: { outcome: 'sent', answer } };
  return sent && refusal ? { ...sent, verdict: { outcome: 'refused', refusal } } : sent;
}

export interface PendingScan extends HeldScan {
  /** Present once the outbox has stopped trying by itself. */
  retry?(): void;
}

/** The CME record, with the scans that still wait on this phone. */
export function useCme() {
  const { outbox } = useAccount();
  const { data: attendances, error, refetch } = useDocument(attendanceDocument);
  const writes = useWritesOf(checkIn);
  const congress = useCongress();

  const data = useMemo(() => {
    if (!attendances) return undefined;
    const held = writes
      .filter(({ refusal }) => !refusal)
      .map((write): PendingScan => ({
        ...write.payload,
        retry: progressOf(write).state === 'failed' ? () => outbox.retry(write.id) : undefined,
      }));
    const pending = pendingScans(held, attendances);
    const awaited = pending.map((scan) => ({
      status: 'pending' as const,
      start: scan.workshop?.start ?? scan.scannedAt,
      cmeHours: expectedHours(scan),
      onCertificate: false,
    }));
    return { attendances, pending, ...summariseHours([...attendances, ...awaited], congress) };
  }, [attendances, writes, congress, outbox]);

  return { data, error, refetch };
}
