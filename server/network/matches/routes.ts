import type { Track } from '@brassard/domain/congress/schemas';
import { matchSchema } from '@brassard/domain/network/schemas';
import { matchGrounds } from '@brassard/domain/network/score';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { ownRows } from '../../database/batchedRows';
import { languageOf } from '../../locales';
import { withPeople } from '../people/queries';
import { findBest } from './findBest';
import { reasonsInWords } from './inWords';
import { CANDIDATE_COLUMNS, type Viewer } from './shortlists';

const selectViewer = ownRows<Viewer & { now: string; tracks: Track[] }>(`
  select ${CANDIDATE_COLUMNS}, "profileSavedAt", now(), to_json(array(
    select track from unnest(interests) as interest, lateral (select * from tracks where id = interest offset 0) as track
    order by track.name
  )) as tracks
  from delegates where id = asked.id`);

export const matchRoutes: FastifyPluginAsyncZod = async (server) => {
  const { db } = server;

  server.get(
    '/matches',
    { config: { access: 'delegate' }, schema: { response: { 200: z.array(matchSchema) } } },
    async (request) => {
      const [viewer] = await selectViewer(db, request.caller.id);
      if (!viewer?.interests.length) return [];

      const { shown, computedAt } = await findBest(db, viewer, viewer.now);
      const inWords = reasonsInWords(viewer.tracks, languageOf(request));
      return (await withPeople(db, viewer.id, shown, ({ id }) => id)).flatMap(({ person }) => {
        if (!person.profile) return [];
        const grounds = matchGrounds(viewer, person.profile);
        return {
          delegateId: viewer.id,
          otherId: person.id,
          person,
          reasons: inWords(grounds),
          hidden: false,
          computedAt,
          ...grounds,
        };
      });
    },
  );
};
