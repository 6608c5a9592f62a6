import { randomUUID } from 'node:crypto';
import { toIso } from '@brassard/domain/time/clock';
import { DAY, HOUR, MINUTE } from '@brassard/domain/time/durations';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { befriend, bookMeeting } from '../../test/support/acquaintances';
import { at, startTestServer } from '../../test/support/testServer';
import { announceSessionChanges } from '../agenda/announceChanges';
import { deliverNotices } from './deliver';
import { mailDigests } from './digest';
import { settleNotices } from './queries';

const { server, as, make, clock, db, mails, mailer, stop } = await startTestServer({ LOG_LEVEL: 'silent' });
afterAll(stop);
beforeEach(() => clock.advance(2 * DAY));

const slot = (start, stageName = 'Stage A', cancelled = false) => ({
  start: toIso(at(start)),
  end: toIso(at(start) + HOUR),
  stageName,
  cancelled,
});
const change = ({ id, title }, before, after) =>
  announceSessionChanges(db, [{ sessionId: id, title, before, after }], clock.now());
const deliver = (people, notice) =>
  deliverNotices(db, [{ delegateIds: people.map(({ id }) => id), notice }], clock.now());
const inboxOf = async (person) => (await as(person).get('/inbox')).json();
const mailsTo = ({ email }) => mails.filter(({ to }) => to === email);
const after = (millis) => (clock.advance(millis), mailDigests(server));
/** The server's own minutely run may be the one that sends it. */
async function onlyMailTo(person) {
  await expect.poll(() => mailsTo(person)).toHaveLength(1);
  return mailsTo(person)[0];
}

const ANNOUNCEMENT = { kind: 'announcement', title: 'Shuttle <b>buses</b>', body: 'They leave at 18:00.' };
const REQUEST = {
  kind: 'meetingRequested',
  meetingId: randomUUID(),
  personName: 'Ingrid Solheim',
  start: toIso(at('12:00')),
};

test('only those who starred a session hear of its change, and only of a real one', async () => {
  const [amara, omar, session] = [await make.delegate(), await make.delegate(), await make.session()];
  await make.star(amara, session);
  await change(session, slot('10:00'), slot('10:00'));
  expect(await inboxOf(amara)).toEqual([]);

  await change(session, slot('10:00'), slot('14:00'));
  await change(session, slot('14:00'), slot('14:00', 'Stage A', true));
  expect(await inboxOf(amara)).toMatchObject([
    { seenAt: null, notice: { after: { cancelled: true } } },
    { seenAt: null, notice: { kind: 'sessionChanged', before: slot('10:00'), after: slot('14:00') } },
  ]);
  expect(await inboxOf(omar)).toEqual([]);
});

test('only its owner marks an item as seen, and only once', async () => {
  const [amara, omar] = [await make.delegate(), await make.delegate()];
  await deliver([amara], ANNOUNCEMENT);
  const ids = (await inboxOf(amara)).map(({ id }) => id);
  await as(omar).post('/inbox/seen', { ids });
  expect(await inboxOf(amara)).toMatchObject([{ seenAt: null }]);

  const seenAt = toIso(clock.now());
  await as(amara).post('/inbox/seen', { ids });
  clock.advance(MINUTE);
  expect((await as(amara).post('/inbox/seen', { ids })).json()).toMatchObject([{ seenAt }]);
});

test('what stays unseen for 10 minutes is mailed once, in one digest that names the clash', async () => {
  const amara = await make.delegate();
  const moved = await make.session({ title: 'Burn care', start: at('14:00') });
  await make.star(amara, moved);
  await make.star(amara, await make.session({ title: 'Surgery at sea', start: at('14:30') }));
  const omar = await make.delegate({ name: 'Omar Haddad', discoverable: true, mailDigest: false });
  await befriend(db, amara, omar);
  await bookMeeting(db, amara, omar, at('14:00'));
  await change(moved, slot('10:00'), slot('11:00'));
  await change(moved, slot('11:00'), slot('14:00', 'Stage B'));
  await deliver([amara], ANNOUNCEMENT);
  await deliver([amara], REQUEST);

  await after(10 * MINUTE - 1);
  expect(mailsTo(amara)).toEqual([]);
  await Promise.all([after(1), mailDigests(server)]);
  await onlyMailTo(amara);
  await after(HOUR);

  const { subject, text, html } = await onlyMailTo(amara);
  expect(subject).toBe('3 updates from Sample Congress');
  expect(text).toContain(
    [
      '“Burn care” has a new time.',
      'Now: Tuesday 12 May, 14:00–15:00 · Stage B',
      'Was: Tuesday 12 May, 10:00–11:00 · Stage A',
      'It clashes with “Surgery at sea” in your agenda.',
      'It clashes with “Meeting with Omar Haddad” in your agenda.',
    ].join('\n'),
  );
  expect(text).toContain('Ingrid Solheim asks to meet you on Tuesday 12 May, 12:00.');
  expect(html).toContain('Shuttle &lt;b&gt;buses');
});

test('nothing is mailed that was seen, answered, undone, turned off or of another kind', async () => {
  const [seen, answered, undone, connected, optedOut, french] = await Promise.all(
    [{}, {}, {}, {}, { mailDigest: false }, { language: 'fr' }].map(make.delegate),
  );
  await deliver([seen, optedOut, french], ANNOUNCEMENT);
  await as(seen).post('/inbox/seen', { ids: (await inboxOf(seen)).map(({ id }) => id) });
  await deliver([answered, french], REQUEST);
  await settleNotices(db, answered.id, { meetingId: REQUEST.meetingId }, clock.now());
  await deliver([connected], { kind: 'connectionAccepted', personId: seen.id, personName: seen.name });
  const session = await make.session();
  await make.star(undone, session);
  await change(session, slot('10:00'), slot('14:00'));
  await change(session, slot('14:00'), slot('10:00'));

  await after(10 * MINUTE);
  expect((await onlyMailTo(french)).text).toContain('le mardi 12 mai, 12:00');
  expect([seen, answered, undone, connected, optedOut].flatMap(mailsTo)).toEqual([]);
});

test('a digest that the mail server refuses is tried again later', async () => {
  const amara = await make.delegate();
  await deliver([amara], ANNOUNCEMENT);
  const send = vi.spyOn(mailer, 'send').mockRejectedValueOnce(new Error('421 try later'));
  await after(10 * MINUTE);
  await expect.poll(() => send.mock.calls).toHaveLength(1);
  await after(MINUTE);
  expect(mailsTo(amara)).toEqual([]);
  await after(9 * MINUTE);
  expect((await onlyMailTo(amara)).subject).toBe('1 update from Sample Congress');
});
