import { setTimeout as pause } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { areas } from '~/store/api';
import { progressOf } from '~/store/writes';
import { networkMoves } from './networkMoves';
import { ownMoves } from './ownMoves';
import { startPhone } from './phone';
import { createWorld } from './world';

const IS_LONG = process.env.SIMULATION === 'long';
const [WRITES, PHONES, UPSETS] = IS_LONG ? [10_000, 12, 10] : [400, 8, 2];
const SEED = Number(process.env.SEED ?? 1);
const WRITES_FOR_EACH_RESTART = 40;

/** Makes the writes while phones restart and, now and then, a server is killed or loses its database. */
async function storm(world, phones) {
  const { dice, tally } = world;
  const made = [];
  const untried = new Set(areas.flatMap(({ writes = [] }) => writes));
  const done = new Set();
  const pick = (choices) => (choices.length > 0 ? dice.helpers.arrayElement(choices) : undefined);
  const once = (key) => !done.has(key) && Boolean(done.add(key));
  let upsets = Promise.resolve();

  world.isStormy = true;
  // A meeting can be answered only once its request has got through, which may take some more writes.
  while (made.length < WRITES || (untried.size > 0 && made.length < 3 * WRITES)) {
    const phone = pick(phones);
    const move = pick([...ownMoves, ...networkMoves])(phone, {
      ...world,
      pick,
      once,
      nextNumber: () => made.length,
    });
    if (!move) continue;
    await phone.account().outbox.submit(move.kind, move.payload);
    made.push({ ...move, id: phone.writes().at(-1).id });
    untried.delete(move.kind);

    if (made.length % WRITES_FOR_EACH_RESTART === 0) await phone.restart().then(() => tally('appRestarted'));
    const place = (made.length % (WRITES / UPSETS)) / (WRITES / UPSETS);
    if (place === 0.25) upsets = upsets.then(world.killServer).then(() => tally('serverKilled'));
    if (place === 0.75) upsets = upsets.then(world.cutDatabase).then(() => tally('databaseCut'));
    await pause(dice.number.int(20));
  }
  await upsets;
  world.isStormy = false;
  await Promise.all(world.strays);
  expect([...untried].map(({ kind }) => kind)).toEqual([]);
  return made;
}

function expectNothingToSend(phone) {
  const unsent = phone.writes().filter(({ refusal }) => !refusal);
  // As its user would, on seeing Retry.
  for (const write of unsent)
    if (progressOf(write).state === 'failed') phone.account().outbox.retry(write.id);
  expect(unsent).toEqual([]);
}

async function expectEachToHaveTakenEffectOnce(db, accepted) {
  const lastForEachRow = new Map(accepted.map((move) => [JSON.stringify([move.table, move.where]), move]));
  for (const { kind, table, where, leaves } of lastForEachRow.values()) {
    expect.soft(await db(table).where(where), kind.kind).toMatchObject(leaves ? [leaves] : []);
  }
  const { rows: conversations } = await db.raw(
    `select array_agg(body::int order by position) as numbers from messages where not deleted group by "threadId", "senderId"`,
  );
  for (const { numbers } of conversations) expect(numbers).toEqual(numbers.toSorted((a, b) => a - b));
}

async function expectToAgreeWithServer(phone) {
  const { client, read } = phone.account();
  const byId = (data) => (Array.isArray(data) ? data.toSorted((a, b) => a.id?.localeCompare(b.id)) : data);
  // Only its sender is told that a message was delivered, which also moves the thread's revision.
  const asShown = (data) =>
    JSON.parse(JSON.stringify(byId(data) ?? null), function (field, value) {
      // A reader's phone notes the reading by its own clock.
      if (field === 'readAt' && this.senderId !== phone.me.id) return value !== null;
      return field === 'revision' || (field === 'deliveredAt' && this.senderId !== phone.me.id)
        ? undefined
        : value;
    });
  // Matches are the server's own work, and are not pushed at every change.
  for (const document of areas
    .flatMap((area) => area.documents ?? [])
    .filter(({ name }) => name !== 'matches')) {
    expect(asShown(read(document)), document.name).toEqual(
      asShown((await document.fetch(client, undefined)).data),
    );
  }
}

test(
  `of ${WRITES} writes made in a storm, none is lost or doubled`,
  { timeout: 120_000 + WRITES * 60 },
  async () => {
    const world = await createWorld(SEED, PHONES);
    onTestFinished(world.stop);
    const phones = await Promise.all(world.delegates.map((delegate) => startPhone(world, delegate)));
    onTestFinished(() => phones.forEach(({ kill }) => kill()));
    await Promise.all(phones.map((phone) => phone.account().refreshAll()));

    const made = await storm(world, phones);
    const patiently = { timeout: 45_000, interval: 250 };
    await vi.waitFor(() => phones.forEach(expectNothingToSend), patiently);

    const refusals = new Map(
      phones.flatMap((phone) => phone.writes()).map(({ id, refusal }) => [id, refusal]),
    );
    // Only a meeting can be impossible here.
    expect([...refusals.values()].filter(({ code }) => !code.includes('busy'))).toEqual([]);
    await expectEachToHaveTakenEffectOnce(
      world.db,
      made.filter(({ id }) => !refusals.has(id)),
    );
    for (const phone of phones) await vi.waitFor(() => expectToAgreeWithServer(phone), patiently);
    expect([world.deadServers(), phones.flatMap(({ crashes }) => crashes)]).toEqual([0, []]);

    if (IS_LONG) console.table({ writes: made.length, refused: refusals.size, ...world.counts });
  },
);
