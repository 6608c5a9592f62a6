import type { ReportDraft, ReportOutcome } from '@brassard/domain/network/schemas';
import { toIso } from '@brassard/domain/time/clock';
import type { Caller } from '../../auth/tokens';
import type { Db } from '../../database/connect';
import { notFound, Refusal } from '../../refusal';
import { logStaffAction } from '../../staff/log';
import { editRegistrant } from '../../staff/registrantEdits';
import { tellChanged } from '../../sync/events';
import { eraseMessage } from '../chat/messages';
import { ownThreads } from '../chat/threads';
import { readAcquaintance } from '../people/queries';
import { afterProfileSaved } from '../profileSaved';

interface ReportCase {
  reportedId: string;
  messageId: string | null;
  outcome: ReportOutcome | null;
  name: string;
  organisation: string;
  /** Null once they have deleted their account. */
  delegateId: string | null;
}

async function readReceived(trx: Db, recipientId: string, senderId: string, id: string): Promise<string> {
  const [body] = await trx('messages')
    .where({ id, senderId })
    .whereIn('threadId', ownThreads(trx, recipientId).select('id'))
    .pluck<string[]>('body');
  if (body === undefined) throw notFound();
  return body;
}

/** Until it is closed, a report quotes its message, so that the sender cannot take the evidence away. */
export async function fileReport(trx: Db, reporter: Caller, draft: ReportDraft, now: number): Promise<void> {
  const { personId, ...report } = draft;
  const { registrantId: reportedId } = await readAcquaintance(trx, reporter.id, personId);
  const quote = report.messageId ? await readReceived(trx, reporter.id, personId, report.messageId) : '';
  await trx('reports')
    .insert({ ...report, quote, reporterId: reporter.registrantId, reportedId, createdAt: toIso(now) })
    .onConflict('id')
    .ignore();
}

async function sanction(trx: Db, staff: Caller, report: ReportCase, outcome: ReportOutcome, now: number) {
  const { reportedId, messageId, delegateId, name, organisation } = report;
  if (outcome === 'dismissed') return;
  if (outcome === 'messageRemoved') {
    if (!messageId) throw notFound();
    return eraseMessage(trx, messageId, now);
  }
  if (outcome === 'withdrawn') return editRegistrant(trx, staff, reportedId, { withdrawn: true }, now);
  if (!delegateId) return;
  await trx('delegates')
    .where({ id: delegateId })
    .update({ name, organisation, bio: '', discoverable: false });
  await afterProfileSaved(trx, delegateId);
  await tellChanged(trx, [delegateId], 'me');
}

export async function handleReport(trx: Db, staff: Caller, id: string, outcome: ReportOutcome, now: number) {
  const report = await trx('reports')
    .join('registrants', 'registrants.id', 'reportedId')
    .leftJoin('delegates', 'registrantId', 'reportedId')
    .where('reports.id', id)
    .forUpdate('reports')
    .first<ReportCase | undefined>(
      'reports.*',
      'registrants.name',
      'registrants.organisation',
      'delegates.id as delegateId',
    );
  if (!report) throw notFound();
  if (report.outcome === outcome) return;
  if (report.outcome) throw new Refusal(409, 'network.errors.already_handled');

  await sanction(trx, staff, report, outcome, now);
  await trx('reports').where({ id }).update({ outcome, handledBy: staff.name, quote: '' });
  await logStaffAction(trx, staff, 'reportHandled', report.name, { outcome });
}
