import { expect, shown, test } from '../support/browserTest';
import { chooseFiles } from '../support/chooseFile';
import { logoFile, publishExhibition } from '../support/exhibition';

const notAnImage = (name, size = 100) => ({ name, mimeType: 'image/png', buffer: Buffer.alloc(size, 'x') });

test('a rep keeps their booth current and answers its requests', async ({ congress, open }) => {
  const { idOf, importFiles } = await publishExhibition(congress);
  const id = await idOf('Halden');
  const stored = () => congress.db('exhibitors').where({ id }).first();
  const rep = await congress.make.delegate({ name: 'Hana Takeda', discoverable: true, exhibitorId: id });
  const page = await open(rep, 'my-booth');
  const press = (name) => page.getByRole('button', { name }).click();
  const field = (name) => page.getByRole('textbox', { name });

  await test.step('a new logo, and two files that leave it in place', async () => {
    await chooseFiles(page, 'Add logo', [await logoFile('ours.png', 'teal')]);
    await press('Use this logo');
    await chooseFiles(page, 'Replace logo', [notAnImage('huge.png', 6e6)]);
    await expect(shown(page, 'The limit is 5 MB')).toBeVisible();
    const { logoPath } = await stored();
    await chooseFiles(page, 'Replace logo', [notAnImage('notes.png')]);
    await press('Use this logo');
    await expect(shown(page, 'not a readable image')).toBeVisible();
    await press('Cancel');
    expect(await stored()).toMatchObject({ logoPath });
  });

  await test.step('texts are checked, previewed and saved with no connection', async () => {
    await page.context().setOffline(true);
    await field('Description').fill('Our own words.');
    await field('Website').fill('javascript:alert(1)');
    await press('Save changes');
    await expect(shown(page, 'starts with https://')).toBeVisible();
    await field('Website').fill('shop.example.org');
    await field('Add a category').fill('testing');
    await page.getByRole('tab', { name: 'Preview' }).click();
    await expect(shown(page, 'Our own words.')).toBeVisible();
    await press('Save changes');
    await expect(shown(page, 'once you are back online')).toBeVisible();
    await page.context().setOffline(false);
    await expect
      .poll(stored)
      .toMatchObject({ website: 'https://shop.example.org', categories: ['Bleeding control', 'Testing'] });
  });

  await test.step('a delegate sees them after another import, and asks to meet', async () => {
    await importFiles();
    const visitor = await open(await congress.make.delegate({ name: 'Amara Okonjo' }), `exhibitors/${id}`);
    await expect(shown(visitor, 'Our own words.')).toBeVisible();
    await visitor.getByRole('button', { name: 'Request meeting' }).click();
    await visitor
      .getByRole('radio', { name: /^\d\d:\d\d$/ })
      .last()
      .click();
    await visitor.getByRole('button', { name: 'Send request' }).click();

    await page.getByRole('tab', { name: 'Requests, 1 new' }).click();
    await press(/^Accept/);
    await expect
      .poll(() => congress.db('meetings'))
      .toMatchObject([{ inviteeId: rep.id, status: 'accepted' }]);
  });
});

test('staff upload many logos, matched by file name', async ({ congress, open }) => {
  const page = await open((await publishExhibition(congress)).staff, 'staff/logos');
  const upload = page.getByRole('button', { name: 'Upload 3 logos' });

  await chooseFiles(page, 'Choose logo files', [
    await logoFile('eclisse-diagnostics_logo.png', 'teal'),
    notAnImage('Corvane Medical.png'),
    await logoFile('IMG_2041.png', 'orange'),
  ]);
  await page.getByRole('button', { name: 'Choose the firm for IMG_2041.png' }).click();
  await page.getByRole('radio', { name: 'Aldermoor' }).click();

  await page.context().setOffline(true);
  await upload.click();
  await expect(shown(page, 'This needs a connection')).toBeVisible();
  await page.context().setOffline(false);
  await upload.click();

  await expect(shown(page, '2 of 206 with a logo')).toBeVisible();
  await expect(shown(page, 'not a readable image')).toBeVisible();
  expect((await congress.db('exhibitors').whereNotNull('logoPath').pluck('name')).sort()).toEqual([
    'Aldermoor Field Systems',
    'Éclisse Diagnostics',
  ]);
});
