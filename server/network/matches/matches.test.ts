import { rankOf } from '@brassard/domain/network/ranking';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { networkActions } from '../../../test/support/network';
import { openSocket } from '../../../test/support/socketClient';
import { at, startTestServer } from '../../../test/support/testServer';
import { addJob } from '../../database/jobQueue';
import { matchEveryone } from './recompute';

const { as, make, db, url, clock, stop } = await startTestServer();
const { ask, connect, read } = networkActions({ as });
afterAll(stop);
beforeEach(() =>
  db('registrants')
    .delete()
    .then(() => undefined),
);

const tracks = await Promise.all(['Blood', 'Burns', 'Drones', 'Ethics'].map((name) => make.track(name)));
const [blood, burns, drones, ethics] = tracks.map(({ id }) => id);
const visible = (fields) => make.delegate({ discoverable: true, interests: [blood], ...fields });
const matchedIds = async (viewer) => (await read(viewer, '/matches')).map(({ otherId }) => otherId);

/** People whose profiles are older than any shortlist. Random ids would now and then draw the same lot. */
async function crowd(length) {
  const interestsOf = (index) => [blood, burns, drones].slice(0, 1 + (index % 3));
  const idOf = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
  const people = await Promise.all(
    Array.from({ length }, (_, index) => visible({ id: idOf(index), interests: interestsOf(index) })),
  );
  await db('delegates').update({ profileSavedAt: '2020-01-01' });
  return people;
}

test('a match has its score and its reasons in words', async () => {
  const viewer = await visible({ role: 'nurse', goals: ['partner'], interests: [blood, burns, drones] });
  const other = await visible({ role: 'clinician', goals: ['partner'], interests: [blood, burns, ethics] });
  expect(await read(viewer, '/matches')).toMatchObject([
    {
      delegateId: viewer.id,
      otherId: other.id,
      score: 70,
      hidden: false,
      reasons: [
        'Shared interest: Blood',
        'Shared interest: Burns',
        'Both want to partner',
        'A different role from yours',
      ],
    },
  ]);
  expect(await matchedIds(await visible({ interests: [] }))).toEqual([]);
});

test('the undiscoverable, withdrawn, connected, hidden and blocked are left out, and Hide can be undone', async () => {
  const [viewer, asked, friend, hidden, blocker, withdrawn] = await crowd(6);
  await visible({ discoverable: false });
  await ask(viewer, asked);
  await connect(friend, viewer);
  await as(viewer).put(`/avoided/hidden/${hidden.id}`);
  await as(blocker).put(`/avoided/blocked/${viewer.id}`);
  await db('registrants').where({ id: withdrawn.authUserId }).update({ withdrawnAt: db.fn.now() });
  await as(viewer).put('/me', viewer);
  await matchEveryone(null, db);
  expect(await matchedIds(viewer)).toEqual([asked.id]);

  await as(viewer).delete(`/avoided/hidden/${hidden.id}`);
  expect((await matchedIds(viewer)).sort()).toEqual([asked.id, hidden.id].sort());
});

test('the list stays the true top 30 while people are hidden or leave', async () => {
  const [viewer, ...others] = await crowd(100);
  const ranked = others.sort((a, b) => rankOf(viewer, b) - rankOf(viewer, a));
  for (let round = 0; round < 15; round++) {
    expect(await matchedIds(viewer)).toEqual(ranked.slice(0, 30).map(({ id }) => id));
    const [hidden, leaver, drifter] = ranked.splice(0, 3);
    await as(viewer).put(`/avoided/hidden/${hidden.id}`);
    await as(leaver).put('/me', { ...leaver, discoverable: false });
    await as(drifter).put('/me', { ...drifter, interests: [ethics] });
  }
});

test('a newcomer reaches a full list, whose open phone is told', async () => {
  const [viewer] = await crowd(50);
  const before = await as(viewer).get('/matches');
  expect((await as(viewer).get('/matches')).headers.etag).toBe(before.headers.etag);
  const phone = await openSocket(url, viewer);

  const newcomer = await make.delegate();
  await as(newcomer).put('/me', { ...newcomer, role: 'nurse', interests: [blood], discoverable: true });
  expect((await phone.next('changed')).documents).toEqual(['matches']);
  expect((await matchedIds(viewer))[0]).toBe(newcomer.id);

  await as(newcomer).put('/me', { ...newcomer, interests: [blood], discoverable: false });
  expect(await matchedIds(viewer)).not.toContain(newcomer.id);
  expect((await phone.next('changed')).documents).toEqual(['matches']);
  phone.close();
});

test('in a rush of saved profiles, everyone gets a list', async () => {
  const people = await crowd(40);
  const replies = await Promise.all(people.map((person) => as(person).put('/me', person)));
  expect(new Set(replies.map(({ statusCode }) => statusCode))).toEqual(new Set([200]));
  const bestFor = (viewer) =>
    people
      .filter((other) => other !== viewer)
      .sort((a, b) => rankOf(viewer, b) - rankOf(viewer, a))
      .slice(0, 30)
      .map(({ id }) => id);
  expect(await Promise.all(people.map(matchedIds))).toEqual(people.map(bestFor));
});

test('the nightly job makes everyone’s list in the venue’s night', async () => {
  await db.raw(
    `with registered as (
       insert into registrants (email, name, "badgeNumber") select n, n, n from generate_series(1, 2100) as n
       returning id, name)
     insert into delegates ("registrantId", name, interests, discoverable, "profileComplete")
     select id, name, ?, true, true from registered`,
    [[blood]],
  );
  clock.set(at('04:05', '2037-05-13'));
  await addJob(db, 'matchNightly', {});
  await vi.waitFor(
    async () => expect(await db('shortlists').where('cutoff', '>', 0).count()).toEqual([{ count: 2100 }]),
    { timeout: 20_000 },
  );
});
