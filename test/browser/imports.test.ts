import { formatDay } from '@brassard/domain/time/formatDay';
import { expect, openTab, shown, test } from '../support/browserTest';
import { chooseFile } from '../support/chooseFile';
import { downloadedText } from '../support/downloads';
import { signInByMail } from '../support/signIn';
import { workbook } from '../support/workbook';

const LAPTOP = { viewport: { width: 1280, height: 800 } };
const press = (page, name) => page.getByRole('button', { name }).first().click();

async function signInForTheFirstTime(page, congress, email, interest?) {
  await signInByMail(page, congress, email);
  await press(page, 'Role');
  await page.getByRole('radio', { name: 'Nurse' }).click();
  if (interest) await page.getByRole('checkbox', { name: interest }).click();
  await press(page, 'Save and continue');
}

test.describe(() => {
  test.use({ settings: { FIRST_STAFF_EMAIL: 'organiser@example.org' } });

  test('a first-time organiser goes from an empty database to a delegate seeing a moved session', async ({
    congress,
    open,
  }) => {
    const day = formatDay(congress.today, 'withYear', 'en');
    const programme = (slot) =>
      `*Date;*Session Title;Track;Time;Room/Location\n${day};Surgery at sea;Trauma;${slot}`;
    const organiser = await open({}, '', LAPTOP);

    await test.step('sets the congress up', async () => {
      await signInForTheFirstTime(organiser, congress, 'organiser@example.org');
      await openTab(organiser, 'More');
      await press(organiser, 'Staff console');
      await press(organiser, 'Set up the congress');
      await organiser.getByRole('textbox', { name: 'Congress name' }).fill('Field Medicine Day');
      for (const entry of ['First day', 'Last day']) {
        await press(organiser, entry);
        await organiser.getByRole('radio', { name: day, exact: true }).click();
      }
      await press(organiser, 'Save');
    });

    await test.step('imports a workbook of registrations, correcting a column', async () => {
      await press(organiser, 'Import the registration list');
      const rows = [
        ['Delegates'],
        ['First Name', 'Last Name', 'Reach at'],
        ['Ada', 'Sample', 'ada@example.org'],
      ];
      await chooseFile(organiser, 'delegates.xlsx', workbook({ rows }));
      await expect(shown(organiser, 'Which column holds Email?')).toBeVisible();
      await press(organiser, 'Reach at');
      await organiser.getByRole('radio', { name: 'Email' }).click();
      await press(organiser, 'Import 1 row');
      await press(organiser, 'Done');
    });

    await test.step('imports the programme, and downloads its bad row', async () => {
      await press(organiser, 'Import the programme');
      await chooseFile(
        organiser,
        'programme.csv',
        `${programme('2–3 PM;Room 1.04')}\n${day};Burns;Trauma;14:00-09:00;Stage A`,
      );
      await expect(shown(organiser, 'Row 3')).toBeVisible();
      expect(await downloadedText(organiser, 'Download the problem row')).toMatch(
        /not after the start.*Burns/,
      );
      await press(organiser, 'Import 1 row');
      await expect(shown(organiser, 'Sessions imported')).toBeVisible();
    });

    const delegate = await open({});
    await test.step('a delegate stars the session', async () => {
      await signInForTheFirstTime(delegate, congress, 'ada@example.org', 'Trauma');
      await openTab(delegate, 'Agenda');
      await delegate.getByRole('checkbox', { name: 'Star Surgery at sea' }).click();
      await expect.poll(() => congress.db('agendaItems')).toHaveLength(1);
    });

    await test.step('a revision moves it, and the delegate sees that', async () => {
      await chooseFile(organiser, 'programme.csv', programme('4–5 PM;Stage B'), 'Import another file');
      await expect(
        organiser.getByRole('group', { name: 'Stage changes from Room 1.04 to Stage B' }),
      ).toBeVisible();
      await expect(shown(organiser, '1 delegate starred it and will be told')).toBeVisible();
      await press(organiser, 'Import 1 row');
      await expect(shown(delegate, /Moved from .*14:00/)).toBeVisible();
      await expect(shown(delegate, /Stage B/).first()).toBeVisible();
    });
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
