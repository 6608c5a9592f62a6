import swagger from '@fastify/swagger';
import fastifyPlugin from 'fastify-plugin';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import type * as z from 'zod';
import manifest from '../package.json';

/** Routes declare zod schemas, which check requests, strip replies to their fields and make `/openapi.json`. */
export const schemas = fastifyPlugin(async (server) => {
  // The error handler words zod's own issues, so they are passed on whole.
  server.setValidatorCompiler<z.ZodType>(({ schema }) => (value) => {
    const result = schema.safeParse(value, { reportInput: true });
    return result.success ? { value: result.data } : { error: result.error };
  });
  server.setSerializerCompiler(serializerCompiler);

  await server.register(swagger, {
    openapi: {
      info: { title: 'Brassard', version: manifest.version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
      security: [{ token: [] }],
    },
    transform: jsonSchemaTransform,
  });
});
