import { sessionSchema, type Session } from '@brassard/domain/agenda/schemas';
import type { Db } from '../database/connect';

const SESSION_COLUMNS = Object.keys(sessionSchema.shape).map((field) => `sessions.${field}`);

export const selectSessions = (db: Db) =>
  db('sessions')
    .select<Session[]>(SESSION_COLUMNS)
    .orderBy(['sessions.start', 'sessions.title', 'sessions.id']);
