import type { StaffAction } from '@brassard/domain/staff/actions';
import type { Caller } from '../auth/tokens';
import type { Db } from '../database/connect';

/** Call it in the transaction that makes the change. `subject` names what was changed, as a person would. */
export async function logStaffAction(
  db: Db,
  staff: Caller,
  action: StaffAction,
  subject: string,
  details: Record<string, unknown> = {},
): Promise<void> {
  await db('staffLog').insert({
    staffId: staff.registrantId,
    staffName: staff.name,
    action,
    subject,
    details,
  });
}
