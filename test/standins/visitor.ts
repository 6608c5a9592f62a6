import { randomUUID } from 'node:crypto';
import type { Delegate, SignedIn } from '@brassard/domain/account/schemas';
import type { Answer, Meeting, Thread } from '@brassard/domain/network/schemas';
import type { Frame } from '@brassard/domain/sync/documents';
import { toIso } from '@brassard/domain/time/clock';
import type { HttpReply, HttpRequest, Services } from '../../app/services/services';
import { berlin } from '../support/programme';

interface Reachable extends Pick<Services, 'http' | 'openSocket'> {
  codeSentTo(email: string): string;
}

type Visitor = Awaited<ReturnType<typeof visit>>;

/** Signs someone in, to act without the app on the real server or its stand-in alike. */
export async function visit({ http, openSocket, codeSentTo }: Reachable, { email }: Pick<Delegate, 'email'>) {
  await http({ method: 'POST', path: '/auth/request-code', body: { email } });
  const verified = await http({
    method: 'POST',
    path: '/auth/verify',
    body: { email, code: codeSentTo(email) },
  });
  const signedIn = verified.body as SignedIn;
  const { token, delegate } = signedIn;

  const send = <Body>(
    method: HttpRequest['method'],
    path: string,
    body?: unknown,
    more?: Partial<HttpRequest>,
  ) =>
    http({
      ...more,
      method,
      path,
      body,
      headers: { ...more?.headers, authorization: `Bearer ${token}` },
    }) as Promise<HttpReply<Body>>;
  const read = async <Body>(path: string) => (await send<Body>('GET', path)).body;

  /** Opens a socket, and waits until the server is ready. `heard` ends with how the socket closed. */
  const listen = () =>
    new Promise<{ heard: Frame[]; say(threadId: string, body: string, id?: string): string }>((resolve) => {
      const heard: (Frame & { code?: number })[] = [];
      const socket = openSocket({
        onOpen: () => socket.send(JSON.stringify({ type: 'auth', token })),
        onClose: (code) => heard.push({ type: 'closed', code }),
        onMessage(text) {
          heard.push(JSON.parse(text) as Frame);
          resolve({ heard, say });
        },
      });
      function say(threadId: string, body: string, id: string = randomUUID()): string {
        socket.send(JSON.stringify({ type: 'message.send', id, threadId, body }));
        return id;
      }
    });

  return {
    id: delegate.id,
    signedIn,
    send,
    read,
    listen,
    ask: (to: { id: string }, id: string = randomUUID()) =>
      send<{ id: string }>('POST', '/connections', { id, toId: to.id }),
    answer: (list: 'connections' | 'meetings', { id }: { id: string }, status: Answer) =>
      send('PATCH', `/${list}/${id}`, { status }),
    /** For half an hour on the first day. */
    invite: (to: { id: string }, clock: string, id: string = randomUUID()) =>
      send<Meeting>('POST', '/meetings', {
        id,
        inviteeId: to.id,
        start: toIso(berlin(clock)),
        durationMin: 30,
        place: 'Café',
      }),
  };
}

/** Gives their thread's id. */
export async function connect(one: Visitor, other: Visitor): Promise<string | undefined> {
  await other.answer('connections', (await one.ask(other)).body, 'accepted');
  return (await one.read<Thread[]>('/threads')).find(({ person }) => person.id === other.id)?.id;
}

export async function meet(organiser: Visitor, invitee: Visitor, clock: string): Promise<Meeting> {
  const { body } = await organiser.invite(invitee, clock);
  await invitee.answer('meetings', body, 'accepted');
  return body;
}
