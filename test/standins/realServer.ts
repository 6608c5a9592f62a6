import { createHttp } from '../../app/services/http';
import type { SocketEvents } from '../../app/services/services';
import { openWebSocket } from '../../app/services/socket';
import type { TestServer } from '../support/testServer';
import { SAMPLE_NOW, sampleCongress } from './sampleCongress';

const TABLES = ['attendances', 'registrants', 'sessions', 'exhibitors', 'stages', 'halls', 'tracks'];

/** Leaves a real server with just the sample congress, and reaches it through the app's real services. */
export async function withSampleCongress({ db, make, clock, mails, url }: TestServer) {
  const { congress, sessions, doorCodes, exhibitors, delegates } = sampleCongress;
  const { tracks, halls, stages, utcOffsets: _workedOut, ...summary } = congress;
  clock.set(SAMPLE_NOW);
  for (const table of TABLES) await db(table).delete();

  await make.congress(summary);
  for (const [table, rows] of Object.entries({ tracks, halls, stages, sessions }))
    await db(table).insert(rows);
  await db('doorCodes').delete();
  await db('doorCodes').insert(Object.entries(doorCodes).map(([code, sessionId]) => ({ code, sessionId })));
  for (const { boothCode, hallId, logoPath, reps, ...stored } of exhibitors) await make.exhibitor(stored);
  for (const { authUserId, ...stored } of delegates) await make.delegate(stored);

  return {
    clock,
    http: createHttp(url),
    openSocket: (events: SocketEvents) => openWebSocket(url, events),
    codeSentTo: (email: string) => mails.findLast(({ to }) => to === email)?.text.match(/\d{6}/)?.[0] ?? '',
  };
}
