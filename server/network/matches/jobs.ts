import { venueTime } from '@brassard/domain/time/venueTime';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { readCongressSummary } from '../../congress/queries';
import { matchSavedProfiles } from './recompute';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      matchSavedProfiles: object;
      matchNightly: object;
    }
  }
}

export const NIGHTLY_HOUR = '04';

export const matchJobs: FastifyPluginAsyncZod = async ({ db, clock, jobs, chores }) => {
  jobs.define('matchSavedProfiles', () => db.transaction(matchSavedProfiles));

  // The schedule is in UTC, so the job comes every hour and works only in the venue's night.
  jobs.define(
    'matchNightly',
    async () => {
      const { timeZone } = await readCongressSummary(db);
      if (venueTime(timeZone).clock(clock.now()).startsWith(NIGHTLY_HOUR))
        await chores.ofStaff.run('matchEveryone', null);
    },
    '5 * * * *',
  );
};
