import {
  delegateSchema,
  preferencesSchema,
  profileSchema,
  profileSchemaFor,
} from '@brassard/domain/account/schemas';
import { MINUTE } from '@brassard/domain/time/durations';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { spend, type RateLimit } from '../database/rateLimit';
import { afterProfileSaved } from '../network/profileSaved';
import { tellChanged } from '../sync/events';
import { readDelegate } from './queries';

/** Each save has matches worked out again, and makes other phones fetch the new profile. */
const PROFILE_SAVES: RateLimit = { name: 'profile', max: 120, windowMs: MINUTE };

export const profileRoutes: FastifyPluginAsyncZod = async (server) => {
  const { db } = server;
  const config = { access: 'delegate' } as const;
  const response = { 200: delegateSchema };

  server.get('/me', { config, schema: { response } }, ({ caller }) => readDelegate(db, caller.id));

  server.put('/me', { config, schema: { body: profileSchema, response } }, async ({ caller, body }) => {
    await spend(server, PROFILE_SAVES, caller.id);
    const trackIds = new Set(await db('tracks').pluck<string[]>('id'));
    // A profile saved offline may name a track that has gone since.
    const interests = [...new Set(body.interests)].filter((id) => trackIds.has(id));
    const profile = profileSchemaFor(trackIds.size).parse({
      ...body,
      interests,
      goals: [...new Set(body.goals)],
    });

    return db.transaction(async (trx) => {
      await trx('delegates')
        .where({ id: caller.id })
        .update({ ...profile, profileComplete: true });
      await afterProfileSaved(trx, caller.id);
      await tellChanged(trx, [caller.id], 'me', 'matches');
      return readDelegate(trx, caller.id);
    });
  });

  server.put(
    '/me/preferences',
    { config, schema: { body: preferencesSchema, response } },
    async ({ caller, body }) => {
      await db('delegates').where({ id: caller.id }).update(body);
      // The last two give their reasons in the reader's language.
      await tellChanged(db, [caller.id], 'me', 'matches', 'attendance');
      return readDelegate(db, caller.id);
    },
  );
};
