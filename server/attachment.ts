import type { FastifyReply } from 'fastify';

/** Answers with a download. The name goes into a header, so it must be one of ours, never a user's text. */
export const sendAttachment = (reply: FastifyReply, name: string, type: string, body: Buffer | string) =>
  reply.type(type).header('content-disposition', `attachment; filename="${name}"`).send(body);
