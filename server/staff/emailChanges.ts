import type { Caller } from '../auth/tokens';
import type { Db } from '../database/connect';
import { addJob } from '../database/jobQueue';
import { deliverNotices } from '../inbox/deliver';
import { Refusal } from '../refusal';

interface EmailChange {
  registrantId: string;
  from: string;
  to: string;
}

/** Mail servers ignore a `+tag`, and Gmail ignores dots too. */
function mailboxOf(email: string): string {
  const [name = '', domain = ''] = email.replace(/\+.*@/, '@').split('@');
  return /^(gmail|googlemail)\.com$/.test(domain)
    ? `${name.replaceAll('.', '')}@gmail.com`
    : `${name}@${domain}`;
}

/** Whoever reads an account's mail can sign in and read its chats and notes, which staff may not. */
async function refuseConsoleAddress(trx: Db, { registrantId, to }: EmailChange): Promise<void> {
  const ofOthers = await trx('consoleAddresses').whereNot({ registrantId }).pluck<string[]>('email');
  if (ofOthers.map(mailboxOf).includes(mailboxOf(to))) {
    throw new Refusal(409, 'staff.errors.console_address', { field: 'email' });
  }
}

/**
 * Runs in the transaction that changes the email, and may refuse it. The change has just signed everyone out, so
 * someone who hands a borrowed account back cannot hide the notice of that from its owner.
 */
export async function afterEmailChanged(trx: Db, staff: Caller, change: EmailChange, now: number) {
  const { registrantId, from, to } = change;
  await refuseConsoleAddress(trx, change);
  await addJob(trx, 'tellOldAddress', { registrantId, email: from });

  const delegateIds = await trx('delegates').where({ registrantId }).pluck<string[]>('id');
  const notice = { kind: 'emailChanged', staffName: staff.name, from, to } as const;
  await deliverNotices(trx, [{ delegateIds, notice }], now);
}
