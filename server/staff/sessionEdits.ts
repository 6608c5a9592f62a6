import type { SessionSlot } from '@brassard/domain/inbox/schemas';
import { endsAfterStart, type SessionFields } from '@brassard/domain/staff/programme';
import { toIso } from '@brassard/domain/time/clock';
import type { Span } from '@brassard/domain/time/spans';
import { announceSessionChanges } from '../agenda/announceChanges';
import type { Caller } from '../auth/tokens';
import type { Db } from '../database/connect';
import { Refusal } from '../refusal';
import { editRow, logEdit, nameOf } from './edits';
import { logStaffAction } from './log';

/** In the form that rows have, so that the same instant at another offset is no change. */
function checkedTimes(span: Span) {
  if (!endsAfterStart(span)) throw new Refusal(400, 'staff.errors.ends_before_start');
  return { start: toIso(span.start), end: toIso(span.end) };
}

async function slotOf(db: Db, { start, end, stageId, cancelled }: SessionFields): Promise<SessionSlot> {
  return { start, end, cancelled, stageName: await nameOf(db, 'stages', stageId) };
}

export async function addSession(
  trx: Db,
  staff: Caller,
  session: SessionFields & { id: string },
): Promise<void> {
  const [added] = await trx('sessions')
    .insert({ ...session, ...checkedTimes(session) }, ['id'])
    .onConflict('id')
    .ignore();
  if (added) await logStaffAction(trx, staff, 'sessionAdded', session.title);
}

export async function editSession(
  trx: Db,
  staff: Caller,
  sessionId: string,
  edit: Partial<SessionFields>,
  now: number,
): Promise<void> {
  const edited = await editRow<SessionFields>(trx, 'sessions', sessionId, (session) => ({
    ...edit,
    ...checkedTimes({ ...session, ...edit }),
  }));
  const { before, after, changed } = edited;
  if (changed.length === 0) return;
  if (after.cancelled && !before.cancelled) {
    await trx('sessions')
      .where({ id: sessionId })
      .update({ cancelledAt: toIso(now) });
  }

  const change = {
    sessionId,
    title: after.title,
    before: await slotOf(trx, before),
    after: await slotOf(trx, after),
  };
  await announceSessionChanges(trx, [change], now);
  const turn = after.cancelled ? 'sessionCancelled' : 'sessionRestored';
  const action = changed.includes('cancelled') ? turn : 'sessionEdited';
  await logEdit(trx, staff, action, after.title, edited);
}
