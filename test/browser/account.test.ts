import { readFile } from 'node:fs/promises';
import { expect, openTab, shown, test } from '../support/browserTest';
import { savedFiles } from '../support/savedFiles';
import { signInByMail } from '../support/signIn';

const press = (page, name) => page.getByRole('button', { name }).click();

/** Everything that the app keeps in this browser, as one text. */
const storedIn = async (page) =>
  JSON.stringify([await page.evaluate(() => ({ ...localStorage })), await savedFiles(page)]);

test('sign-in keeps the typed email through a failure, counts wrong codes, resends and locks', async ({
  congress,
  open,
}) => {
  const { email } = await congress.make.registrant();
  const page = await open({});
  await page.route('**/auth/request-code', (route) => route.abort(), { times: 1 });
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await press(page, 'Send code');
  await expect(shown(page, 'cannot be reached')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(email);
  await press(page, 'Retry');
  await expect(shown(page, /Resend in \d+ s/)).toBeVisible();

  await congress.db('signInCodes').update({ sentAt: new Date(Date.now() - 61_000) });
  await page.clock.setFixedTime(Date.now() + 61_000);
  await press(page, 'Resend');
  await expect(shown(page, 'A new code is on its way')).toBeVisible();
  expect(congress.mails).toHaveLength(2);

  const wrong = congress.mails[1].text.includes('123456') ? '654 321' : 'Code: 123 456';
  for (const answer of ['left: 4', 'left: 3', 'left: 2', 'left: 1', 'Try again in 15 min']) {
    await page.getByRole('textbox', { name: '6-digit code' }).fill(wrong);
    await expect(shown(page, answer)).toBeVisible();
  }
});

test('unsent writes outlive an ended token, and sign-out warns of them and then clears the device', async ({
  congress,
  open,
}) => {
  const delegate = await congress.make.delegate();
  const page = await open(delegate, 'settings');
  const mailSwitch = page.getByRole('switch', { name: 'Mail me' });
  await expect(mailSwitch).toBeChecked();

  await page.context().setOffline(true);
  await mailSwitch.click();
  await expect(mailSwitch).not.toBeChecked();
  await congress.db('tokens').update({ expiresAt: new Date(0) });
  await page.context().setOffline(false);
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(delegate.email);
  await signInByMail(page, congress, delegate.email);
  await expect.poll(() => congress.db('delegates').pluck('mailDigest')).toEqual([false]);

  await page.context().setOffline(true);
  await mailSwitch.click();
  await press(page, 'Sign out');
  await expect(shown(page, '1 change has not been sent')).toBeVisible();
  expect(await storedIn(page)).toContain(delegate.id);
  await press(page.getByRole('dialog'), 'Sign out');
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue('');
  await expect.poll(() => savedFiles(page)).toEqual({});
  expect(await storedIn(page)).not.toMatch(new RegExp(`${delegate.id}|token`));
});

test('settings: theme and language last, data downloads, and the account can be deleted', async ({
  congress,
  open,
}) => {
  const delegate = await congress.make.delegate();
  const page = await open(delegate, 'settings');

  await press(page, 'Theme');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await press(page, 'Language');
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect.poll(() => congress.db('delegates').pluck('language')).toEqual(['fr']);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Réglages' })).toHaveCSS('color', 'rgb(245, 238, 242)');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Télécharger mes données'),
  ]);
  expect(JSON.parse(await readFile(await download.path(), 'utf8')).profile.email).toBe(delegate.email);

  await press(page, 'Supprimer mon compte');
  await expect(shown(page, 'restent chez l’organisateur')).toBeVisible();
  await press(page, 'Supprimer définitivement');
  await expect(shown(page, 'Votre compte est supprimé')).toBeVisible();
  expect(await congress.db('delegates')).toEqual([]);
  expect(await storedIn(page)).not.toContain(delegate.id);
});

test('an edited profile is not left without a question, and saving leads to Home', async ({
  congress,
  open,
}) => {
  const page = await open(await congress.make.delegate());
  await openTab(page, 'More');
  await press(page, 'My profile');
  await press(page, 'Edit profile');
  await page.getByRole('textbox', { name: 'Name' }).fill('Ада Образец');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Ада Образец' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});
