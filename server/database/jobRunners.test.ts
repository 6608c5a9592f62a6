import { expect, onTestFinished, test, vi } from 'vitest';
import { eventually, holdTable } from '../../test/support/heldTable';
import { startTestServer } from '../../test/support/testServer';
import { addJob } from './jobQueue';
import { RUNNER_BEAT } from './jobRunners';

test('a job that a killed process held runs again, and one that is merely slow does not', async () => {
  const intervals = vi.spyOn(globalThis, 'setInterval');
  const { db, make, mails, stop } = await startTestServer();
  const [beatNow] = intervals.mock.calls.findLast(([, delay]) => delay === RUNNER_BEAT);
  intervals.mockRestore();
  onTestFinished(stop);
  const { id: registrantId } = await make.registrant();
  const jobs = (trx = db) => trx('graphile_worker._private_jobs').whereRaw(`payload ->> 'email' is not null`);

  const incidents = await holdTable(db, 'incidents');
  await addJob(db, 'tellOldAddress', { registrantId, email: 'slow@example.org' });
  await incidents.reached();
  await db.transaction(async (trx) => {
    await addJob(trx, 'tellOldAddress', { registrantId, email: 'orphan@example.org' });
    await jobs(trx).whereNull('locked_by').update({ locked_by: 'killed' });
    await jobs(trx).update({ locked_at: trx.raw(`now() - interval '61 seconds'`) });
  });

  await beatNow();
  await eventually(() => expect(mails).toHaveLength(2));
  await incidents.release();
  await eventually(async () => expect(await jobs()).toEqual([]));
  expect(mails.map(({ to }) => to)).toEqual(['slow@example.org', 'orphan@example.org']);
});
