import { toIso } from '@brassard/domain/time/clock';
import { DAY } from '@brassard/domain/time/durations';
import { afterAll, expect, test, vi } from 'vitest';
import { at, startTestServer, TEST_CONGRESS } from '../../test/support/testServer';
import { raiseIncident } from './incidents';

const { server, make, as, clock, mailer, stop } = await startTestServer();
afterAll(stop);
const organiser = await make.delegate({ isStaff: true });
const staff = as(organiser);
const overview = async () => (await staff.get('/staff/overview')).json();

test('each step from an empty database is ticked off in turn', async () => {
  await make.congress({ name: '', firstDay: null, lastDay: null });
  const steps = {
    congress: () => staff.put('/staff/congress', TEST_CONGRESS),
    registrants: () => make.registrant(),
    sessions: () => make.session(),
    exhibitors: () => make.exhibitor(),
    floorPlan: () => staff.post('/staff/venue/confirm'),
    texts: () =>
      staff.patch('/staff/texts', { contact: 'desk@example.org', privacyNotice: 'We keep little.' }),
  };
  for (const [step, take] of Object.entries(steps)) {
    expect((await overview()).done[step], step).toBe(false);
    await take();
    expect((await overview()).done[step], step).toBe(true);
  }
});

test('it names what needs attention', async () => {
  const annexe = await make.hall('Annexe');
  const { id: stageId } = await make.stage('Tent', { hallId: annexe.id });
  await make.exhibitor({ booths: [{ code: 'Z99', hallId: (await make.hall('Hall 2')).id }] });
  await make.session({ title: 'First', stageId, start: at('10:00') });
  await make.session({ title: 'Second', stageId, start: at('10:30') });
  await make.session({ title: 'Back to back', stageId, start: at('11:30') });
  await make.session({ title: 'Cancelled', stageId, start: at('11:30'), cancelled: true });
  await make.session({ title: 'No hours', isWorkshop: true });
  await make.session({ title: 'Last night', start: at('00:30', '2037-05-15') });
  await make.session({ title: 'Too late', start: at('09:00', '2037-05-15') });

  expect(await overview()).toMatchObject({
    programmeFaults: {
      doubleBooked: { count: 2, examples: ['First', 'Second'] },
      withoutHours: { examples: ['No hours'] },
      outsideCongress: { examples: ['Too late'] },
    },
    unplaced: {
      halls: { examples: ['Annexe'] },
      stages: { examples: ['Tent'] },
      booths: { examples: ['Z99'] },
    },
    wallets: { apple: { state: 'missing' }, google: { state: 'missing' } },
  });
});

test('failing mail shows until a mail goes out, and a flood for a day', async () => {
  const askForCode = () => as().post('/auth/request-code', { email: organiser.email });
  vi.spyOn(mailer, 'send').mockRejectedValueOnce(new Error('Greeting never received'));
  await askForCode();
  await raiseIncident(server, 'signInFlood', '192.0.2.1');
  expect((await overview()).incidents).toMatchObject([
    { detail: 'Greeting never received' },
    { kind: 'signInFlood' },
  ]);

  clock.advance(DAY);
  expect((await overview()).incidents).toMatchObject([{ kind: 'mailFailing' }]);
  await askForCode();
  expect((await overview()).incidents).toEqual([]);
});

test('the charts count sign-ins by the venue’s days, and stars by session', async () => {
  clock.set(at('09:00'));
  const early = await make.delegate({ createdAt: toIso(at('23:59', '2037-05-11')) });
  const late = await make.delegate({ createdAt: toIso(at('00:00')) });
  const [liked, loved] = [await make.session({ title: 'Liked' }), await make.session({ title: 'Loved' })];
  await Promise.all([make.star(early, liked), make.star(early, loved), make.star(late, loved)]);

  const { signIns, mostStarred } = await overview();
  expect(signIns.map(({ count }) => count)).toEqual([0, 0, 0, 0, 0, 1, 1]);
  expect(signIns.at(-1).day).toBe('2037-05-12');
  expect(mostStarred).toMatchObject([
    { title: 'Loved', stars: 2 },
    { title: 'Liked', stars: 1 },
  ]);
});
