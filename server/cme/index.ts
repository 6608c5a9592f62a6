import type { ChangedFrame } from '@brassard/domain/sync/documents';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { delegateRoutes } from './delegateRoutes';
import { fileRoutes } from './fileRoutes';
import { staffRoutes } from './staffRoutes';

declare module '../sync/events' {
  interface BusEvents {
    /** Carries the delegate's id. The database's triggers send it. */
    attendanceChanged: string;
  }
}

export const cme: FastifyPluginAsyncZod = async (server) => {
  await server.register(delegateRoutes);
  await server.register(staffRoutes);
  await server.register(fileRoutes);

  server.bus.on('attendanceChanged', (delegateId) => {
    server.changeLog.note([delegateId], ['attendance']);
    for (const phone of server.sockets.of(delegateId))
      phone.send<ChangedFrame>({ type: 'changed', documents: ['attendance'], spreadMs: 0 });
  });
};
