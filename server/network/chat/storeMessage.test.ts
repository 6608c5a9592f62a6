import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { networkActions } from '../../../test/support/network';
import { startTestServer } from '../../../test/support/testServer';
import { connect as connectPool } from '../../database/connect';
import { storeMessage } from './storeMessage';

const { as, make, db, settings, clock, stop } = await startTestServer();
const otherProcess = connectPool(settings.DATABASE_URL);
afterAll(() => otherProcess.destroy().then(stop));

async function pair() {
  const [ada, ben] = [
    await make.delegate({ discoverable: true }),
    await make.delegate({ discoverable: true }),
  ];
  return { ada, ben, ...(await networkActions({ as }).connect(ada, ben)) };
}
const pairs = await Promise.all(Array.from({ length: 6 }, pair));
const say = (pool, sender, threadId, body) =>
  storeMessage(pool, sender.id, { id: randomUUID(), threadId, body }, clock.now());

test('messages that two processes store in many threads at once are numbered without gap or repeat', async () => {
  const rounds = Array.from({ length: 10 }, () => [
    ...pairs.map(({ ada, threadId }) => say(db, ada, threadId, 'Hello')),
    ...pairs.toReversed().map(({ ben, threadId }) => say(otherProcess, ben, threadId, 'Hello')),
  ]);
  const messages = await Promise.all(rounds.flat());

  for (const { ada, threadId } of pairs) {
    const positions = messages.filter((one) => one.threadId === threadId).map(({ position }) => position);
    expect(positions.sort((a, b) => a - b)).toEqual(Array.from({ length: 20 }, (_, index) => index + 1));
    expect((await as(ada).get('/threads')).json()).toMatchObject([
      { revision: 20, lastMessage: { position: 20 } },
    ]);
  }
});

test('messages that are stored together each get their own verdict', async () => {
  const [one, two, three] = pairs;
  expect(
    await Promise.all([
      say(db, one.ada, two.threadId, 'Not my thread'),
      say(db, one.ada, one.threadId, 'Half an emoji \ud83d'),
      say(db, three.ben, three.threadId, 'A "quote" and a \\u0000'),
    ]),
  ).toMatchObject([
    'chat_not_allowed',
    { body: 'Half an emoji \ufffd' },
    { body: 'A "quote" and a \\u0000' },
  ]);
});
