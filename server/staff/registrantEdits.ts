import type { StaffAction } from '@brassard/domain/staff/actions';
import type { RegistrantEdit, Registration } from '@brassard/domain/staff/registrants';
import { toIso } from '@brassard/domain/time/clock';
import { newBadgeNumbers } from '../account/badgeNumbers';
import type { Caller } from '../auth/tokens';
import type { Db } from '../database/connect';
import { afterStandingChanged, STANDING_FIELDS } from '../network/standing';
import { Refusal } from '../refusal';
import { tellChanged } from '../sync/events';
import { editRow, logEdit, takeTurn, type Edited } from './edits';
import { afterEmailChanged } from './emailChanges';
import { logStaffAction } from './log';

interface RegistrantRow extends Registration {
  exhibitorId: string | null;
  isStaff: boolean;
  withdrawnAt: string | null;
}

/** Words a broken unique constraint for the form that caused it. */
function refuseDuplicate(error: Error & { constraint?: string }): never {
  if (error.constraint === 'registrants_email_unique') {
    throw new Refusal(409, 'staff.errors.email_taken', { field: 'email' });
  }
  if (error.constraint === 'registrants_badgenumber_unique') {
    throw new Refusal(409, 'staff.errors.badge_number_taken', { field: 'badgeNumber' });
  }
  throw error;
}

export async function addWalkIn(
  trx: Db,
  staff: Caller,
  walkIn: Registration & { id: string },
): Promise<void> {
  await takeTurn(trx, 'registrants');
  const [badgeNumber] = walkIn.badgeNumber ? [walkIn.badgeNumber] : await newBadgeNumbers(trx, 1);
  const [added] = await trx('registrants')
    .insert({ ...walkIn, badgeNumber }, ['id'])
    .onConflict('id')
    .ignore()
    .catch(refuseDuplicate);
  if (added) await logStaffAction(trx, staff, 'registrantAdded', walkIn.name, { email: walkIn.email });
}

function actionFor(field: keyof RegistrantRow, after: RegistrantRow): StaffAction {
  if (field === 'email') return 'emailChanged';
  if (field === 'isStaff') return after.isStaff ? 'rightsGiven' : 'rightsTaken';
  if (field === 'withdrawnAt') return after.withdrawnAt ? 'registrationWithdrawn' : 'registrationRestored';
  return 'registrantEdited';
}

/** Each change to who may get in has a line of its own. */
async function logChanges(trx: Db, staff: Caller, edited: Edited<RegistrantRow>): Promise<void> {
  const { after, changed } = edited;
  for (const action of new Set(changed.map((field) => actionFor(field, after)))) {
    const fields = changed.filter((field) => actionFor(field, after) === action);
    await logEdit(trx, staff, action, after.name, { ...edited, changed: fields });
  }
}

/** A trigger signs the person's phones out when their email changes or they are withdrawn. */
export async function editRegistrant(
  trx: Db,
  staff: Caller,
  registrantId: string,
  { withdrawn, ...edit }: RegistrantEdit,
  now: number,
): Promise<void> {
  const edited = await editRow<RegistrantRow>(trx, 'registrants', registrantId, ({ withdrawnAt }) =>
    (withdrawn ?? withdrawnAt)
      ? { ...edit, withdrawnAt: withdrawnAt ?? toIso(now), isStaff: false }
      : { ...edit, withdrawnAt: null },
  ).catch(refuseDuplicate);
  const { before, after, changed } = edited;
  if (changed.length === 0) return;

  if (before.isStaff && !(await trx('registrants').where({ isStaff: true, withdrawnAt: null }).first('id'))) {
    throw new Refusal(409, 'staff.errors.last_staff');
  }
  if (changed.includes('email')) {
    await afterEmailChanged(trx, staff, { registrantId, from: before.email, to: after.email }, now);
  }
  const [delegateId] = await trx('delegates').where({ registrantId }).pluck<string[]>('id');
  if (delegateId) await tellChanged(trx, [delegateId], 'me');
  if (STANDING_FIELDS.some((field) => changed.includes(field))) {
    await afterStandingChanged(trx, [{ id: registrantId }]);
  }
  await logChanges(trx, staff, edited);
}
