import { idSchema } from '@brassard/domain/fields';
import { boothKey } from '@brassard/domain/venue/links';
import { boothLinkSchema, placeLinkSchema, venueStateSchema } from '@brassard/domain/venue/schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Caller } from '../auth/tokens';
import type { Db } from '../database/connect';
import { notFound, Refusal } from '../refusal';
import { logStaffAction } from '../staff/log';
import { readLinks, saveLinksByName } from './links';
import { readVenueState } from './queries';

export const linkRoutes: FastifyPluginAsyncZod = async (server) => {
  const config = { access: 'staff' } as const;
  const response = { 200: venueStateSchema };

  /** `save` stores the link, and gives the name of what was linked. */
  const link = (caller: Caller, placeId: string | null, save: (trx: Db) => Promise<string>) =>
    server.db.transaction(async (trx) => {
      const place = (await readLinks(trx)).links.place(placeId);
      if (placeId && !place) throw new Refusal(404, 'venue.errors.place_gone');
      await logStaffAction(trx, caller, 'placeLinked', await save(trx), { place: place?.name ?? null });
      return readVenueState(trx);
    });

  for (const table of ['halls', 'stages']) {
    server.put(
      `/staff/venue/${table}/:id`,
      { config, schema: { params: z.object({ id: idSchema }), body: placeLinkSchema, response } },
      ({ caller, params, body: { placeId } }) =>
        link(caller, placeId, async (trx) => {
          const [linked] = await trx(table)
            .where(params)
            .update({ floorPlanNodeId: placeId })
            .returning('name');
          if (!linked) throw notFound();
          await saveLinksByName(trx);
          return linked.name;
        }),
    );
  }

  server.put(
    '/staff/venue/booths',
    { config, schema: { body: boothLinkSchema, response } },
    ({ caller, body }) =>
      link(caller, body.placeId, async (trx) => {
        const key = { boothKey: boothKey(body) };
        if (body.placeId)
          await trx('boothLinks')
            .insert({ ...key, ...body })
            .onConflict('boothKey')
            .merge();
        else await trx('boothLinks').where(key).delete();
        return body.code;
      }),
  );
};
