import {
  answeredConnection,
  connectionAsSeen,
  hasExpired,
  isUnaccepted,
  judgeConnectionAnswer,
  otherEnd,
  type ConnectionRecord,
} from '@brassard/domain/network/connections';
import { mayConnect } from '@brassard/domain/network/privacy';
import { MATCHES_SHOWN, rankOf } from '@brassard/domain/network/ranking';
import {
  answerSchema,
  connectionRequestSchema,
  type Answer,
  type Connection,
  type Match,
} from '@brassard/domain/network/schemas';
import { matchGrounds } from '@brassard/domain/network/score';
import { toIso } from '@brassard/domain/time/clock';
import { reasonsInWords } from '../../server/network/matches/inWords';
import { takesEffect } from '../../server/network/pairs';
import { notFound, Refusal } from '../../server/refusal';
import { afterPairChanged, ownConnections, personFor, tiesTo } from './people';
import { withId } from './records';
import type { Call, Routes } from './route';

const shown = (call: Call, record: ConnectionRecord): Connection => ({
  ...connectionAsSeen(record, call.caller.id),
  person: personFor(call, otherEnd(record, call.caller.id)),
});

function answer(call: Call, record: ConnectionRecord, status: Answer): Connection {
  if (takesEffect(judgeConnectionAnswer(record, call.caller.id, status))) {
    Object.assign(record, answeredConnection(record, status, toIso(call.now)));
    if (status !== 'declined') afterPairChanged(call, otherEnd(record, call.caller.id));
  }
  return shown(call, record);
}

export const connectionRoutes: Routes = {
  'GET /avoided': () => [],

  'GET /matches'(call): Match[] {
    const { records, caller, language, now } = call;
    if (caller.interests.length === 0) return [];
    return records.accounts
      .filter((other) => other !== caller && other.discoverable && !tiesTo(call, other.id).connected)
      .sort((a, b) => rankOf(caller, b) - rankOf(caller, a))
      .slice(0, MATCHES_SHOWN)
      .map((other) => {
        const grounds = matchGrounds(caller, other);
        return {
          ...grounds,
          delegateId: caller.id,
          otherId: other.id,
          person: personFor(call, other.id),
          reasons: reasonsInWords(records.congress.tracks, language)(grounds),
          hidden: false,
          computedAt: toIso(now),
        };
      });
  },

  'GET /connections': (call) =>
    ownConnections(call)
      .filter((record) => !hasExpired(record, call.records.congress, call.now))
      .map((record) => shown(call, record))
      .filter(({ status }) => status === 'pending' || status === 'accepted'),

  'POST /connections'(call) {
    const { id, toId } = connectionRequestSchema.parse(call.body);
    const fromId = call.caller.id;
    if (toId === fromId) throw new Refusal(400, 'network.errors.yourself');
    if (!mayConnect(tiesTo(call, toId))) throw notFound();

    const standing = ownConnections(call).find(
      (one) => one.id === id || (otherEnd(one, fromId) === toId && one.status !== 'cancelled'),
    );
    if (standing?.toId === fromId && isUnaccepted(standing)) return answer(call, standing, 'accepted');
    if (standing) return shown(call, standing);

    const record: ConnectionRecord = { id, fromId, toId, status: 'pending', updatedAt: toIso(call.now) };
    call.records.connections.unshift(record);
    afterPairChanged(call, toId);
    return shown(call, record);
  },

  'PATCH /connections/:id': (call) =>
    answer(call, withId(ownConnections(call), call.id), answerSchema.parse(call.body).status),
};
