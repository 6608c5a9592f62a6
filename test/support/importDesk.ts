import type { ImportKind, ImportReport } from '@brassard/domain/imports/schemas';
import { afterAll, beforeEach } from 'vitest';
import { startTestServer, TEST_CONGRESS } from './testServer';

type File = Buffer | string | string[];

/** A server for one file of tests, with a staff member to import as. Each test starts on an empty congress. */
export async function openImportDesk() {
  const test = await startTestServer();
  const organiser = await test.make.delegate({ isStaff: true, email: 'organiser@example.org' });
  const staff = test.as(organiser);

  afterAll(test.stop);
  beforeEach(async () => {
    for (const table of ['attendances', 'sessions', 'exhibitors', 'stages', 'halls', 'tracks', 'staffLog']) {
      await test.db(table).delete();
    }
    await test.db('registrants').whereNot({ id: organiser.authUserId }).delete();
    await test.make.congress(TEST_CONGRESS);
  });

  /** A list is the lines of a CSV file. */
  const send = (path: `${ImportKind}${string}`, file: File, headers = {}) =>
    staff.post(`/staff/import/${path}`, Array.isArray(file) ? file.join('\n') : file, {
      'content-type': 'text/csv',
      ...headers,
    });

  async function apply(path: `${ImportKind}${string}`, file: File): Promise<ImportReport> {
    const reply = await send(path, file);
    if (reply.statusCode !== 200) throw new Error(reply.body);
    return reply.json();
  }

  const preview = (kind: ImportKind, file: File, query = '') => apply(`${kind}?preview=true&${query}`, file);

  /** What each row is read as. A problem fails the test. */
  async function read(kind: ImportKind, file: File, query = '') {
    const { errors, records } = await preview(kind, file, query);
    if (errors.length > 0) throw new Error(JSON.stringify(errors));
    return records.map(({ values }) => values);
  }

  const get = async (path: string) => (await staff.get(path)).json();
  return { ...test, organiser, staff, send, apply, preview, read, get };
}
