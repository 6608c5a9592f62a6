import { toIso } from '@brassard/domain/time/clock';
import {
  MAX_DRAWINGS_MEGABYTES,
  planVersionSchema,
  venueDraftSchema,
  venueStateSchema,
  venueUploadSchema,
  type VenueState,
} from '@brassard/domain/venue/schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Caller } from '../auth/tokens';
import { readCongressSummary } from '../congress/queries';
import { languageOf, translator } from '../locales';
import { Refusal } from '../refusal';
import { logStaffAction } from '../staff/log';
import { buildInThread } from './buildInThread';
import { saveLinksByName } from './links';
import { readPlan, savePlan } from './plans';
import { readVenueState } from './queries';

/** Each build may use a core and much memory, so a process runs only so many at once. */
const BUILDS_AT_ONCE = 2;

export const publishRoutes: FastifyPluginAsyncZod = async (server) => {
  const { db, clock } = server;
  const config = { access: 'staff' } as const;
  const response = { 200: venueStateSchema };
  let building = 0;

  const putInUse = (caller: Caller, version: string | null): Promise<VenueState> =>
    db.transaction(async (trx) => {
      const { levels, places } = await readPlan(trx, version);
      const changed = await trx('venue')
        .whereRaw('version is distinct from ?', [version])
        .orWhereNull('decidedAt')
        .update({ version, decidedAt: toIso(clock.now()) });
      if (changed) {
        await saveLinksByName(trx);
        const { venueName, name } = await readCongressSummary(trx);
        const size = { levels: levels.length, places: places.length };
        await logStaffAction(
          trx,
          caller,
          version ? 'venuePublished' : 'venueConfirmed',
          venueName || name,
          size,
        );
      }
      return readVenueState(trx);
    });

  server.post(
    '/staff/venue/drafts',
    {
      config,
      bodyLimit: MAX_DRAWINGS_MEGABYTES * 2 ** 20,
      schema: { body: venueUploadSchema, response: { 200: venueDraftSchema } },
    },
    async (request) => {
      if (building >= BUILDS_AT_ONCE)
        throw new Refusal(429, 'venue.errors.builder_busy', { retryAfterSeconds: 5 });
      building++;
      const outcome = await buildInThread(request.body.drawings).finally(() => building--);
      if ('venue' in outcome)
        return { version: await savePlan(db, outcome.venue, clock.now()), problems: [] };

      const t = translator(languageOf(request));
      const problems = outcome.problems.map((problem) => ({
        ...problem,
        message: t(`venue.problems.${problem.code}`, { replace: problem }),
      }));
      return { version: null, problems };
    },
  );

  server.post(
    '/staff/venue/publish',
    { config, schema: { body: z.object({ version: planVersionSchema }), response } },
    ({ caller, body }) => putInUse(caller, body.version),
  );

  server.post('/staff/venue/confirm', { config, schema: { response } }, ({ caller }) =>
    putInUse(caller, null),
  );
};
