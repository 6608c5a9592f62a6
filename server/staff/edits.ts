import type { Booth } from '@brassard/domain/exhibitors/schemas';
import type { StaffAction } from '@brassard/domain/staff/actions';
import { changedFields } from '@brassard/domain/staff/changes';
import type { FieldChange, LoggedValue } from '@brassard/domain/staff/log';
import type { Caller } from '../auth/tokens';
import type { Db } from '../database/connect';
import { notFound } from '../refusal';
import { logStaffAction } from './log';

export interface Edited<Row> {
  before: Row;
  after: Row;
  /** Empty when an edit is sent a second time. */
  changed: (keyof Row & string)[];
}

/** Editors of one table take turns. It is the lock that the programme's and the directory's triggers take. */
export const takeTurn = (trx: Db, table: string) =>
  trx.raw('select pg_advisory_xact_lock(hashtext(?))', [table]);

/** Writes only the fields that differ, so two people who edit different fields of a record both succeed. */
export async function editRow<Row extends object>(
  trx: Db,
  table: string,
  id: string,
  editOf: (before: Row) => Partial<Row>,
): Promise<Edited<Row>> {
  await takeTurn(trx, table);
  const before: Row | undefined = await trx(table).where({ id }).first();
  if (!before) throw notFound();
  const edit = editOf(before);
  const changed = changedFields(before, edit);
  if (changed.length > 0) {
    const columns = changed.map(() => '??').join(', ');
    await trx.raw(
      `update ?? set (${columns}) = (select ${columns} from jsonb_populate_record(null::??, ?)) where id = ?`,
      [table, ...changed, ...changed, table, JSON.stringify(edit), id],
    );
  }
  return { before, after: { ...before, ...edit }, changed };
}

export async function nameOf(db: Db, table: string, id: unknown): Promise<string | null> {
  const row = await db(table).where({ id }).first<{ name: string } | undefined>('name');
  return row?.name ?? null;
}

const TABLE_OF: Record<string, string> = {
  trackId: 'tracks',
  stageId: 'stages',
  hallId: 'halls',
  exhibitorId: 'exhibitors',
};

async function readable(db: Db, field: string, value: unknown): Promise<LoggedValue> {
  const table = TABLE_OF[field];
  if (table) return nameOf(db, table, value);
  if (field !== 'booths') return value as LoggedValue;
  const booths = [];
  for (const { code, hallId } of value as Booth[]) {
    booths.push([code, await nameOf(db, 'halls', hallId)].filter(Boolean).join(' · '));
  }
  return booths;
}

/** Logs the old and new value of each changed field, if any. */
export async function logEdit<Row>(
  db: Db,
  staff: Caller,
  action: StaffAction,
  subject: string,
  { before, after, changed }: Edited<Row>,
): Promise<void> {
  if (changed.length === 0) return;
  const changes: FieldChange[] = [];
  for (const field of changed) {
    changes.push({
      field,
      from: await readable(db, field, before[field]),
      to: await readable(db, field, after[field]),
    });
  }
  await logStaffAction(db, staff, action, subject, { changes });
}
