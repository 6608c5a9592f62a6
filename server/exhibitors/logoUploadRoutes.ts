import { logoChangeSchema } from '@brassard/domain/exhibitors/logoSchemas';
import { MAX_LOGO_BYTES } from '@brassard/domain/exhibitors/logos';
import { MINUTE } from '@brassard/domain/time/durations';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Caller } from '../auth/tokens';
import { spend } from '../database/rateLimit';
import { logStaffAction } from '../staff/log';
import { toLogoImage } from './logoImage';
import { setLogo } from './logoQueries';
import { exhibitorParams, requireOwnBooth } from './ownBooth';

/** Every phone at the congress fetches each new logo. */
const REP_UPLOADS = { name: 'logo', max: 20, windowMs: 10 * MINUTE };

const imageFrom = (body: unknown) => toLogoImage(Buffer.isBuffer(body) ? body : Buffer.alloc(0));

export const logoUploadRoutes: FastifyPluginAsyncZod = async (server) => {
  const { db } = server;

  // The body is the file. Its bytes say what it is, whatever type the sender names.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  const upload = {
    bodyLimit: MAX_LOGO_BYTES,
    schema: { params: exhibitorParams, response: { 200: logoChangeSchema } },
  };
  const forRep = { ...upload, config: { access: 'rep' }, onRequest: requireOwnBooth } as const;
  const forStaff = { ...upload, config: { access: 'staff' } } as const;

  const setAsRep = (id: string, image: Buffer | null) => db.transaction((trx) => setLogo(trx, id, image));

  const setAsStaff = (staff: Caller, id: string, image: Buffer | null) =>
    db.transaction(async (trx) => {
      const exhibitor = await setLogo(trx, id, image);
      await logStaffAction(trx, staff, image ? 'logoUploaded' : 'exhibitorEdited', exhibitor.name);
      return exhibitor;
    });

  server.put('/exhibitors/:id/logo', forRep, async ({ caller, params, body }) => {
    await spend(server, REP_UPLOADS, caller.id);
    return setAsRep(params.id, await imageFrom(body));
  });
  server.delete('/exhibitors/:id/logo', forRep, ({ params }) => setAsRep(params.id, null));

  server.put('/staff/exhibitors/:id/logo', forStaff, async ({ caller, params, body }) =>
    setAsStaff(caller, params.id, await imageFrom(body)),
  );
  server.delete('/staff/exhibitors/:id/logo', forStaff, ({ caller, params }) =>
    setAsStaff(caller, params.id, null),
  );
};
