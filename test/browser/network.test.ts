import { randomUUID } from 'node:crypto';
import { requestConnection } from '../../server/network/connections/changes';
import { befriend, bookMeeting } from '../support/acquaintances';
import { expect, openTab, shown, test } from '../support/browserTest';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const segment = (page, name) => page.getByRole('main').getByRole('tab', { name });
const field = (page, name) => page.getByRole('textbox', { name });
const confirm = (page, name) => button(page.getByRole('dialog'), name).click();

const cast = ({ make }, ...names) =>
  Promise.all(names.map((name) => make.delegate({ name, discoverable: true })));

async function write(page, text) {
  await field(page, 'Message').fill(text);
  await button(page, 'Send').click();
}

async function pick(page, entry, option) {
  await page.getByRole('button', { name: entry }).click();
  if (entry === 'Start time') await page.getByRole('searchbox').fill(option);
  await page.getByRole('dialog').getByRole('radio', { name: option }).click();
}

test('Acceptance 5: Match reasons', async ({ congress: { make }, open }) => {
  const tracks = await Promise.all(['Blood', 'Burns', 'Drones', 'Ethics'].map((name) => make.track(name)));
  const [blood, burns, drones, ethics] = tracks.map(({ id }) => id);
  const partner = (name, role, third) =>
    make.delegate({ name, role, interests: [blood, burns, third], goals: ['partner'], discoverable: true });
  const [ada, ben] = [
    await partner('Ada Sample', 'nurse', drones),
    await partner('Ben Example', 'researcher', ethics),
  ];

  const [adas, bens] = await Promise.all([open(ada), open(ben, 'network')]);
  await expect(shown(adas, '70 match')).toBeVisible();
  await openTab(adas, 'Network');
  for (const page of [adas, bens]) {
    await expect(page.getByRole('img', { name: '70 match' })).toHaveText('70');
    await expect(shown(page, /Both want|Blood|Burns|Drones|Ethics/)).toHaveText([
      'Both want to partner',
      'Blood',
      'Burns',
    ]);
  }

  await test.step('Hide can be undone at once, or later from the list of hidden people', async () => {
    await button(adas, 'Hide Ben Example').click();
    await button(adas, 'Undo').click();
    await button(adas, 'Hide Ben Example').click();
    await expect(shown(adas, 'No matches yet')).toBeVisible();
    await button(await open(ada, 'hidden-and-blocked'), 'Unhide Ben Example').click();
    await expect(button(adas, 'Hide Ben Example')).toBeVisible();
  });

  const undecided = await open(await make.delegate(), 'network');
  await expect(shown(undecided, 'Complete your profile to get matches')).toBeVisible();
});

test('Acceptance 6: Chat after connecting', async ({ congress, open }) => {
  const [ada, ben] = await cast(congress, 'Ada Sample', 'Ben Díaz');
  const [adas, bens] = await Promise.all([ada, ben].map((one) => open(one, 'network?section=connections')));
  await adas.getByRole('searchbox').fill('diaz');
  await button(adas, 'Connect with Ben Díaz').click();
  await button(bens, 'Accept').click();

  await button(adas, 'Message Ben Díaz').click();
  await write(adas, 'Coffee at noon?');
  await expect(shown(adas, '· Delivered')).toBeVisible();
  await segment(bens, 'Chats, 1 new').click();
  await button(bens, /Ada Sample, 1 new. Coffee at noon/).click();
  await expect(shown(adas, '· Read')).toBeVisible();

  await test.step('a reply arrives live, and loses its text when deleted', async () => {
    await field(bens, 'Message').fill('Gladly');
    await bens.keyboard.press('Enter');
    await expect(button(adas, 'Gladly')).toBeVisible();
    await button(bens, 'You: Gladly').click();
    await confirm(bens, 'Delete message');
    await confirm(bens, 'Delete message');
    await expect(shown(adas, /^deleted$/)).toBeVisible();
    await expect(adas.getByText('Gladly')).toHaveCount(0);
  });

  await test.step('a report with a block closes the chat and reaches staff', async () => {
    await button(bens, 'Coffee at noon?').click();
    await confirm(bens, 'Report message');
    await bens.getByRole('radio', { name: 'Spam' }).click();
    await bens.getByRole('switch', { name: 'Block' }).click();
    await button(bens, 'Send report').click();
    await expect(shown(adas, 'You can no longer write in this chat.')).toBeVisible();

    const olgas = await open(await congress.make.delegate({ name: 'Olga', isStaff: true }), 'staff/reports');
    await expect(shown(olgas, 'Coffee at noon?')).toBeVisible();
    await button(olgas, 'Decide').click();
    await confirm(olgas, /Close with no action/);
    await expect(shown(olgas, 'Closed by Olga')).toBeVisible();
  });
});

