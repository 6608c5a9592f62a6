import { addDays } from '@brassard/domain/time/days';
import { formatDay } from '@brassard/domain/time/formatDay';
import { expect, shown, test } from '../support/browserTest';
import { chooseFile } from '../support/chooseFile';
import { LAPTOP } from '../support/chromium';
import { downloadedText } from '../support/downloads';
import { workbook } from '../support/workbook';

const press = (page, name) => page.getByRole('button', { name }).first().click();

test('untidy files are corrected in the preview, and a revision says who will be told', async ({
  congress,
  open,
}) => {
  const { make, db } = congress;
  const day = formatDay(congress.today, 'withYear', 'en');
  const programme = (slot) =>
    `*Date;*Session Title;Track;Time;Room/Location\n${day};Surgery at sea;Trauma;${slot}`;
  const desk = await open(await make.delegate({ isStaff: true }), 'staff/import/registrants', LAPTOP);

  await test.step('a workbook’s unknown column is named', async () => {
    const rows = [
      ['Delegates'],
      ['First Name', 'Last Name', 'Reach at'],
      ['Ada', 'Sample', 'ada@example.org'],
    ];
    await chooseFile(desk, 'delegates.xlsx', workbook({ rows }));
    await expect(shown(desk, 'Which column holds Email?')).toBeVisible();
    await press(desk, 'Reach at');
    await desk.getByRole('radio', { name: 'Email' }).click();
    await press(desk, 'Import 1 row');
    await expect
      .poll(() => db('registrants').where({ email: 'ada@example.org' }).pluck('name'))
      .toEqual(['Ada Sample']);
  });

  await test.step('a programme’s bad row is left out, and downloads with its reason', async () => {
    await press(desk, 'Import sessions');
    await chooseFile(
      desk,
      'programme.csv',
      `${programme('2–3 PM;Room 1.04')}\n${day};Burns;Trauma;14:00-09:00;Stage A`,
    );
    await expect(shown(desk, 'Row 3')).toBeVisible();
    expect(await downloadedText(desk, 'Download the problem row')).toMatch(/not after the start.*Burns/);
    await press(desk, 'Import 1 row');
    await expect(shown(desk, 'Sessions imported')).toBeVisible();
  });

  await test.step('a revision moves a starred session', async () => {
    await make.star(await make.delegate(), await db('sessions').first());
    await chooseFile(desk, 'programme.csv', programme('4–5 PM;Stage B'), 'Import another file');
    await expect(desk.getByRole('group', { name: 'Stage changes from Room 1.04 to Stage B' })).toBeVisible();
    await expect(shown(desk, '1 delegate starred it and will be told')).toBeVisible();
  });

  await test.step('a file outside the congress is read again once its days are corrected', async () => {
    const later = addDays(congress.today, 3);
    await chooseFile(
      desk,
      'later.csv',
      `title,start,end\nDebrief,${later} 10:00,${later} 11:00`,
      'another file',
    );
    await press(desk, 'Check the congress’s days');
    await press(desk, 'Last day');
    if (later.endsWith('-01')) await press(desk, 'Next month');
    await desk.getByRole('radio', { name: formatDay(later, 'withYear', 'en'), exact: true }).click();
    await press(desk, 'Save');
    await expect(desk.getByRole('button', { name: 'Import 1 row' })).toBeEnabled();
  });
});

test('a dropped file outlasts a lost connection, and removes only after asking', async ({
  congress,
  open,
}) => {
  const page = await open(await congress.make.delegate({ isStaff: true }), 'staff/import/exhibitors');
  const names = () => congress.db('exhibitors').orderBy('name').pluck('name');

  await chooseFile(page, 'stands.csv', Buffer.from('Company\nMédica', 'latin1'));
  await expect(shown(page, /not UTF-8/)).toBeVisible();
  await chooseFile(page, 'stands.csv', 'Company\nAster\nBrenna\nHalden\nKestrel\nMédica');
  await press(page, 'Show all 5');
  await expect(shown(page, 'Médica')).toBeVisible();
  await press(page, 'Import 5 rows');
  await expect(shown(page, 'Exhibitors imported')).toBeVisible();

  await page.route('**/staff/import/*', (route) => route.abort(), { times: 1 });
  await page.evaluate(() => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File(['Company\nHalden'], 'fewer.csv'));
    window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  });
  await press(page, 'Retry');
  await page.getByRole('switch', { name: 'Remove these 4' }).click();
  await press(page, 'Import 1 row, remove 4');
  await expect(shown(page, 'Remove 4 exhibitors?')).toBeVisible();
  expect(await names()).toHaveLength(5);
  await press(page, 'Import and remove');
  await expect.poll(names).toEqual(['Halden']);
});
