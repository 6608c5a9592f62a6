import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { toIso } from '@brassard/domain/time/clock';
import type { FastifyInstance } from 'fastify';
import { walletEnvironment } from '../../dev/walletKeys';
import { startDoors } from '../support/checkIns';
import { pavilion } from '../support/drawings';
import { logoFile } from '../support/exhibition';
import { networkActions } from '../support/network';
import { openSocket } from '../support/socketClient';
import { at, startTestServer } from '../support/testServer';

export type FurnishedServer = Awaited<ReturnType<typeof startFurnishedServer>>;

/**
 * A server with every optional route switched on and a record of every kind. The private ones are `owner`'s, who is
 * connected to `friend`. Neither is discoverable, and each text that they alone may read holds the word "private".
 */
export async function startFurnishedServer() {
  const routes: string[] = [];
  subscribe('fastify.initialization', (message) => {
    const { fastify } = message as { fastify: FastifyInstance };
    fastify.addHook('onRoute', ({ method, url }) => void routes.push(`${method} ${url}`));
  });
  const appLinks = {
    IOS_APP_ID: 'SAMPLETEAM.org.example',
    ANDROID_CERT_SHA256: Array(32).fill('AB').join(':'),
  };
  const webRoot = `${import.meta.dirname}/../../app/public`;
  const server = await startTestServer(
    { ...walletEnvironment(at('09:00', '2038-01-01')), ...appLinks },
    webRoot,
  );
  const { as, make, db, url } = server;
  const { connect, invite } = networkActions(server);
  const doors = await startDoors(server);

  const [track, hall, stage] = [
    await make.track('Burns'),
    await make.hall('Hall 1'),
    await make.stage('Stage A'),
  ];
  const [firm, rival] = [await make.exhibitor(), await make.exhibitor({ name: 'Rival Firm' })];
  const profile = { interests: [track.id], discoverable: true };
  const people = {
    owner: await make.delegate({ ...profile, name: 'Olive Owner', bio: 'private bio' }),
    friend: await make.delegate({ ...profile, name: 'Fred Friend', bio: 'private bio' }),
    keeper: await make.delegate({ ...profile, exhibitorId: firm.id }),
    stranger: await make.delegate(profile),
    rep: await make.delegate({ ...profile, exhibitorId: rival.id }),
    staff: await make.delegate({ ...profile, isStaff: true }),
  };
  const { owner, friend, keeper } = people;
  const { connection, threadId } = await connect(owner, friend);
  await db('delegates').whereIn('id', [owner.id, friend.id]).update({ discoverable: false });

  const [messageId, reportId] = [randomUUID(), randomUUID()];
  const socket = await openSocket(url, owner);
  socket.send({ type: 'message.send', id: messageId, threadId, body: 'private message' });
  await socket.next('message.ack');
  socket.close();

  const workshop = await doors.workshop({ start: at('09:00'), end: at('09:10') });
  const nextWorkshop = await doors.workshop({ start: at('09:10') });
  const attendance = (await doors.scan(owner, workshop)).json();
  for (const person of Object.values(people)) await doors.scan(person, workshop);
  await make.star(owner, workshop);
  await as(owner).put(`/agenda/notes/${workshop.id}`, { text: 'private session note' });
  await as(owner).patch(`/visits/${firm.id}`, { note: 'private booth note' });
  await as(friend).post('/reports', { id: reportId, personId: keeper.id, reason: 'spam', note: '' });

  const logo = (await logoFile('logo.png', 'navy')).buffer;
  const { logoPath } = (await doors.staff.put(`/staff/exhibitors/${rival.id}/logo`, logo)).json();
  const draft = (await doors.staff.post('/staff/venue/drafts', { drawings: [pavilion()] })).json();
  const meeting = (await invite(owner, friend, '14:00', { note: 'private meeting' })).json();

  return {
    ...server,
    ...{ routes, people, track, hall, stage, firm, workshop, nextWorkshop, logo, logoPath, draft, reportId },
    afternoon: toIso(at('15:00')),
    /** Knowing one of these must get an outsider nothing. */
    ids: {
      friend: friend.id,
      connection: connection.id,
      thread: String(threadId),
      message: messageId,
      meeting: String(meeting.id),
      attendance: String(attendance.id),
    },
  };
}
