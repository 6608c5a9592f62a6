import { toIso } from '@brassard/domain/time/clock';
import { HOUR, SECOND } from '@brassard/domain/time/durations';
import { button, staffDesk, starOf, toast } from '../support/agendaPage';
import { expect, openTab, shown, test } from '../support/browserTest';

/** Runs in the page. It stands in for the browser's own question and notifications, which a test cannot see. */
function recordNotifications(answer) {
  window.notifications = [];
  window.Notification = class extends EventTarget {
    static get permission() {
      return sessionStorage.permission ?? 'default';
    }
    static requestPermission = async () => (sessionStorage.permission = answer);
    constructor(title, { body }) {
      super();
      window.notifications.push(Object.assign(this, { text: `${title}: ${body}` }));
    }
  };
}

/** Runs in the page. A toast hides by itself, so waiting for none to show would always succeed. */
function recordToasts() {
  window.toasts = '';
  new MutationObserver(() => {
    for (const region of document.querySelectorAll('[role=status]')) window.toasts += region.textContent;
  }).observe(document, { subtree: true, childList: true });
}

/** Opens tomorrow's programme on a phone whose clock the test can set, and stars both of its sessions. */
async function planTomorrow({ congress, open }, answer) {
  const at = (clock) => congress.at(clock, 1);
  const row = (id, title, clock, stage) =>
    [id, title, toIso(at(clock)), toIso(at(clock) + HOUR), stage].join();
  const post = await staffDesk(congress);
  const publish = (...first) =>
    post('import/sessions', [
      'id,title,start,end,stage',
      row(1, ...first),
      row(2, 'Drones', '14:30', 'Stage C'),
    ]);
  await publish('Burn care', '10:00', 'Stage A');

  const page = await open(
    await congress.make.delegate(),
    `agenda?day=${congress.time.calendarDay(at('12:00'))}`,
  );
  await page.addInitScript(recordNotifications, answer);
  await page.clock.install();
  await page.reload();
  const permission = () => page.evaluate(() => Notification.permission);
  await expect(starOf(page, 'Burn care')).toBeVisible();
  expect(await permission()).toBe('default');
  await starOf(page, 'Burn care').click();
  await expect.poll(permission).toBe(answer);
  await starOf(page, 'Drones').click();
  await expect.poll(() => congress.db('agendaItems').pluck('sessionId')).toHaveLength(2);

  async function notificationsAt(clock) {
    await page.clock.fastForward(at(clock) + SECOND - (await page.evaluate(() => Date.now())));
    return page.evaluate(async () => {
      await navigator.serviceWorker.getRegistration();
      return window.notifications.map(({ text }) => text);
    });
  }
  return { page, publish, notificationsAt };
}

test('a starred session that is imported again keeps its star, tells of the change and is reminded once', async ({
  congress,
  open,
}) => {
  const { page, publish, notificationsAt } = await planTomorrow({ congress, open }, 'granted');

  await test.step('the open app hears of it, and shows the old time until it is seen', async () => {
    await publish('Burns at sea', '14:00', 'Stage B');
    await expect(toast(page)).toContainText(/New time: Burns at sea.*Clashes with Drones/s);
    await expect(button(page, /Burn/)).toContainText(
      /14:00–15:00 · Stage B.*Clash.*Moved from 10:00–11:00 · Stage A/,
    );
    await page.addInitScript(recordToasts);
    await page.reload();
    await expect(starOf(page, 'Burns at sea')).toBeChecked();

    await button(page, /Burns at sea.*Moved from/).click();
    await expect(shown(page, /Was: .*10:00–11:00 · Stage A/)).toBeVisible();
    await button(page, 'Back').click();
    await expect(button(page, 'Burns at sea')).not.toContainText('Moved from');
    expect(await page.evaluate(() => window.toasts)).not.toContain('New time');
  });

  await test.step('after the restart each reminder comes once, and opens its session', async () => {
    const burns = 'Burns at sea: Starts at 14:00 · Stage B';
    expect(await notificationsAt('13:49')).toEqual([]);
    expect(await notificationsAt('13:50')).toEqual([burns]);
    expect(await notificationsAt('14:20')).toEqual([burns, 'Drones: Starts at 14:30 · Stage C']);
    await page.evaluate(() => window.notifications[1].dispatchEvent(new Event('click')));
    await expect(page.getByRole('heading', { name: 'Drones' })).toBeVisible();
  });
});

test('without permission, reminders arrive in the inbox beside a cancellation', async ({
  congress,
  open,
}) => {
  const { page, notificationsAt } = await planTomorrow({ congress, open }, 'denied');
  const { token } = await congress.make.delegate({ isStaff: true });
  const { id } = await congress.db('sessions').where({ title: 'Drones' }).first();
  await page.request.patch(`${congress.url}/staff/sessions/${id}`, {
    data: { cancelled: true },
    headers: { authorization: `Bearer ${token}` },
    failOnStatusCode: true,
  });
  await expect(button(page, 'Drones')).toContainText('Cancelled');
  await expect(starOf(page, 'Drones')).toBeChecked();

  await openTab(page, 'Home');
  await expect(button(page, 'Inbox, 1 new')).toBeVisible();
  // Otherwise the cancellation's toast would time out in the same jump of the clock, and take the next one along.
  await page.clock.fastForward(10 * SECOND);
  await expect(toast(page)).toBeEmpty();
  expect(await notificationsAt('09:50')).toEqual([]);
  await expect(toast(page)).toContainText('Starts at 10:00 · Stage A');
  await button(page, 'Inbox, 2 new').click();
  await expect(button(page, 'Cancelled: Drones')).toContainText('New');
  await expect(button(page, 'Reminder: Burn care')).toContainText('New');
  await button(page, 'Back').click();
  await expect(button(page, /^Inbox$/)).toBeVisible();
});
