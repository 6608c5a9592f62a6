import { deleteMessage, markRead, sendMessage } from '~/store/api/network/chatWrites';
import { answerConnection, requestConnection } from '~/store/api/network/connections';
import { chatsDocument, connectionsDocument, meetingsDocument } from '~/store/api/network/documents';
import { answerMeeting, deleteMeeting, requestMeeting } from '~/store/api/network/meetings';
import { setAvoided } from '~/store/api/network/people';
import { fileReport } from '~/store/api/network/reports';

const now = () => new Date().toISOString();

function someoneElse(me, { pick, delegates }) {
  const { id, name, organisation } = pick(delegates.filter((other) => other.id !== me.id));
  return { id, name, organisation, profile: null };
}

/** The moves that involve another person. */
export const networkMoves = [
  ({ me }, world) => {
    const payload = {
      kind: 'hidden',
      person: someoneElse(me, world),
      avoided: world.dice.datatype.boolean(),
    };
    const where = { delegateId: me.id, otherId: payload.person.id };
    return { kind: setAvoided, payload, table: 'avoidances', where, leaves: payload.avoided ? {} : null };
  },
  ({ me, read }, world) => {
    const person = someoneElse(me, world);
    const isKnown = read(connectionsDocument).some((connection) => connection.person.id === person.id);
    if (isKnown || !world.once([me.id, person.id].sort().join())) return undefined;
    const where = { fromId: me.id, toId: person.id };
    const payload = { ...where, id: world.dice.string.uuid(), status: 'pending', updatedAt: now(), person };
    return { kind: requestConnection, payload, table: 'connections', where, leaves: { id: payload.id } };
  },
  ({ me, read }, { pick }) => {
    const asked = pick(
      read(connectionsDocument).filter(({ toId, status }) => toId === me.id && status === 'pending'),
    );
    if (!asked) return undefined;
    const leaves = { status: pick(['accepted', 'declined']) };
    return {
      kind: answerConnection,
      payload: { id: asked.id, personId: asked.fromId, ...leaves },
      table: 'connections',
      where: { id: asked.id },
      leaves,
    };
  },
  ({ me, read }, { pick, dice, nextNumber }) => {
    const threadId = pick(read(chatsDocument))?.id;
    // The number shows afterwards whether each sender's messages kept their order.
    const leaves = { threadId, senderId: me.id, body: String(nextNumber()) };
    const payload = {
      ...leaves,
      id: dice.string.uuid(),
      sentAt: now(),
      deleted: false,
      deliveredAt: null,
      readAt: null,
    };
    return threadId && { kind: sendMessage, payload, table: 'messages', where: { id: payload.id }, leaves };
  },
  ({ me, read }, { pick }) => {
    const mine = read(chatsDocument).flatMap(({ messages, unsent = [] }) => [...messages, ...unsent]);
    const { id, threadId } = pick(mine.filter(({ senderId }) => senderId === me.id)) ?? {};
    return (
      id && {
        kind: deleteMessage,
        payload: { id, threadId, at: now() },
        table: 'messages',
        where: { id },
        leaves: { body: '', deleted: true },
      }
    );
  },
  ({ me, read }, { pick }) => {
    const theirs = read(chatsDocument).flatMap(({ messages }) =>
      messages.filter(({ senderId }) => senderId !== me.id),
    );
    const { id, threadId, position } = pick(theirs) ?? {};
    return (
      id && {
        kind: markRead,
        payload: { threadId, position, at: now() },
        table: 'messages',
        where: { id, readAt: null },
        leaves: null,
      }
    );
  },
  ({ me }, world) => {
    const payload = {
      id: world.dice.string.uuid(),
      personId: someoneElse(me, world).id,
      reason: 'spam',
      note: '',
    };
    // A few each, as the server limits how many one person may file.
    return (
      world.once(me.id + world.dice.number.int(4)) && {
        kind: fileReport,
        payload,
        table: 'reports',
        where: { id: payload.id },
        leaves: {},
      }
    );
  },
  ({ me, read }, { pick, dice, congress, once }) => {
    const person = pick(read(chatsDocument))?.person;
    if (!person) return undefined;
    // So few times that some requests and acceptances are refused as busy.
    const start = new Date(
      congress.at(`${dice.number.int({ min: 10, max: 13 })}:${pick(['00', '15'])}`, 1),
    ).toISOString();
    const where = { id: dice.string.uuid(), organiserId: me.id, inviteeId: person.id };
    const payload = {
      ...where,
      start,
      durationMin: 30,
      place: 'Café',
      hallId: null,
      note: '',
      status: 'requested',
      requestedAt: now(),
      person,
    };
    return (
      once(me.id + start) && { kind: requestMeeting, payload, table: 'meetings', where, leaves: { start } }
    );
  },
  ({ me, read }, { pick, once }) => {
    const { id, person } = pick(read(meetingsDocument).filter(({ inviteeId }) => inviteeId === me.id)) ?? {};
    const leaves = { status: pick(['accepted', 'accepted', 'declined']) };
    return (
      id &&
      once(id) && {
        kind: answerMeeting,
        payload: { id, personId: person.id, ...leaves },
        table: 'meetings',
        where: { id },
        leaves,
      }
    );
  },
  ({ me, read }, { pick, once }) => {
    const { id, person } =
      pick(read(meetingsDocument).filter(({ organiserId }) => organiserId === me.id)) ?? {};
    return (
      id &&
      once(id) && {
        kind: deleteMeeting,
        payload: { id, personId: person.id },
        table: 'meetings',
        // Its request may have been refused, and then it never had a row.
        where: { id, deleted: false },
        leaves: null,
      }
    );
  },
];
