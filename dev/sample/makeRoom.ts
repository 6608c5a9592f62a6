import { connect, type Db } from '../../server/database/connect';
import { createDatabase, dropDatabase } from '../database';
import { firms, people, titles } from './content';
import congress from './data/congress.json' with { type: 'json' };

/** The comment on a database that was empty when the sample went in. */
const MARK = 'Brassard sample congress';

const SAMPLE_VALUES = [
  { table: 'congress', column: 'name', values: ['', congress.name] },
  { table: 'registrants', column: 'email', values: people.map(({ email }) => email) },
  { table: 'sessions', column: 'title', values: titles.map(({ title }) => title) },
  { table: 'exhibitors', column: 'name', values: firms.map(({ name }) => name) },
];

async function using<Result>(url: string, work: (db: Db) => Promise<Result>): Promise<Result> {
  const db = connect(url);
  return work(db).finally(() => db.destroy());
}

const describeDatabase = (db: Db) =>
  db('pg_database')
    .whereRaw('datname = current_database()')
    .first<{ name: string; comment: string | null }>(
      'datname as name',
      db.raw(`shobj_description(oid, 'pg_database') as comment`),
    );

async function contentsOf(db: Db): Promise<'nothing' | 'sample' | 'other'> {
  const tables = await db('pg_stat_user_tables').pluck<string[]>('relname');
  if (tables.length === 0) return 'nothing';
  if ((await describeDatabase(db)).comment !== MARK) return 'other';
  for (const { table, column, values } of SAMPLE_VALUES) {
    if (tables.includes(table) && (await db(table).whereNotIn(column, values).first(column))) return 'other';
  }
  return 'sample';
}

/**
 * Leaves an empty database at `url` and answers true, unless it holds anything but an earlier sample.
 * Then it changes nothing and answers false.
 */
export async function makeRoomForSample(url: string): Promise<boolean> {
  await createDatabase(url);
  const contents = await using(url, contentsOf);
  if (contents === 'other') return false;
  if (contents === 'sample') {
    await dropDatabase(url);
    await createDatabase(url);
  }
  await using(url, async (db) =>
    db.raw(`comment on database ?? is '${MARK}'`, (await describeDatabase(db)).name),
  );
  return true;
}