test('a double tap or click accepts one person, and not the one who takes their place', async ({
  congress,
  open,
}) => {
  const [ada, ...strangers] = await cast(congress, 'Ada', 'Ben', 'Cy', 'Di', 'Ed', 'Flo');
  for (const { id } of strangers)
    await requestConnection(congress.db, id, { id: randomUUID(), toId: ada.id }, Date.now());
  const page = await open(ada, 'network?section=connections');
  const waiting = (count) => shown(page, `Requests to you · ${count}`).first();
  await waiting(5).waitFor();
  await button(page, 'Accept').first().click({ trial: true });
  const box = await button(page, 'Accept').first().boundingBox();
  const at = { x: box.x + 50, y: box.y + 20 };

  // Each input gives its own time, so that a slow machine still makes a double tap.
  const devTools = await page.context().newCDPSession(page);
  async function tap(timestamp) {
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [at], timestamp });
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp: timestamp + 0.05,
    });
  }
  async function click(timestamp, clickCount) {
    for (const type of ['mousePressed', 'mouseReleased'])
      await devTools.send('Input.dispatchMouseEvent', { type, ...at, button: 'left', clickCount, timestamp });
  }

  const start = Date.now() / 1000;
  for (const [turn, press] of [tap, click].entries()) {
    await press(start + turn, 1);
    await waiting(4 - turn).waitFor();
    await press(start + turn + 0.15, 2);
  }
  await button(page, 'Accept').first().press('Enter');
  await waiting(2).waitFor();
  await page.reload();
  await expect(waiting(2)).toBeVisible();
});

test('Acceptance 7: Offline message', async ({ congress, open }) => {
  const [ada, ben] = await cast(congress, 'Ada Sample', 'Ben Example');
  const { threadId, say } = await befriend(congress.db, ada, ben);
  for (let line = 1; line <= 60; line++) await say(ada, `Line ${line}`);
  const adas = await open(ada, `chats/${threadId}`);
  await expect(button(adas, 'You: Line 60')).toBeInViewport();

  await test.step('earlier messages load above, without moving the view', async () => {
    await button(adas, 'You: Line 60').hover();
    const scrollUp = () =>
      adas.mouse.wheel(0, -3000).then(() => button(adas, 'Show earlier messages').count());
    await expect.poll(scrollUp).toBe(1);
    await button(adas, 'Show earlier messages').click();
    await expect(button(adas, 'You: Line 10')).toBeInViewport();
    await expect(button(adas, 'You: Line 20')).toBeInViewport();
  });

  await adas.context().setOffline(true);
  await write(adas, 'I may be late.');
  await expect(shown(adas, 'Waiting to send')).toBeInViewport();
  await adas.context().setOffline(false);
  await expect(shown(adas, '· Sent')).toBeVisible();
  await expect(button(await open(ben, `chats/${threadId}`), 'I may be late.')).toBeInViewport();

  await test.step('a draft that is too long is counted, held back and kept', async () => {
    await field(adas, 'Message').fill('x'.repeat(2001));
    await adas.reload();
    await expect(shown(adas, '2,001 / 2,000')).toBeVisible();
    await expect(button(adas, 'Send')).toBeDisabled();
  });
});

