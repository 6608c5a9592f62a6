import type { FastifyInstance } from 'fastify';
import { clearIncident, raiseIncident } from '../staff/incidents';
import { renderLetter, type Letter } from './letter';

/** Says whether the mail server took the letter. Staff see a failure until a later letter goes out. */
export async function sendLetter(server: FastifyInstance, letter: Letter): Promise<boolean> {
  try {
    await server.mailer.send(renderLetter(letter));
  } catch (error) {
    server.log.error('a mail could not be sent');
    await raiseIncident(server, 'mailFailing', error instanceof Error ? error.message : '');
    return false;
  }
  await clearIncident(server, 'mailFailing');
  return true;
}
