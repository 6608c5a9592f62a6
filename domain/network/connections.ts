import type { CongressSummary } from '../congress/schemas';
import { toMillis } from '../time/clock';
import { addDays } from '../time/days';
import { venueTime } from '../time/venueTime';
import type { Answer, Connection } from './schemas';

export type ConnectionRecord = Omit<Connection, 'person'>;

/** To its sender, a declined request is still waiting. */
export const isUnaccepted = ({ status }: ConnectionRecord): boolean =>
  status === 'pending' || status === 'declined';

export const otherEnd = ({ fromId, toId }: ConnectionRecord, viewerId: string): string =>
  fromId === viewerId ? toId : fromId;

/** A request that is still open when the last day ends lapses then. */
export function hasExpired(
  connection: ConnectionRecord,
  { timeZone, lastDay }: Pick<CongressSummary, 'timeZone' | 'lastDay'>,
  now: number,
): boolean {
  if (!lastDay || !isUnaccepted(connection)) return false;
  const end = venueTime(timeZone).instantAt(addDays(lastDay, 1), '00:00');
  return toMillis(connection.updatedAt) < end && end <= now;
}

export const connectionAsSeen = (connection: ConnectionRecord, viewerId: string): ConnectionRecord =>
  connection.status === 'declined' && connection.fromId === viewerId
    ? { ...connection, status: 'pending' }
    : connection;

export type AnswerVerdict = 'allowed' | 'unchanged' | 'notYours' | 'tooLate';

/** Only the one who was asked accepts or declines. The sender cancels, and either removes a connection. */
export function judgeConnectionAnswer(
  connection: ConnectionRecord,
  actorId: string,
  answer: Answer,
): AnswerVerdict {
  const isSender = connection.fromId === actorId;
  if (isSender && answer !== 'cancelled') return 'notYours';
  if (connection.status === answer) return 'unchanged';
  if (answer === 'cancelled') return isSender || connection.status === 'accepted' ? 'allowed' : 'notYours';
  return isUnaccepted(connection) ? 'allowed' : 'tooLate';
}

/** A decline keeps the old time, or its sender could tell. */
export const answeredConnection = <Record extends ConnectionRecord>(
  connection: Record,
  status: Answer,
  at: string,
): Record => ({ ...connection, status, updatedAt: status === 'declined' ? connection.updatedAt : at });

type Relation = 'none' | 'incoming' | 'outgoing' | 'accepted';

export function relationOf(connection: Connection | undefined): Relation {
  if (!connection) return 'none';
  if (connection.status === 'accepted') return 'accepted';
  return connection.fromId === connection.person.id ? 'incoming' : 'outgoing';
}
