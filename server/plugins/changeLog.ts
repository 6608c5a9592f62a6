import { randomUUID } from 'node:crypto';
import fastifyPlugin from 'fastify-plugin';
import { createChangeLog, MARK_INTERVAL, type ChangeLog } from '../sync/changeLog';
import { isChange, publish } from '../sync/events';

declare module 'fastify' {
  interface FastifyInstance {
    /** An area that tells phones of a change through an event of its own must also `note` it here. */
    changeLog: Pick<ChangeLog, 'note' | 'since'>;
  }
}

export const changeLog = fastifyPlugin(async (server) => {
  const { bus, db } = server;
  const log = createChangeLog();
  server.decorate('changeLog', log);

  bus.on('mark', log.noteMark);
  bus.onGap(log.forgetMarks);
  bus.on('documentChanged', log.noteForEveryone);
  bus.on('changedQuietly', ({ delegateId, documents }) => log.note([delegateId], documents));
  bus.on('frame', ({ delegateIds, frame }) => {
    if (isChange(frame)) log.note(delegateIds, frame.documents);
  });

  const mark = () => publish(db, 'mark', randomUUID());
  await mark();
  const timer = setInterval(
    () => mark().catch((err: Error) => server.log.debug({ err }, 'a mark could not be set')),
    MARK_INTERVAL,
  );
  server.addHook('onClose', async () => clearInterval(timer));
});
