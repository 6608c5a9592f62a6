import { randomBytes } from 'node:crypto';
import { createDatabase, dropDatabase, databaseUrl } from '../../dev/database';

/** An empty database of the caller's own, on the server that `DATABASE_URL` names. */
export async function createTestDatabase() {
  const url = databaseUrl(`brassard_test_${randomBytes(6).toString('hex')}`);
  await createDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}
