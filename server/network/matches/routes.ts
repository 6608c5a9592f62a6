import type { Track } from '@brassard/domain/congress/schemas';
import { matchSchema } from '@brassard/domain/network/schemas';
import { matchGrounds } from '@brassard/domain/network/score';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { languageOf } from '../../locales';
import { withPeople } from '../people/queries';
import { findBest } from './findBest';
import { inWords } from './inWords';
import { candidateColumns, type Viewer } from './shortlists';

export const matchRoutes: FastifyPluginAsyncZod = async (server) => {
  const { db } = server;

  server.get(
    '/matches',
    { config: { access: 'delegate' }, schema: { response: { 200: z.array(matchSchema) } } },
    async (request) => {
      const viewer = await db('delegates')
        .where({ id: request.caller.id })
        .first<(Viewer & { now: string }) | undefined>(
          candidateColumns(db),
          'profileSavedAt',
          db.raw('now()'),
        );
      if (!viewer?.interests.length) return [];

      const [{ shown, computedAt }, tracks] = await Promise.all([
        findBest(db, viewer, viewer.now),
        db<Track>('tracks').whereIn('id', viewer.interests).orderBy('name'),
      ]);
      return (await withPeople(db, viewer.id, shown, ({ id }) => id)).flatMap(({ person }) => {
        if (!person.profile) return [];
        const grounds = matchGrounds(viewer, person.profile);
        const reasons = inWords(grounds, tracks, languageOf(request));
        return {
          ...grounds,
          delegateId: viewer.id,
          otherId: person.id,
          person,
          reasons,
          hidden: false,
          computedAt,
        };
      });
    },
  );
};
