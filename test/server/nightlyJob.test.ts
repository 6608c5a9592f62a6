import { setTimeout as pause } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { matchEveryone } from '../../server/network/matches/recompute';
import { at, startTestServer } from '../support/testServer';

vi.mock('../../server/network/matches/recompute', { spy: true });

test('when the venue’s night comes, one of two servers works out the matches', async () => {
  // In the past, because PostgreSQL's own clock says when a job is due.
  const due = at('04:05', '2020-05-12');
  vi.setSystemTime(due - 50);
  onTestFinished(() => vi.useRealTimers());
  const one = await startTestServer();
  const other = await startTestServer({ DATABASE_URL: one.settings.DATABASE_URL });
  onTestFinished(() => other.stop().then(one.stop));
  const marks = [one, other].map(({ server, clock }) => {
    clock.set(due);
    return vi.spyOn(server.log, 'debug');
  });

  // Both schedules are waiting for the minute, and look again every 50 ms.
  while (marks.some(({ mock }) => mock.calls.length === 0)) await pause(20);
  expect(matchEveryone).not.toHaveBeenCalled();
  vi.setSystemTime(due);
  do await pause(200);
  while (matchEveryone.mock.calls.length === 0 || (await one.db('graphile_worker.jobs').first()));
  expect(matchEveryone).toHaveBeenCalledOnce();
});
