import { expect, shown, test } from '../support/browserTest';
import { signInByMail } from '../support/signIn';

test('Acceptance 1: Sign-in with a registered email', async ({ congress, open }) => {
  await congress.make.registrant({ email: 'ada@example.org', name: 'Ada Sample' });
  const track = await congress.make.track('Evacuation');

  const page = await open({});
  await signInByMail(page, congress, 'ada@example.org');
  await expect(page.getByRole('heading', { name: 'Profile setup' })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Discoverable' })).not.toBeChecked();

  await page.getByRole('button', { name: 'Save and continue' }).click();
  await expect(shown(page, 'Choose at least 1.')).toBeVisible();
  await page.getByRole('button', { name: 'Country' }).click();
  await page.getByRole('searchbox').fill('cote');
  await page.getByRole('radio', { name: /Ivoire/ }).click();
  await page.getByRole('button', { name: 'Role' }).click();
  await page.touchscreen.tap(200, 40);
  await expect(page.getByRole('dialog'), 'a tap outside closes a sheet').toBeHidden();
  await page.getByRole('button', { name: 'Role' }).click();
  await page.getByRole('radio', { name: 'Nurse' }).click();
  await page.getByRole('checkbox', { name: 'Evacuation' }).click();
  await page.getByRole('button', { name: 'Save and continue' }).click();
  await expect(shown(page, 'Day 2 of 4')).toBeVisible();
  await expect
    .poll(() => congress.db('delegates').first())
    .toMatchObject({ country: 'CI', role: 'nurse', interests: [track.id] });

  const otherPhone = await open({});
  await signInByMail(otherPhone, congress, 'ada@example.org');
  await expect(otherPhone.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('Acceptance 2: Sign-in with an unregistered email', async ({ congress, open }) => {
  const page = await open({});
  await page.getByRole('textbox', { name: 'Email' }).fill('nobody@example.org');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(shown(page, 'Not registered')).toBeVisible();
  expect(congress.mails).toEqual([]);
});
