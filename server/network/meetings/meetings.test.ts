import { toIso } from '@brassard/domain/time/clock';
import { afterAll, expect, test } from 'vitest';
import { networkActions } from '../../../test/support/network';
import { at, startTestServer } from '../../../test/support/testServer';

const { as, make, db, stop } = await startTestServer();
const { answer, invite, connect, read } = networkActions({ as });
afterAll(stop);

/** Three people who are all connected. */
async function trio() {
  const [ada, ben, cy] = await Promise.all([1, 2, 3].map(() => make.delegate({ discoverable: true })));
  await Promise.all([connect(ada, ben), connect(ben, cy), connect(cy, ada)]);
  return [ada, ben, cy];
}
const invited = async (...request) => (await invite(...request)).json();
const accept = (invitee, meeting) => answer(invitee, 'meetings', meeting, 'accepted');

test('an invitee’s accepted meeting blocks an overlap, but not the time after it or once cancelled', async () => {
  const [ada, ben, cy] = await trio();
  const first = await invited(ada, ben, '14:00');
  await accept(ben, first);

  const reply = await invite(cy, ben, '14:15');
  expect([reply.statusCode, reply.json()]).toEqual([
    409,
    { code: 'invitee_busy', message: 'Invitee busy at that time' },
  ]);
  expect((await invited(cy, ada, '13:45')).code).toBe('invitee_busy');
  expect((await accept(ben, await invited(cy, ben, '14:30'))).json().status).toBe('accepted');

  await answer(ben, 'meetings', first, 'cancelled');
  expect((await accept(ben, await invited(cy, ben, '14:00'))).json().status).toBe('accepted');
});

test('of overlapping acceptances at the same instant exactly one wins, whichever side they share', async () => {
  const [ada, ben, cy] = await trio();
  const pairings = [
    [ada, ben],
    [cy, ben],
    [ada, cy],
    [ben, ada],
  ];
  for (let hour = 10; hour < 19; hour++) {
    const meetings = await Promise.all(
      pairings.map(([from, to], index) => invited(from, to, `${hour}:0${index}`)),
    );
    const replies = await Promise.all(meetings.map((meeting, index) => accept(pairings[index][1], meeting)));
    expect(replies.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409, 409, 409]);
  }
  expect(
    await db('meetings').where({ status: 'accepted' }).whereIn('inviteeId', [ada.id, ben.id, cy.id]),
  ).toHaveLength(9);
});

test('a request is refused with its reason', async () => {
  const [ada, ben] = await trio();
  const codes = await Promise.all([
    invited(ada, ben, '08:00'),
    invited(ada, ben, '19:45'),
    invited(ada, ben, '10:00', { start: toIso(at('10:00', '2037-05-15')) }),
    invited(ada, ben, '10:00', { durationMin: 20 }),
    invited(ada, await make.delegate({ discoverable: true }), '10:00'),
    invited(ada, ada, '10:00'),
  ]);
  expect(codes.map(({ code }) => code)).toEqual([
    'in_the_past',
    'outside_hours',
    'outside_congress',
    'invalid_request',
    'not_connected',
    'yourself',
  ]);
});

test('only the invitee answers, only the organiser deletes, and a replay does not bring it back', async () => {
  const [ada, ben, cy] = await trio();
  const hall = await make.hall('Hall 2');
  const meeting = await invited(ada, ben, '10:00', { note: 'Bring the data', hallId: hall.id });
  expect(await invited(ada, ben, '10:00', meeting)).toEqual({ ...meeting, hallId: hall.id });
  expect([(await accept(ada, meeting)).statusCode, (await accept(cy, meeting)).statusCode]).toEqual([
    403, 404,
  ]);
  await accept(ben, meeting);
  expect((await answer(ben, 'meetings', meeting, 'declined')).json().code).toBe('no_longer_open');
  expect((await as(ben).delete(`/meetings/${meeting.id}`)).statusCode).toBe(403);

  await as(ada).delete(`/meetings/${meeting.id}`);
  expect((await as(ada).delete(`/meetings/${meeting.id}`)).statusCode).toBe(204);
  expect(await invited(ada, ben, '10:00', meeting)).toMatchObject({ status: 'cancelled', note: '' });
  expect([await read(ada, '/meetings'), await read(ben, '/meetings')]).toEqual([[], []]);
  expect((await invited(cy, ben, '10:00')).status).toBe('requested');
});

test('anyone may ask a rep, who stays nameless until accepting, which opens chat', async () => {
  const firm = await make.exhibitor({ name: 'Halden Haemostatics' });
  const [visitor, rep] = [
    await make.delegate(),
    await make.delegate({ name: 'Hana Takeda', exhibitorId: firm.id }),
  ];
  const declined = await invited(visitor, rep, '10:00');
  expect(declined).toMatchObject({ exhibitorName: firm.name, person: { name: null } });
  await answer(rep, 'meetings', declined, 'declined');
  const seen = await Promise.all(['/meetings', '/inbox', '/threads'].map((path) => read(visitor, path)));
  expect(JSON.stringify(seen)).not.toContain('Takeda');

  await accept(rep, await invited(visitor, rep, '11:00'));
  expect(await read(visitor, '/threads')).toMatchObject([
    { open: true, person: { name: 'Hana Takeda', profile: null } },
  ]);
});

test('suggestions avoid one’s own stars and the meetings of both, and only those who may invite get any', async () => {
  const [ada, ben, cy] = await trio();
  await make.star(ada, await make.session({ start: at('07:00'), end: at('12:00') }));
  await make.star(ada, await make.session({ start: at('13:00'), end: at('20:00') }));
  await make.star(ada, await make.session({ start: at('12:00'), end: at('13:00'), cancelled: true }));
  await accept(ben, await invited(cy, ben, '12:00'));

  const path = `/meetings/suggestions?inviteeId=${ben.id}&day=2037-05-12&durationMin=30`;
  expect(await read(ada, path)).toEqual([toIso(at('12:30'))]);
  expect((await read(await make.delegate(), path)).code).toBe('not_connected');
});

test('the invitee’s stars make no difference to the times suggested', async () => {
  const [ada, ben] = await trio();
  const path = `/meetings/suggestions?inviteeId=${ben.id}&day=2037-05-13&durationMin=30`;
  const before = await read(ada, path);
  expect(before).toHaveLength(4);
  await make.star(ben, await make.session({ start: before[0] }));
  expect(await read(ada, path)).toEqual(before);
});
