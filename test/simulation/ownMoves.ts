import { savePreferences, saveProfile } from '~/store/api/account';
import { checkIn } from '~/store/api/cme';
import { changeVisit, editBooth } from '~/store/api/exhibitors';
import { inboxDocument, markSeen } from '~/store/api/inbox';
import { saveSessionNote } from '~/store/api/sessionNotes';
import { addStar, keepClashes, removeStar, starsDocument } from '~/store/api/stars';

const now = () => new Date().toISOString();

/**
 * A move gives a write, and what the database must hold if it is the last accepted one for that row:
 * `leaves` is the row's fields, or null for no row. A move gives nothing when the phone has nothing to act on.
 */
export const ownMoves = [
  ({ me }, { pick, sessions }) => {
    const where = { delegateId: me.id, sessionId: pick(sessions).id };
    return { kind: addStar, payload: { ...where, addedAt: now() }, table: 'agendaItems', where, leaves: {} };
  },
  ({ me }, { pick, sessions }) => {
    const where = { delegateId: me.id, sessionId: pick(sessions).id };
    return { kind: removeStar, payload: where, table: 'agendaItems', where, leaves: null };
  },
  ({ me, read }, { pick, dice }) => {
    const where = { delegateId: me.id, sessionId: pick(read(starsDocument))?.sessionId };
    const leaves = {
      keptClashes: [{ withId: dice.string.uuid(), minutes: dice.number.int({ min: 1, max: 60 }) }],
    };
    return (
      where.sessionId && {
        kind: keepClashes,
        payload: { ...where, ...leaves },
        table: 'agendaItems',
        where,
        leaves,
      }
    );
  },
  ({ me }, { pick, dice, sessions }) => {
    const where = { delegateId: me.id, sessionId: pick(sessions).id };
    const leaves = { text: dice.lorem.sentence() };
    return {
      kind: saveSessionNote,
      payload: { ...where, ...leaves, updatedAt: now() },
      table: 'sessionNotes',
      where,
      leaves,
    };
  },
  ({ read }, { pick }) => {
    const id = pick(read(inboxDocument).filter(({ notice }) => notice.kind === 'announcement'))?.id;
    return (
      id && {
        kind: markSeen,
        payload: { ids: [id], seenAt: now() },
        table: 'inboxItems',
        where: { id, seenAt: null },
        leaves: null,
      }
    );
  },
  ({ me }, { dice }) => {
    const { name, organisation, country, role, interests, goals, discoverable } = me;
    const leaves = {
      name,
      organisation,
      country,
      role,
      interests,
      goals,
      discoverable,
      bio: dice.lorem.sentence(),
    };
    return { kind: saveProfile, payload: leaves, table: 'delegates', where: { id: me.id }, leaves };
  },
  ({ me }, { dice }) => {
    const leaves = { language: 'en', mailDigest: dice.datatype.boolean() };
    return {
      kind: savePreferences,
      payload: leaves,
      table: 'delegates',
      where: { registrantId: me.authUserId },
      leaves,
    };
  },
  ({ me }, { pick, dice, firms }) => {
    const { id, name } = pick(firms.slice(0, 2));
    const leaves = { saved: dice.datatype.boolean(), note: dice.lorem.sentence() };
    return {
      kind: changeVisit,
      payload: { id, name, change: leaves },
      table: 'visits',
      where: { delegateId: me.id, exhibitorId: id },
      leaves,
    };
  },
  ({ me: { exhibitorId: id } }, { dice }) => {
    const leaves = { description: dice.lorem.sentence() };
    return { kind: editBooth, payload: { id, texts: leaves }, table: 'exhibitors', where: { id }, leaves };
  },
  ({ me }, { pick, dice, workshops, once }) => {
    const workshop = pick(workshops);
    const payload = { id: dice.string.uuid(), code: workshop.checkInCode, scannedAt: now(), workshop };
    const where = { registrantId: me.authUserId, sessionId: workshop.id };
    return (
      once(me.id + workshop.id) && {
        kind: checkIn,
        payload,
        table: 'attendances',
        where,
        leaves: { id: payload.id },
      }
    );
  },
];
