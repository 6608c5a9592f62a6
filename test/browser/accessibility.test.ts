import { lostText } from '../pictures/lostText';
import { idOf } from '../scenes/steps';
import { button, starOf, toast } from '../support/agendaPage';
import { axeFaults } from '../support/axe';
import { expect, openTab, shown, test } from '../support/browserTest';
import { buildStage, settled } from '../support/stage';

test('the main screens lose no text, and axe finds nothing wrong in either theme', async ({ browser }) => {
  test.slow();
  const { congress, play, stop } = await buildStage();
  const screens = {
    '': 'People to meet',
    agenda: 'Would clash',
    'agenda?show=mine': 'min walk',
    [`sessions/${await idOf(congress, 'sessions', { title: 'Tourniquet conversion lab' })}`]: 'Private note',
    exhibitors: 'Aldermoor',
    [`exhibitors/${await idOf(congress, 'exhibitors', { name: 'Halden Haemostatics' })}`]: 'Show booth',
    network: 'Both want to partner',
    'network?section=meetings': 'Level 2 lounge',
    badge: 'Add to Wallet',
    cme: 'By day',
    settings: 'Step-free',
    map: 'Ground floor',
  };
  await play(browser, { name: 'Main screens', path: '' }, async (page) => {
    const themes = ['light', 'dark'];
    for (const [path, text] of Object.entries(screens)) {
      await page.evaluate((url) => {
        history.pushState(null, '', url);
        dispatchEvent(new PopStateEvent('popstate'));
      }, `/app/${path}`);
      await shown(page, text).first().waitFor();
      expect.soft(await axeFaults(page), `${path} in ${themes[0]}`).toEqual([]);
      await page.emulateMedia({ colorScheme: themes.reverse()[0] });
      await settled(page);
      expect.soft(await axeFaults(page, 'colours'), `${path} in ${themes[0]}`).toEqual([]);
      expect.soft(await lostText(page), path).toEqual([]);
    }
  }).finally(stop);
});

test('a sheet keeps clear of the home bar, and leaves with its page', async ({
  congress: { make },
  open,
}) => {
  await make.session({ trackId: (await make.track('Evacuation')).id });
  const page = await open(await make.delegate(), 'settings');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { bottom: 34 } });
  await page.reload();
  await openTab(page, 'Agenda');
  await button(page, /^Track/).click();
  const roomBelow = () =>
    button(page, 'Done').evaluate((done) => innerHeight - done.getBoundingClientRect().bottom);
  await expect.poll(roomBelow).toBeGreaterThan(34);
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a delegate needs only the keyboard, and hears of a clash', async ({ congress, open }) => {
  const { make, at, mails } = congress;
  const { id: trackId } = await make.track('Evacuation');
  const ada = await make.delegate({ email: 'ada@example.org' });
  await make.star(ada, await make.session({ title: 'Opening', start: at('14:00') }));
  await make.session({ title: 'Night flights', start: at('14:30'), trackId });
  const page = await open({});
  const { keyboard } = page;

  async function tabTo(control) {
    await control.waitFor();
    for (let presses = 0; presses < 40; presses++) {
      if (await control.evaluate((element) => element === document.activeElement)) return;
      await keyboard.press('Tab');
    }
    throw new Error(`Tab does not reach ${control}.`);
  }
  const use = (control, key = 'Enter') => tabTo(control).then(() => keyboard.press(key));

  await test.step('sign in', async () => {
    await tabTo(page.getByRole('textbox', { name: 'Email' }));
    await keyboard.type('ada@example.org\n');
    await expect(page.getByRole('textbox', { name: '6-digit code' })).toBeFocused();
    await keyboard.type(mails[0].text.match(/\d{6}/)[0]);
    await use(page.getByRole('tab', { name: 'Agenda' }));
  });

  await test.step('a star’s toast arrives in a live region that was already there', async () => {
    const region = await page.locator('[role=status]').last().elementHandle();
    expect(await region.textContent()).toBe('');
    await use(starOf(page, 'Night flights'), 'Space');
    await expect(starOf(page, 'Night flights')).toBeChecked();
    await expect(starOf(page, 'Night flights')).not.toHaveCSS('outline-style', 'none');
    await expect(toast(page)).toContainText('Opening, 14:00');
    expect(await region.textContent()).toContain('Starred, but it clashes with');
  });

  await test.step('a sheet keeps the focus, and gives it back', async () => {
    const sheet = page.getByRole('dialog');
    await use(button(page, /^Track/));
    await use(sheet.getByRole('checkbox', { name: 'Evacuation' }), 'Space');
    for (let presses = 0; presses < 6; presses++) {
      await keyboard.press('Tab');
      await expect(sheet.locator(':focus')).toHaveAttribute('role', /button|checkbox/);
    }
    await keyboard.press('Escape');
    await expect(sheet).toBeHidden();
    await expect(button(page, /^Track/)).toBeFocused();
  });

  await test.step('Back returns to the card that was opened', async () => {
    await use(button(page, /^Night flights/));
    await use(button(page, 'Back'));
    await expect(button(page, /^Night flights/)).toBeFocused();
  });
});
