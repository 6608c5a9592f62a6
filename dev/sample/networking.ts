import { randomUUID } from 'node:crypto';
import type { Hall } from '@brassard/domain/congress/schemas';
import type { Thread } from '@brassard/domain/network/schemas';
import { toMillis } from '@brassard/domain/time/clock';
import { storeMessage } from '../../server/network/chat/storeMessage';
import { actAs, type Target } from './accounts';
import type { SampleCalendar } from './calendar';
import { finder } from './content';
import story from './data/story.json' with { type: 'json' };

interface Approach {
  from: string;
  to: string;
  answer?: string;
}

export async function playNetworking(target: Target, calendar: SampleCalendar, halls: Hall[]): Promise<void> {
  const both = ({ from, to }: Approach) => Promise.all([actAs(target, from), actAs(target, to)]);

  async function approach(path: string, step: Approach, bodyFor: (otherId: string) => object): Promise<void> {
    const [sender, other] = await both(step);
    const id = randomUUID();
    await sender.post(path, { id, ...bodyFor(other.id) });
    if (step.answer) await other.patch(`${path}/${id}`, { status: step.answer });
  }

  for (const connection of story.connections)
    await approach('/connections', connection, (toId) => ({ toId }));
  for (const meeting of story.meetings) {
    await approach('/meetings', meeting, (inviteeId) => ({
      ...meeting,
      inviteeId,
      hallId: halls.find(({ name }) => name === meeting.place)?.id,
      start: calendar.at(meeting.at),
    }));
  }
  await approach('/reports', story.report, (personId) => ({ ...story.report, personId }));

  for (const { at, body, unread, ...step } of story.messages) {
    const [sender, recipient] = await both(step);
    const { id: threadId } = finder(
      await sender.get<Thread[]>('/threads'),
      ({ person }) => person.id,
    )(recipient.id);
    const draft = { id: randomUUID(), threadId, body };
    const message = await storeMessage(target.db, sender.id, draft, toMillis(calendar.at(at)));
    if (typeof message === 'string') throw new Error(`A sample message was refused: ${message}`);
    if (!unread) await recipient.put(`/threads/${threadId}/read`, { position: message.position });
  }
}
