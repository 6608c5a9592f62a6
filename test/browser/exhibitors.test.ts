import { readFile } from 'node:fs/promises';
import { expect, openTab, shown, test } from '../support/browserTest';
import { publishExhibition } from '../support/exhibition';

const button = (page, name) => page.getByRole('button', { name });
const segment = (page, name) => page.getByRole('tab', { name });
const bookmark = (page, name) => page.getByRole('checkbox', { name: `Save ${name}` });
const note = (page) => page.getByRole('textbox', { name: 'Private note' });

const listed = (page) =>
  bookmark(page, '').evaluateAll((marks) => marks.map((mark) => mark.ariaLabel.split(' ')[1]));
const expectListed = (page, ...names) => expect.poll(() => listed(page)).toEqual(names);

test('a delegate finds firms, on a cold start with no connection', async ({ congress, open }) => {
  const page = await open(await congress.make.delegate(), 'exhibitors', { serviceWorkers: 'allow' });
  const search = (query) => page.getByRole('searchbox').fill(query);

  await test.step('the directory and its logos arrive by themselves', async () => {
    await expect(shown(page, 'Programme not yet published')).toBeVisible();
    await button(page, 'Back').click();
    const { giveLogo, idOf } = await publishExhibition(congress);
    await congress.make.delegate({ name: 'Hidden Rep', exhibitorId: await idOf('Halden') });
    await Promise.all([page.waitForResponse(/\/logos\?/), giveLogo('Éclisse')]);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await openTab(page, 'Home');
    await expect(button(page, 'Halden Haemostatics Platinum sponsor')).toBeVisible();

    await page.context().setOffline(true);
    await page.reload();
    await button(page, 'See all: Exhibitors').click();
    await expect(button(page, 'Éclisse').locator('img')).toHaveJSProperty('naturalWidth', 288);
  });

  await test.step('by letter', async () => {
    const names = await listed(page);
    expect(names.slice(0, 3)).toEqual(['Aldermoor', 'Corvane', 'Éclisse']);
    expect(names.length).toBeLessThanOrEqual(40);
    await button(page, 'A–Z').click();
    await button(page, /^W$/).click();
    await expect(button(page, 'Wexcombe')).toBeInViewport();
  });

  await test.step('by search', async () => {
    await search('eclisse');
    await expectListed(page, 'Éclisse');
    await search('C-12');
    await expectListed(page, 'Aldermoor', 'Halden');
    await search('ventilater');
    await expectListed(page, 'Corvane', 'Aldermoor');
    await expect(shown(page, '…for two ventilators.')).toBeInViewport();
    await search('');
  });

  await test.step('by filter', async () => {
    await button(page, /^Hall$/).click();
    await page.getByRole('checkbox', { name: 'Hall 1 202' }).click();
    await button(page, 'Done').click();
    await button(page, /^Country$/).click();
    await page.getByRole('checkbox', { name: 'France 2' }).click();
    await button(page, 'Done').click();
    await expectListed(page, 'Corvane', 'Wexcombe');
    await search('halden');
    await button(page, 'Clear filters').click();
    await expectListed(page, 'Halden');
  });

  await test.step('a firm’s page', async () => {
    await button(page, 'Halden').click();
    for (const text of [
      'Platinum sponsor',
      'Dressings and',
      'Booth C12',
      'Hall 2 · Ground floor',
      'The booth team',
    ]) {
      await expect(shown(page, text)).toBeVisible();
    }
    await expect(page.getByRole('link', { name: 'halden.example.org' })).toBeVisible();
    await button(page, '1 other firm at this booth').click();
    await expectListed(page, 'Aldermoor', 'Halden');
    await button(page, 'Back').click();
    await button(page, 'Back').click();
  });

  await test.step('sponsors, one with neither booth nor rep', async () => {
    await segment(page, 'Sponsors').click();
    await expectListed(page, 'Halden', 'Fjordvik');
    await button(page, 'Fjordvik').click();
    await expect(shown(page, 'This firm has no booth')).toBeVisible();
    await expect(button(page, /Show booth|Request meeting/)).toHaveCount(0);
  });
});

test('a visit planned offline reaches another phone, a spreadsheet and the map', async ({
  congress,
  open,
}) => {
  const { importFiles } = await publishExhibition(congress);
  const delegate = await congress.make.delegate();
  const page = await open(delegate, 'exhibitors');

  await test.step('save, mark and write with no connection', async () => {
    await bookmark(page, 'Aldermoor').click();
    await expect(segment(page, 'Saved · 1')).toBeVisible();
    await page.context().setOffline(true);
    await bookmark(page, 'Corvane').click();
    await button(page, 'Corvane').click();
    await page.getByRole('checkbox', { name: 'Mark visited' }).click();
    await note(page).fill('=40 units, "soon"');
    await button(page, 'Back').click();
    await segment(page, 'Saved · 2').click();
    await expect(shown(page, '1 of 2 visited')).toBeVisible();

    await bookmark(page, 'Aldermoor').click();
    await expectListed(page, 'Corvane');
    await button(page, 'Undo').click();
    await expectListed(page, 'Aldermoor', 'Corvane');
  });

  await test.step('export', async () => {
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export CSV').click()]);
    expect((await readFile(await download.path(), 'utf8')).split('\r\n')).toEqual([
      '\uFEFFFirm,Booth,Hall,Saved,Visited,Note,Categories,Country,Website',
      'Aldermoor Field Systems,C12,Hall 2,Yes,No,,Shelters,United Kingdom,',
      `Corvane Medical,C07; A02,Hall 2; Hall 1,Yes,Yes,"'=40 units, ""soon""",Transport ventilators,France,`,
    ]);
  });

  await page.context().setOffline(false);
  await expect.poll(() => congress.db('visits').whereNot({ note: '' })).toHaveLength(1);
  await importFiles();
  const other = await open(delegate, 'exhibitors?segment=saved');
  await expectListed(other, 'Aldermoor', 'Corvane');
  await expect(shown(other, '=40 units')).toBeVisible();

  await test.step('the walk leaves out what is visited', async () => {
    await button(other, /Walk your saved booths 1 to visit · about \d+ min/).click();
    await expect(other).toHaveURL(/map\?tour=saved/);
    await expect(shown(other, /^1 stop/)).toBeVisible();
  });
});
