import { LOGOS_IN_A_BATCH } from '@brassard/domain/exhibitors/logos';
import { afterAll, expect, test } from 'vitest';
import { createHttp } from '~/services/http';
import { setLogo } from '../../../server/exhibitors/logoQueries';
import { memoryDevice } from '../../../test/support/memoryServices';
import { startTestServer } from '../../../test/support/testServer';
import { createConnection } from '../connection';
import { openAccount } from '../openAccount';
import { exhibitorsArea } from './exhibitors';

const { url, db, make, stop } = await startTestServer();
afterAll(stop);

test('a phone ends up with every current logo and no other, fetching each once through a broken connection', async () => {
  const firms = [];
  for (let number = 0; number <= LOGOS_IN_A_BATCH; number++) {
    const { id, name } = await make.exhibitor({ name: `Firm ${number}` });
    await setLogo(db, id, Buffer.from(name));
    firms.push({ id, name });
  }

  const device = memoryDevice();
  const batches = [];
  const realHttp = createHttp(url);
  async function http(request) {
    if (request.path === '/logos' && batches.push(request.query.paths.split(',').length) === 2) {
      throw new Error('No network');
    }
    return realHttp(request);
  }
  const services = { ...device.services, http, openSocket: () => ({ send() {}, close() {} }) };
  const connection = createConnection(services, () => 'en');
  const { token, ...delegate } = await make.delegate();
  const account = await openAccount({ token, delegate }, { services, connection, areas: [exhibitorsArea] });
  const kept = () =>
    [...device.files]
      .filter(([name]) => name.endsWith('.webp'))
      .map(([, bytes]) => Buffer.from(bytes).toString())
      .sort();

  await expect.poll(kept, { timeout: 15_000 }).toEqual(firms.map(({ name }) => name).sort());

  const [replaced, removed, ...others] = firms;
  await setLogo(db, replaced.id, Buffer.from('Redrawn'));
  await setLogo(db, removed.id, null);
  await account.refreshAll();
  await expect.poll(kept, { timeout: 15_000 }).toEqual([...others.map(({ name }) => name).sort(), 'Redrawn']);
  expect(batches).toEqual([LOGOS_IN_A_BATCH, 1, 1, 1]);

  account.close();
  connection.stop();
});
