import { randomUUID } from 'node:crypto';
import type { Answer, Connection, MeetingRequest, Thread } from '@brassard/domain/network/schemas';
import { toIso } from '@brassard/domain/time/clock';
import type { TestDelegate } from './factories';
import { at, type TestServer } from './testServer';

/** What delegates do with each other, through the API. */
export function networkActions({ as }: Pick<TestServer, 'as'>) {
  const ask = (from: TestDelegate, to: { id: string }, id: string = randomUUID()) =>
    as(from).post('/connections', { id, toId: to.id });

  const answer = (
    actor: TestDelegate,
    list: 'connections' | 'meetings',
    { id }: { id: string },
    status: Answer,
  ) => as(actor).patch(`/${list}/${id}`, { status });

  const invite = (
    from: TestDelegate,
    to: { id: string },
    clock: string,
    fields: Partial<MeetingRequest> = {},
  ) =>
    as(from).post('/meetings', {
      id: randomUUID(),
      inviteeId: to.id,
      start: toIso(at(clock)),
      durationMin: 30,
      place: 'Café',
      ...fields,
    });

  async function connect(from: TestDelegate, to: TestDelegate) {
    const connection = (await ask(from, to)).json<Connection>();
    await answer(to, 'connections', connection, 'accepted');
    const threads = (await as(from).get('/threads')).json<Thread[]>();
    return { connection, threadId: threads.find(({ person }) => person.id === to.id)?.id };
  }

  const read = async (viewer: TestDelegate, path: string) => (await as(viewer).get(path)).json();

  return { ask, answer, invite, connect, read };
}
