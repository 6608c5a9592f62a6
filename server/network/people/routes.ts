import { idSchema } from '@brassard/domain/fields';
import { peopleSearchSchema, personSchema } from '@brassard/domain/network/schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { spend } from '../../database/rateLimit';
import { notFound } from '../../refusal';
import { PEOPLE_SEARCHES } from '../limits';
import { readPeople } from './queries';
import { createPeopleFinder } from './search';

export const peopleRoutes: FastifyPluginAsyncZod = async (server) => {
  const { db } = server;
  const config = { access: 'delegate' } as const;
  const findPeople = createPeopleFinder(db);

  server.get(
    '/people',
    { config, schema: { querystring: peopleSearchSchema, response: { 200: z.array(personSchema) } } },
    async ({ caller, query }) => {
      await spend(server, PEOPLE_SEARCHES, caller.id);
      return findPeople(caller.id, query.q);
    },
  );

  server.get(
    '/people/:id',
    { config, schema: { params: z.object({ id: idSchema }), response: { 200: personSchema } } },
    async ({ caller, params }) => {
      const [person] = await readPeople(db, caller.id, [params.id]);
      if (!person?.name) throw notFound();
      return person;
    },
  );
};