test('Acceptance 8: Meeting overlap', async ({ congress, open }) => {
  const [ada, ben, cy] = await cast(congress, 'Ada Sample', 'Ben Example', 'Cy Third');
  await Promise.all([
    befriend(congress.db, ada, ben),
    befriend(congress.db, cy, ben),
    congress.make.hall('Hall 2'),
  ]);
  await bookMeeting(congress.db, cy, ben, congress.at('14:00'));
  await congress.make.star(
    ada,
    await congress.make.session({ title: 'Burn care', start: congress.at('14:45') }),
  );
  const [adas, bens] = await Promise.all([open(ada, 'meetings/new'), open(ben)]);

  await pick(adas, 'Invitee', 'Ben Example');
  await pick(adas, 'Start time', '14:15');
  await pick(adas, 'Choose a hall', 'Hall 2');
  await field(adas, 'Note').fill('About the trial');
  await expect(adas.getByRole('radio', { name: '30 min' })).toBeChecked();
  await button(adas, 'Send request').click();
  await expect(shown(adas, 'Invitee busy at that time')).toBeVisible();

  await test.step('made offline, the request comes back with the reason and its text', async () => {
    await adas.context().setOffline(true);
    await button(adas, 'Send request').click();
    await expect(shown(adas, 'Waiting to send')).toBeVisible();
    await adas.context().setOffline(false);
    await expect(adas.getByRole('alert')).toContainText('Invitee busy at that time');
    await button(adas, 'Edit and resend').click();
    await expect(field(adas, 'Note')).toHaveValue('About the trial');
  });

  await test.step('a later time warns of a starred session, and is accepted', async () => {
    await pick(adas, 'Start time', '14:30');
    await expect(adas.getByRole('alert')).toContainText('Burn care');
    await button(adas, 'Send request').click();
    await button(bens, '1 Meeting request').click();
    await button(bens, 'Accept').click();
    await expect(button(adas, 'Show on map')).toBeVisible();
    await expect(button(adas, 'Edit and resend')).toBeHidden();
    await openTab(adas, 'Home');
    await expect(shown(adas, 'Ben Example').first()).toBeVisible();
  });
});

test('a visitor asks the booth team for a meeting, and can chat once the rep accepts', async ({
  congress: { make, db, url },
  open,
}) => {
  const firm = await make.exhibitor({
    name: 'Halden',
    booths: [{ code: 'C12', hallId: (await make.hall('Hall 2')).id }],
  });
  const rep = await make.delegate({ name: 'Hana Takeda', exhibitorId: firm.id });
  const [visitors, reps] = await Promise.all([
    open(await make.delegate(), `exhibitors/${firm.id}`),
    open(rep, 'network?section=meetings'),
  ]);

  await button(visitors, 'Request meeting').click();
  await expect(button(visitors, 'Invitee: The booth team · Halden')).toBeVisible();
  await expect(field(visitors, 'Place')).toHaveValue('Booth C12, Hall 2');
  await visitors.getByRole('radiogroup', { name: 'both free' }).getByRole('radio').last().click();
  await button(visitors, 'Send request').click();

  await expect(reps.getByRole('navigation').getByRole('tab', { name: 'Network, 1 new' })).toBeVisible();

  await test.step('the toast of accepting leaves the next button free', async () => {
    await reps.goto(`${url}/app/meetings/${(await db('meetings').first()).id}`);
    await button(reps, 'Accept').click();
    const toast = reps.getByRole('status').filter({ hasText: 'accepted' });
    const top = (await button(reps, 'Message').boundingBox()).y;
    await expect.poll(() => toast.boundingBox().then(({ y, height }) => y + height)).toBeLessThan(top);
    await button(reps, 'Back').click();
  });

  await test.step('the meeting leads to its booth on the map', async () => {
    await button(visitors, 'Show on map').click();
    await expect(visitors.getByRole('heading', { name: 'Hall 2 · Booth C12' })).toBeVisible();
    await button(visitors, 'Back').click();
  });

  await segment(visitors, 'Chats').click();
  await button(visitors, /^Hana Takeda/).click();
  await expect(button(visitors, /Accepted Booth C12/)).toBeVisible();
  await write(visitors, 'See you there');
  await expect(segment(reps, 'Chats, 1 new')).toBeVisible();
});
