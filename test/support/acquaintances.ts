import { randomUUID } from 'node:crypto';
import { toIso } from '@brassard/domain/time/clock';
import type { Db } from '../../server/database/connect';
import { storeMessage } from '../../server/network/chat/storeMessage';
import { readThreads } from '../../server/network/chat/threads';
import { requestConnection } from '../../server/network/connections/changes';
import { answerMeeting, requestMeeting } from '../../server/network/meetings/changes';

type Someone = { id: string };

/** Connects two people straight in a test's database. */
export async function befriend(db: Db, one: Someone, other: Someone) {
  await requestConnection(db, one.id, { id: randomUUID(), toId: other.id }, Date.now());
  await requestConnection(db, other.id, { id: randomUUID(), toId: one.id }, Date.now());
  const threadId = (await readThreads(db, one.id)).find(({ person }) => person.id === other.id)?.id ?? '';
  const say = (sender: Someone, body: string) =>
    storeMessage(db, sender.id, { id: randomUUID(), threadId, body }, Date.now());
  return { threadId, say };
}

/** Gives two connected people an accepted meeting of half an hour. */
export async function bookMeeting(
  db: Db,
  organiser: Someone,
  invitee: Someone,
  start: number,
): Promise<void> {
  const id = randomUUID();
  const details = { durationMin: 30, place: 'Café', hallId: null, note: '' } as const;
  await requestMeeting(
    db,
    organiser.id,
    { ...details, id, inviteeId: invitee.id, start: toIso(start) },
    Date.now(),
  );
  await answerMeeting(db, invitee.id, id, 'accepted', Date.now());
}
