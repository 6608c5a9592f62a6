import type { CongressSummary } from '@brassard/domain/congress/schemas';
import type { InboxItem } from '@brassard/domain/inbox/schemas';
import { meetingSpan } from '@brassard/domain/network/meetings';
import { toIso } from '@brassard/domain/time/clock';
import { DAY, MINUTE } from '@brassard/domain/time/durations';
import type { FastifyInstance } from 'fastify';
import type { Db } from '../database/connect';
import { addJob } from '../database/jobQueue';
import { readCongressSummary } from '../congress/queries';
import { translator } from '../locales';
import { sendLetter } from '../mail/sendLetter';
import { readMeetings } from '../network/meetings/queries';
import { digestLetter, MAILED_KINDS, type Reader, type Plan } from './digestLetter';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      mailDigests: object;
    }
  }
}

const UNSEEN_FOR = 10 * MINUTE;
const STALE_AFTER = DAY;
/** A run hands the rest to a new job, so that an announcement to everyone does not hold up other jobs. */
const READERS_IN_A_RUN = 100;
/** Mail servers limit connections, and sign-in codes must always find one free. */
const MAILS_AT_ONCE = 2;

const toMail = (db: Db, now: number) =>
  db('inboxItems')
    .where({ seenAt: null, mailedAt: null })
    .where('inboxItems.createdAt', '>', toIso(now - STALE_AFTER))
    .whereRaw(`notice->>'kind' = any(?)`, [MAILED_KINDS])
    .whereRaw(`coalesce("nextMailTryAt" <= ?, true)`, [toIso(now)]);

const findReaders = (db: Db, now: number) =>
  db('delegates')
    .join('registrants', 'registrants.id', 'registrantId')
    .where({ mailDigest: true, withdrawnAt: null })
    .whereIn(
      'delegates.id',
      toMail(db, now)
        .where('inboxItems.createdAt', '<=', toIso(now - UNSEEN_FOR))
        .select('delegateId'),
    )
    .select<Reader[]>('delegates.id', 'email', 'language')
    .limit(READERS_IN_A_RUN);

/**
 * Claimed items are hidden from other processes. If the mail fails or this process dies, they come back once
 * they are twice as old.
 */
const claimItems = (db: Db, delegateId: string, now: number) =>
  db
    .with(
      'claimed',
      toMail(db, now)
        .where({ delegateId })
        .update({
          nextMailTryAt: db.raw(
            `greatest(?::timestamptz + (? - "createdAt"), ?)`,
            [now, now, now + UNSEEN_FOR].map(toIso),
          ),
        })
        .returning('*'),
    )
    .select<InboxItem[]>('*')
    .from('claimed')
    .orderBy('arrival', 'desc');

async function readPlans(db: Db, { id: delegateId, language }: Reader): Promise<Plan[]> {
  const starred = await db('sessions')
    .whereIn('id', db('agendaItems').where({ delegateId }).select('sessionId'))
    .select<Plan[]>('id', 'title', 'start', 'end', 'cancelled')
    .orderBy('start');
  const meetings = (await readMeetings(db, delegateId))
    .filter(({ status }) => status === 'accepted')
    .map((meeting) => ({
      id: meeting.id,
      title: translator(language)('inbox.mail.meeting', { name: meeting.person.name }),
      ...meetingSpan(meeting),
    }));
  return [...starred, ...meetings];
}

/** Says whether the reader has been dealt with. */
async function mailDigest(
  server: FastifyInstance,
  congress: CongressSummary,
  reader: Reader,
): Promise<boolean> {
  const { db, clock, settings } = server;
  const items = await claimItems(db, reader.id, clock.now());
  const plans = await readPlans(db, reader);
  const letter = digestLetter({ reader, items, plans, congress, publicUrl: settings.PUBLIC_URL });
  if (letter && !(await sendLetter(server, letter))) return false;

  const ids = items.map(({ id }) => id);
  await db('inboxItems')
    .whereIn('id', ids)
    .update({ mailedAt: toIso(clock.now()) });
  return true;
}

/** Sends one mail to each delegate who has left a change, a meeting request or an announcement unseen. */
export async function mailDigests(server: FastifyInstance): Promise<void> {
  const readers = await findReaders(server.db, server.clock.now());
  if (readers.length === 0) return;
  const congress = await readCongressSummary(server.db);

  for (let first = 0; first < readers.length; first += MAILS_AT_ONCE) {
    const group = readers.slice(first, first + MAILS_AT_ONCE);
    const sent = await Promise.all(group.map((reader) => mailDigest(server, congress, reader)));
    // The mail server may be down. The others wait for the next minute's run.
    if (!sent.includes(true)) return;
  }
  if (readers.length === READERS_IN_A_RUN) await addJob(server.db, 'mailDigests', {}, { key: 'mailDigests' });
}
