import { randomUUID } from 'node:crypto';
import type { Session } from '@brassard/domain/agenda/schemas';
import type { Stage } from '@brassard/domain/congress/schemas';
import type { Exhibitor } from '@brassard/domain/exhibitors/schemas';
import type { InboxItem } from '@brassard/domain/inbox/schemas';
import { actAs, type Target } from './accounts';
import type { SampleCalendar } from './calendar';
import { finder } from './content';
import story from './data/story.json' with { type: 'json' };

interface Published {
  sessions: Session[];
  stages: Stage[];
  exhibitors: Exhibitor[];
}

/** The lived-in account plans its congress and reads its inbox. Then staff move one of its sessions. */
export async function playPlans(
  target: Target,
  calendar: SampleCalendar,
  published: Published,
): Promise<void> {
  const run = finder(published.sessions, ({ title, start }) => `${title} at ${start}`);
  const idOf = ({ title, at }: { title: string; at: string }) => run(`${title} at ${calendar.at(at)}`).id;
  const exhibitor = finder(published.exhibitors, ({ name }) => name);
  const stage = finder(published.stages, ({ name }) => name);
  const delegate = await actAs(target, story.delegate);
  const desk = await actAs(target, story.colleague);

  for (const star of story.stars) {
    await delegate.put(`/agenda/${idOf(star)}`);
    if (star.note) await delegate.put(`/agenda/notes/${idOf(star)}`, { text: star.note });
  }
  for (const { firm, ...marks } of story.visits) {
    await delegate.patch(`/visits/${exhibitor(firm).id}`, { saved: true, ...marks });
  }

  await desk.post('/staff/announcements', { id: randomUUID(), ...story.announcement });
  const inbox = await delegate.get<InboxItem[]>('/inbox');
  await delegate.post('/inbox/seen', { ids: inbox.map(({ id }) => id) });
  await desk.patch(`/staff/sessions/${idOf(story.moved)}`, { stageId: stage(story.moved.stage).id });
}
