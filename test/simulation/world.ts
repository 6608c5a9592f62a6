import { randomUUID } from 'node:crypto';
import { base, en, Faker } from '@faker-js/faker';
import { deliverNotices } from '../../server/inbox/deliver';
import { startReleaseServer, startServerProcess } from '../support/releaseServer';

const several = (length, make) => Promise.all(Array.from({ length }, (_, index) => make(index)));

/** A small congress on two server processes, in which many writes meet on the same records. */
export async function createWorld(seed, delegateCount) {
  const congress = await startReleaseServer({ LOG_LEVEL: 'silent' });
  const { db, make } = congress;
  await congress.setUp();

  async function call({ token }, method, path, body) {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    return (await fetch(congress.url + path, { method, headers, body: JSON.stringify(body) })).json();
  }

  const track = await make.track('Evacuation');
  const sessions = await several(3, () => make.session());
  await several(6, () =>
    make.session({ start: Date.now(), isWorkshop: true, cmeHours: 1, capacity: delegateCount / 2 }),
  );
  const workshops = await call(await make.delegate({ isStaff: true }), 'GET', '/staff/workshops');
  const firms = await several(delegateCount, () => make.exhibitor());
  const delegates = await several(delegateCount, (index) =>
    make.delegate({ discoverable: true, interests: [track.id], exhibitorId: firms[index].id }),
  );
  // Neighbours start out connected, so that there are chats from the first write on.
  for (const [index, delegate] of delegates.entries()) {
    const neighbour = delegates.at(index - 1);
    const { id } = await call(delegate, 'POST', '/connections', { id: randomUUID(), toId: neighbour.id });
    await call(neighbour, 'PATCH', `/connections/${id}`, { status: 'accepted' });
  }
  const notice = { kind: 'announcement', title: 'Welcome', body: '' };
  await deliverNotices(db, [{ delegateIds: delegates.map(({ id }) => id), notice }], Date.now());

  const settings = { DATABASE_URL: congress.databaseUrl, PGAPPNAME: 'simulated', LOG_LEVEL: 'silent' };
  const processes = await several(2, () => startServerProcess(settings));
  const dice = new Faker({ locale: [en, base], seed });
  const counts = {};

  return {
    ...{ congress, db, dice, counts, track, sessions, workshops, firms, delegates },
    serverUrls: processes.map(({ url }) => url),
    isStormy: false,
    /** Requests still on their way, which no phone is waiting for. */
    strays: [],
    tally: (what) => void (counts[what] = (counts[what] ?? 0) + 1),
    async killServer() {
      const index = dice.number.int(1);
      await processes[index].stop('SIGKILL');
      processes[index] = await startServerProcess({ ...settings, PORT: new URL(processes[index].url).port });
    },
    cutDatabase: () =>
      db.raw(
        `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = 'simulated'`,
      ),
    deadServers: () => processes.filter(({ child }) => child.exitCode !== null).length,
    async stop() {
      await Promise.all(processes.map(({ stop }) => stop()));
      await congress.stop();
    },
  };
}
