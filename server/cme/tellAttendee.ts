import type { Language } from '@brassard/domain/fields';
import type { Notice } from '@brassard/domain/inbox/schemas';
import type { TFunction } from 'i18next';
import type { Db } from '../database/connect';
import { deliverNotices } from '../inbox/deliver';
import { translator } from '../locales';
import { withReason, type AttendanceRecord } from './attendanceQueries';

type Result = Omit<Extract<Notice, { kind: 'attendanceDecided' }>, 'kind'>;

/** Puts a result into the registrant's inbox, in their language, if they have an account. */
export async function tellResult(
  trx: Db,
  registrantId: string,
  word: (t: TFunction) => Result,
  now: number,
): Promise<void> {
  const account = await trx('delegates')
    .where({ registrantId })
    .first<{ id: string; language: Language } | undefined>('id', 'language');
  if (!account) return;
  const notice = { kind: 'attendanceDecided', ...word(translator(account.language)) } as const;
  await deliverNotices(trx, [{ delegateIds: [account.id], notice }], now);
}

export const tellAttendance = (trx: Db, attendance: AttendanceRecord, now: number): Promise<void> =>
  tellResult(
    trx,
    attendance.registrantId,
    (t) => ({
      sessionId: attendance.sessionId,
      title: attendance.title,
      confirmed: attendance.status === 'confirmed',
      cmeHours: attendance.cmeHoursAwarded,
      reason: withReason(t, attendance).reason,
    }),
    now,
  );
