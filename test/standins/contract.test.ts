import { randomUUID } from 'node:crypto';
import { attendanceSchema } from '@brassard/domain/cme/schemas';
import { connectionSchema, matchSchema, meetingSchema, threadSchema } from '@brassard/domain/network/schemas';
import { CLOSE_SIGNED_OUT, SERVER_HEADER } from '@brassard/domain/sync/documents';
import { toIso } from '@brassard/domain/time/clock';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import WebSocket from 'ws';
import { berlin } from '../support/programme';
import { startTestServer } from '../support/testServer';
import { withSampleCongress } from './realServer';
import * as sample from './sampleCongress';
import { startSampleServer } from './sampleServer';
import { connect, meet, visit } from './visitor';

vi.stubGlobal('WebSocket', WebSocket);
const real = await startTestServer();
afterAll(real.stop);

const { sampleCongress, lecture, workshop, firm, DOOR_CODE } = sample;
const refusal = (status, code, message = expect.any(String)) => ({ status, body: { code, message } });
const hears = ({ heard }, frame) =>
  expect.poll(() => heard, { timeout: 15_000 }).toContainEqual(expect.objectContaining(frame));

/** The records hold these values, and have every field of their schema and no other. */
function expectRecords(records, schema, values) {
  expect(records).toMatchObject(values);
  expect(records).toEqual(schema.array().parse(records));
}

