import { randomUUID } from 'node:crypto';
import type { Session } from '@brassard/domain/agenda/schemas';
import type { Workshop } from '@brassard/domain/cme/staffSchemas';
import { toMillis } from '@brassard/domain/time/clock';
import { MINUTE, SECOND } from '@brassard/domain/time/durations';
import { checkIn } from '../../server/cme/checkIn';
import type { Db } from '../../server/database/connect';
import { chance } from './chance';
import story from './data/story.json' with { type: 'json' };

interface Member {
  id: string;
  registrantId: string;
  name: string;
  interests: string[];
  createdAt: string;
}

const readCrowd = (db: Db) => db<Member>('delegates').whereNot({ name: story.delegate }).orderBy('name');

function appeal({ trackId, speakerNames, title }: Session, { interests }: Member): number {
  const isHeadline = story.stars.some((star) => star.title === title);
  const fit = trackId && interests.includes(trackId) ? 0.14 : 0.01;
  return fit + (isHeadline ? 0.1 + 0.06 * speakerNames.length : 0);
}

export async function addPastStars(db: Db, sessions: Session[]): Promise<void> {
  const stars = (await readCrowd(db)).flatMap((member) =>
    sessions
      .filter((session) => chance(member.name, session.title) < appeal(session, member))
      .filter(
        (session, index, wanted) => !wanted.slice(0, index).some(({ title }) => title === session.title),
      )
      .map(({ id }) => ({ delegateId: member.id, sessionId: id, addedAt: member.createdAt })),
  );
  await db('agendaItems').insert(stars);
}

const SHARE_OF_PLACES_TAKEN = 0.7;
const QUEUE_FORMS = 10 * MINUTE;
const BETWEEN_SCANS = 20 * SECOND;

/** Lets a queue through each finished workshop's door, at the time that it ran. */
export async function addPastAttendance(db: Db, workshops: Workshop[]): Promise<void> {
  const delegate = await db<Member>('delegates').where({ name: story.delegate });
  const waiting = (await readCrowd(db).whereNot('role', 'industry')).sort(
    (a, b) => chance(a.name) - chance(b.name),
  );

  function queueFor({ title, capacity }: Workshop): Member[] {
    const places = capacity ?? 0;
    if (title === story.foundFull) return [...waiting.splice(0, places), ...delegate];
    return [
      ...(story.attended.includes(title) ? delegate : []),
      ...waiting.splice(0, places * SHARE_OF_PLACES_TAKEN),
    ];
  }

  await Promise.all(
    workshops.map(async (workshop) => {
      for (const [place, { registrantId }] of queueFor(workshop).entries()) {
        const at = toMillis(workshop.start) - QUEUE_FORMS + place * BETWEEN_SCANS;
        await checkIn(db, registrantId, { id: randomUUID(), code: workshop.checkInCode }, at);
      }
    }),
  );
}
