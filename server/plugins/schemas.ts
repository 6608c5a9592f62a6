import { remembered } from '@brassard/domain/remembered';
import swagger from '@fastify/swagger';
import fastifyPlugin from 'fastify-plugin';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import manifest from '../package.json';

/** Six times as fast on a long list as zod's encoder. Each is compiled when first needed, to keep the start quick. */
const compiled = remembered((schema: z.ZodType) => z.compile(schema));

/** Routes declare zod schemas, which check requests, strip replies to their fields and make `/openapi.json`. */
export const schemas = fastifyPlugin(async (server) => {
  // The error handler words zod's own issues, so they are passed on whole.
  server.setValidatorCompiler<z.ZodType>(({ schema }) => (value) => {
    const result = schema.safeParse(value, { reportInput: true });
    return result.success ? { value: result.data } : { error: result.error };
  });
  server.setSerializerCompiler<z.ZodType>(({ schema }) => (reply) => {
    const result = compiled(schema).safeParse(reply);
    if (!result.success)
      throw new Error(`A reply does not fit its schema:\n${z.prettifyError(result.error)}`);
    return JSON.stringify(result.data);
  });

  await server.register(swagger, {
    openapi: {
      info: { title: 'Brassard', version: manifest.version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
      security: [{ token: [] }],
    },
    transform: jsonSchemaTransform,
  });
});