describe.each([
  ['the real server', () => withSampleCongress(real)],
  ['the in-memory server', startSampleServer],
])('%s', (_name, start) => {
  let server, ada, ben, rep;
  const anyone = (method, path, body?) => server.http({ method, path, body });
  const { email } = sample.newcomer;
  const requestCode = () => anyone('POST', '/auth/request-code', { email });
  const verify = (code) => anyone('POST', '/auth/verify', { email, code });

  beforeEach(async () => {
    server = await start();
    [ada, ben, rep] = await Promise.all(
      [sample.ada, sample.ben, sample.rep].map((one) => visit(server, one)),
    );
  });

  test('tells a stranger only its health and the congress’s name and dates', async () => {
    expect(await anyone('GET', '/health')).toMatchObject({
      status: 200,
      headers: { [SERVER_HEADER]: expect.any(String) },
    });
    const { name, firstDay, lastDay } = sampleCongress.congress;
    expect((await anyone('GET', '/congress/summary')).body).toEqual({ name, firstDay, lastDay });
    expect(await anyone('GET', '/sessions')).toMatchObject(refusal(401, 'unauthorized'));
    expect(await anyone('POST', '/auth/request-code', { email: 'nobody@example.org' })).toMatchObject(
      refusal(404, 'not_registered', 'Not registered'),
    );
  });

  test('takes a code once, and locks after five wrong ones', async () => {
    expect((await requestCode()).body).toEqual({ retryAfterSeconds: 60 });
    expect(await requestCode()).toMatchObject(refusal(429, 'code_already_sent'));
    const code = server.codeSentTo(email);
    expect((await verify(code)).body.delegate).toMatchObject({ email, profileComplete: false });
    expect(await verify(code)).toMatchObject(refusal(401, 'code_expired'));

    await requestCode();
    for (let tries = 0; tries < 5; tries++) expect((await verify('wrong')).status).toBe(401);
    expect(await verify(server.codeSentTo(email))).toMatchObject(refusal(423, 'locked'));
  });

  test('ends the token and its socket at sign-out', async () => {
    const socket = await ada.listen();
    await ada.send('POST', '/auth/sign-out');
    await hears(socket, { type: 'closed', code: CLOSE_SIGNED_OUT });
    expect(await ada.send('GET', '/me')).toMatchObject(refusal(401, 'unauthorized'));
  });

  test('serves each document that a phone saves, and 304 while it is unchanged', async () => {
    const empty = [
      'agenda',
      'agenda/notes',
      'visits',
      'inbox',
      'avoided',
      'connections',
      'meetings',
      'threads',
      'attendance',
    ];
    for (const [path, expected] of Object.entries({
      me: { ...sample.ada, authUserId: expect.any(String) },
      congress: sampleCongress.congress,
      'congress/texts': expect.objectContaining({ helpText: '', privacyNotice: '' }),
      sessions: expect.arrayContaining(sampleCongress.sessions),
      exhibitors: [firm],
      venue: { version: null, provisional: true, decidedAt: null, boothLinks: [] },
      ...Object.fromEntries(empty.map((list) => [list, []])),
    })) {
      const { body, headers } = await ada.send('GET', `/${path}`);
      expect(body, path).toEqual(expected);
      const again = await ada.send('GET', `/${path}`, undefined, {
        headers: { 'if-none-match': headers.etag },
      });
      expect(again.status, path).toBe(304);
    }
  });

  test('saves a profile, and names a bad field in the caller’s language', async () => {
    const noor = await visit(server, sample.newcomer);
    const inFrench = { headers: { 'accept-language': 'fr' } };
    expect(await noor.send('PUT', '/me', sample.newcomer, inFrench)).toMatchObject(
      refusal(400, 'invalid_request', expect.stringMatching(/^interests.*au moins/)),
    );
    const { interests } = sample.ada;
    await noor.send('PUT', '/me', { ...sample.newcomer, interests, isStaff: true });
    await noor.send('PUT', '/me/preferences', { language: 'fr', mailDigest: false });
    expect(await noor.read('/me')).toMatchObject({
      interests,
      profileComplete: true,
      isStaff: false,
      language: 'fr',
    });
  });

  test('keeps stars, notes and visits for their owner alone', async () => {
    const keptClashes = [{ withId: workshop.id, minutes: 30 }];
    await ada.send('PUT', `/agenda/${lecture.id}`);
    await ada.send('PATCH', `/agenda/${lecture.id}`, { keptClashes });
    expect((await ada.send('PUT', `/agenda/${lecture.id}`)).body).toEqual([
      { delegateId: ada.id, sessionId: lecture.id, addedAt: toIso(sample.SAMPLE_NOW), keptClashes },
    ]);
    await ada.send('PUT', `/agenda/notes/${lecture.id}`, { text: 'Cold chain' });
    await ada.send('PATCH', `/visits/${firm.id}`, { saved: true });
    expect(await ada.read('/agenda/notes')).toMatchObject([{ sessionId: lecture.id, text: 'Cold chain' }]);
    expect(await ada.read('/visits')).toMatchObject([
      { exhibitorName: firm.name, saved: true, visited: false },
    ]);
    expect(await Promise.all(['/agenda', '/agenda/notes', '/visits'].map(ben.read))).toEqual([[], [], []]);

    expect((await ada.send('DELETE', `/agenda/${lecture.id}`)).body).toEqual([]);
    expect(await ada.send('PUT', `/agenda/${randomUUID()}`)).toMatchObject(refusal(404, 'not_found'));
  });

  test('matches those who are discoverable and not yet connected', async () => {
    const reasons = ['Shared interest: Blood', 'Both want to partner', 'A different role from yours'];
    expectRecords(await ada.read('/matches'), matchSchema, [{ otherId: ben.id, score: 70, reasons }]);
    await connect(ada, ben);
    expect(await ada.read('/matches')).toEqual([]);
  });

  test('keeps one request for a pair, and a decline from its sender', async () => {
    expect(await ada.ask(rep)).toMatchObject(refusal(404, 'not_found'));
    const { body: request } = await ada.ask(ben);
    expect((await ada.ask(ben, request.id)).body).toEqual(request);
    expect(await ada.answer('connections', request, 'accepted')).toMatchObject(
      refusal(403, 'not_yours_to_answer'),
    );

    await ben.answer('connections', request, 'declined');
    expect([await ada.read('/connections'), await ben.read('/connections')]).toEqual([[request], []]);

    const socket = await ada.listen();
    await ben.ask(ada);
    await hears(socket, { type: 'changed', documents: expect.arrayContaining(['connections']) });
    expectRecords(await ada.read('/connections'), connectionSchema, [{ id: request.id, status: 'accepted' }]);
  });

  test('books a meeting once, within hours, with an invitee who is free', async () => {
    expect(await ada.invite(ben, '14:00')).toMatchObject(refusal(403, 'not_connected'));
    expect(await ada.invite(rep, '19:45')).toMatchObject(refusal(400, 'outside_hours'));
    const { body: meeting } = await ada.invite(rep, '14:15');
    expectRecords([meeting], meetingSchema, [
      { status: 'requested', exhibitorName: firm.name, person: { name: null } },
    ]);
    await ada.invite(rep, '14:15', meeting.id);
    expect(await ada.read('/meetings')).toEqual([meeting]);

    await meet(ben, rep, '14:00');
    const busy = refusal(409, 'invitee_busy', 'Invitee busy at that time');
    expect(await ada.invite(rep, '13:45')).toMatchObject(busy);
    expect(await rep.answer('meetings', meeting, 'accepted')).toMatchObject(busy);
    expect(await ben.read('/threads')).toMatchObject([{ open: true, person: { name: sample.rep.name } }]);
    expect(await ada.read('/threads')).toEqual([]);

    await meet(ben, rep, '19:30');
    server.clock.set(berlin('18:45'));
    const query = { inviteeId: rep.id, day: sampleCongress.congress.firstDay, durationMin: 30 };
    const suggested = await ada.send('GET', '/meetings/suggestions', undefined, { query });
    expect(suggested.body).toEqual([toIso(berlin('19:00'))]);
  });

  test('acknowledges, delivers and marks read a message, which is stored once', async () => {
    const threadId = await connect(ada, ben);
    const [adas, bens] = [await ada.listen(), await ben.listen()];
    const id = adas.say(threadId, 'Coffee?');
    await hears(bens, { type: 'message.new', message: expect.objectContaining({ id, position: 1 }) });
    await hears(adas, { type: 'message.delivered', id, threadId });
    expectRecords(await ben.read('/threads'), threadSchema, [
      { unreadCount: 1, lastMessage: { body: 'Coffee?' } },
    ]);
    await ben.send('PUT', `/threads/${threadId}/read`, { position: 1 });
    await hears(adas, { type: 'message.read', id, threadId });
    const story = adas.heard.filter((frame) => frame.id === id).map(({ type }) => type);
    expect(story).toEqual(['message.ack', 'message.delivered', 'message.read']);

    adas.say(threadId, 'Coffee?', id);
    await hears(adas, { type: 'message.refused', id: adas.say(threadId, ' '), code: 'invalid_message' });
    await ada.send('DELETE', `/messages/${id}`);
    await hears(bens, { type: 'message.deleted', id });
    expect(await ben.read(`/threads/${threadId}/messages`)).toMatchObject([{ id, body: '', deleted: true }]);
  });

  test('delivers to someone who was away when they fetch, and keeps a third person out', async () => {
    const threadId = await connect(ada, ben);
    const [adas, reps] = [await ada.listen(), await rep.listen()];
    const id = adas.say(threadId, 'Later?');
    await hears(adas, { type: 'message.ack', message: expect.objectContaining({ id, deliveredAt: null }) });
    await ben.read(`/threads/${threadId}/messages`);
    await hears(adas, { type: 'message.delivered', id });

    await hears(reps, { type: 'message.refused', id: reps.say(threadId, 'Hello'), code: 'chat_not_allowed' });
    expect(await rep.send('GET', `/threads/${threadId}/messages`)).toMatchObject(refusal(404, 'not_found'));
  });

  test('confirms a scan once, and rejects one that is late or finds the room full', async () => {
    const scan = (person, fields?) =>
      person.send('POST', '/attendance', { id: randomUUID(), code: DOOR_CODE, ...fields });
    expect(await scan(ada, { code: 'AAAAAA' })).toMatchObject(refusal(404, 'unknown_code'));
    const { body: attendance } = await scan(ada);
    expect((await scan(ada, { id: attendance.id })).body).toEqual(attendance);
    expect(await scan(ada)).toMatchObject(refusal(409, 'already_checked_in', 'Already checked in'));
    expectRecords(await ada.read('/attendance'), attendanceSchema, [
      { sessionId: workshop.id, status: 'confirmed' },
    ]);
    expect(await ada.read('/cme')).toMatchObject({ totalHours: 1.5, days: [{ hours: 1.5 }, { hours: 0 }] });

    server.clock.set(berlin('09:45'));
    expect((await scan(ben)).body).toMatchObject({ status: 'rejected', reason: 'Check-in window closed' });
    const queued = await scan(ben, { scannedAt: toIso(berlin('09:10')) });
    expect(queued.body).toMatchObject({ status: 'rejected', reason: 'Full', source: 'queued' });
  });
});
