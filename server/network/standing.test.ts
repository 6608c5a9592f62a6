import { expect, test } from 'vitest';
import { openImportDesk } from '../../test/support/importDesk';
import { networkActions } from '../../test/support/network';
import { openSocket } from '../../test/support/socketClient';

const { as, db, url, make, staff, apply } = await openImportDesk();
const { answer, connect, invite, read } = networkActions({ as });

const soon = (value) => expect.poll(value, { timeout: 10_000 });
const chatOf = (viewer) => soon(async () => (await read(viewer, '/threads'))[0]);
const edit = (person, change) => staff.patch(`/staff/registrants/${person.authUserId}`, change);

test('a chat that rests on a meeting is open only while one of the two is a rep', async () => {
  const { id: exhibitorId } = await make.exhibitor();
  const [ada, rep] = [await make.delegate(), await make.delegate({ exhibitorId })];
  await answer(rep, 'meetings', (await invite(ada, rep, '14:00')).json(), 'accepted');

  await edit(rep, { exhibitorId: null });
  await chatOf(rep).toMatchObject({ open: false });
  await edit(rep, { exhibitorId });
  await chatOf(rep).toMatchObject({ open: true });
});

test('a chat is closed for as long as either registration is withdrawn', async () => {
  const [ada, ben] = [await make.delegate(), await make.delegate({ discoverable: true })];
  await connect(ada, ben);

  await edit(ada, { withdrawn: true });
  await chatOf(ben).toMatchObject({ open: false });
  await edit(ada, { withdrawn: false });
  await chatOf(ben).toMatchObject({ open: true });
});

test('a withdrawal calls off the person’s meetings, tells the others and frees their time', async () => {
  const [ada, cy] = [await make.delegate({ name: 'Ada' }), await make.delegate()];
  const ben = await make.delegate({ discoverable: true });
  for (const person of [ada, cy]) await connect(person, ben);
  await answer(ben, 'meetings', (await invite(ada, ben, '14:00')).json(), 'accepted');
  await invite(ben, ada, '15:00');

  await edit(ada, { withdrawn: true });
  await soon(() => read(ben, '/meetings')).toMatchObject([{ status: 'cancelled' }, { status: 'declined' }]);
  expect((await read(ben, '/inbox')).map(({ notice }) => notice)).toContainEqual(
    expect.objectContaining({ kind: 'meetingCancelled', personName: 'Ada' }),
  );
  expect((await invite(cy, ben, '14:00')).statusCode).toBe(200);
});

test('someone whom an import removes leaves the matches on open phones, and returns with their row', async () => {
  const profile = { discoverable: true, interests: [(await make.track('Trauma')).id] };
  const [ada, ben] = [await make.delegate(profile), await make.delegate(profile)];
  const file = ['name,email', `Ben,${ben.email}`];
  await apply('registrants', file);
  await db('registrants').where({ id: ben.authUserId }).update({ madeByImport: true });
  await db('delegates').update({ profileSavedAt: db.raw(`now() - interval '1 hour'`) });
  await read(ada, '/matches');
  const phone = await openSocket(url, ada);

  await apply('registrants?removeMissing=true', ['name,email', 'Cy,cy@example.org']);
  await soon(() => phone.frames.flatMap(({ documents = [] }) => documents)).toContain('matches');
  expect(await read(ada, '/matches')).toEqual([]);

  await apply('registrants', file);
  await soon(() => read(ada, '/matches')).toMatchObject([{ otherId: ben.id }]);
});
