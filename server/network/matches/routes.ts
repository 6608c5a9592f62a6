import type { Track } from '@brassard/domain/congress/schemas';
import { matchSchema, type MatchGrounds } from '@brassard/domain/network/schemas';
import { matchGrounds } from '@brassard/domain/network/score';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { TFunction } from 'i18next';
import * as z from 'zod';
import { languageOf, translator } from '../../locales';
import { withPeople } from '../people/queries';
import { findBest } from './findBest';
import { CANDIDATE_COLUMNS, type Viewer } from './shortlists';

function inWords(grounds: MatchGrounds, tracks: Track[], t: TFunction): string[] {
  const reasons: string[] = tracks
    .filter(({ id }) => grounds.sharedInterests.includes(id))
    .map(({ name }) => t('network.reasons.interest', { name }));
  if (grounds.goalPairing) reasons.push(t(`network.reasons.${grounds.goalPairing}`));
  return [...reasons, t(grounds.rolesDiffer ? 'network.reasons.otherRole' : 'network.reasons.sameRole')];
}

export const matchRoutes: FastifyPluginAsyncZod = async (server) => {
  const { db } = server;

  server.get(
    '/matches',
    { config: { access: 'delegate' }, schema: { response: { 200: z.array(matchSchema) } } },
    async (request) => {
      const viewer = await db('delegates')
        .where({ id: request.caller.id })
        .first<(Viewer & { now: string }) | undefined>(
          ...CANDIDATE_COLUMNS,
          'profileSavedAt',
          db.raw('now()'),
        );
      if (!viewer?.interests.length) return [];

      const [{ shown, computedAt }, tracks] = await Promise.all([
        findBest(db, viewer, viewer.now),
        db<Track>('tracks').whereIn('id', viewer.interests).orderBy('name'),
      ]);
      const t = translator(languageOf(request));
      return (await withPeople(db, viewer.id, shown, ({ id }) => id)).flatMap(({ person }) => {
        if (!person.profile) return [];
        const grounds = matchGrounds(viewer, person.profile);
        const reasons = inWords(grounds, tracks, t);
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
