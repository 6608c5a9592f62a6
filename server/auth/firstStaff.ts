import { newBadgeNumbers } from '../account/badgeNumbers';
import type { Db } from '../database/connect';

/** Opens the console to its first user. Once someone holds rights, only staff give and take them. */
export async function admitFirstStaff(db: Db, email: string): Promise<void> {
  if (await db('registrants').where({ isStaff: true, withdrawnAt: null }).first('id')) return;
  const [badgeNumber] = await newBadgeNumbers(db, 1);
  await db('registrants')
    .insert({
      email,
      name: email.split('@')[0],
      category: 'staff',
      badgeNumber,
      isStaff: true,
      withdrawnAt: null,
    })
    .onConflict('email')
    .merge(['isStaff', 'withdrawnAt']);
}
