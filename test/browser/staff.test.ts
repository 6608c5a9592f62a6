import { addDays } from '@brassard/domain/time/days';
import { formatDay } from '@brassard/domain/time/formatDay';
import { axeFaults } from '../support/axe';
import { expect, openTab, shown, test } from '../support/browserTest';
import { chooseFile } from '../support/chooseFile';
import { LAPTOP } from '../support/chromium';
import { signInByMail } from '../support/signIn';

const press = (page, name) => page.getByRole('button', { name }).last().click();
const entry = (page, name) => page.getByRole('textbox', { name, exact: true });
const back = (page) => press(page, /^Back$/);

async function pick(page, picker, choice) {
  await press(page, `${picker}:`);
  await page.getByRole('dialog').getByRole('radio', { name: choice, exact: true }).click();
}

async function confirm(page, name) {
  await press(page, name);
  await press(page.getByRole('dialog'), name);
}

async function save(page) {
  await press(page, /^Save$/);
  await expect(page.getByRole('button', { name: /^Save$/ })).toBeHidden();
}

test.describe(() => {
  test.use({ settings: { FIRST_STAFF_EMAIL: 'miriam@example.org' } });

  test('a first-time organiser goes from an empty database to a delegate seeing a moved session', async ({
    congress,
    open,
  }) => {
    const [desk, phone] = await Promise.all([open({}, '', LAPTOP), open({})]);
    const day = `${addDays(`${new Date().toISOString().slice(0, 7)}-01`, 31).slice(0, 7)}-15`;

    async function finishProfile(page) {
      await pick(page, 'Role', 'Other');
      await press(page, 'Save and continue');
    }

    async function importFile(step, content) {
      await press(desk, step);
      await chooseFile(desk, 'list.csv', content);
      await press(desk, /^Import \d+ rows?$/);
      await expect(shown(desk, / imported$/)).toBeVisible();
      await back(desk);
    }

    await test.step('she signs in and sets the congress up', async () => {
      await signInByMail(desk, congress, 'miriam@example.org');
      await finishProfile(desk);
      await openTab(desk, 'More');
      await press(desk, 'Staff console');
      await expect(shown(desk, '0 of 6 done')).toBeVisible();
      await press(desk, 'Set up the congress');
      await entry(desk, 'Congress name').fill('Field Medicine Days');
      await press(desk, 'First day');
      await press(desk, 'Next month');
      await desk.getByRole('radio', { name: formatDay(day, 'withYear', 'en') }).click();
      await pick(desk, 'Last day', formatDay(addDays(day, -1), 'withYear', 'en'));
      await press(desk, 'time zone');
      await desk.getByRole('searchbox').fill('oslo');
      await desk.getByRole('radio', { name: 'Norway' }).click();
      await press(desk, 'Save');
      await expect(shown(desk, 'The end cannot come before the start.')).toBeVisible();
      await pick(desk, 'Last day', formatDay(addDays(day, 1), 'withYear', 'en'));
      await save(desk);
    });

    await test.step('she imports her spreadsheets, and the overview finds the double booking', async () => {
      await importFile('Import the registration list', 'E-mail,Name\nada@example.org,Ada Sample');
      await importFile(
        'Import the programme',
        `title,start,end,stage
         Burn care,${day} 10:00,${day} 11:00,Room 1.04
         Surgery at sea,${day} 10:30,${day} 11:30,Room 1.04
         Cold injury,${day} 09:00,${day} 10:00,Stage B`,
      );
      await expect(shown(desk, '3 of 6 done')).toBeVisible();
      await expect(shown(desk, 'Burn care · Surgery at sea')).toBeVisible();
    });

    await test.step('a delegate signs in and stars a session', async () => {
      await signInByMail(phone, congress, 'ada@example.org');
      await finishProfile(phone);
      await openTab(phone, 'Agenda');
      await phone.getByRole('checkbox', { name: 'Surgery at sea' }).click();
      await expect.poll(() => congress.db('agendaItems')).toHaveLength(1);
    });

    await test.step('the organiser moves it, and the delegate sees that', async () => {
      await press(desk, '2 sessions overlap on a stage');
      await expect(shown(desk, 'Stage clash · 2')).toBeVisible();
      expect(await axeFaults(desk, 'all'), 'the side menu and a table').toEqual([]);
      await press(desk, 'Surgery at sea');
      await expect(shown(desk, '10:00–11:00 · Burn care')).toBeVisible();
      await pick(desk, 'Stage', 'Stage B Free then');
      await expect(shown(desk, '1 delegate starred it and will be told.')).toBeVisible();
      await save(desk);
      await expect(shown(phone, 'Moved from Room 1.04').first()).toBeVisible();
      await expect(phone.getByRole('button', { name: 'Surgery at sea 10:30–11:30 · Stage B' })).toBeVisible();
    });

    const menu = desk.getByRole('navigation', { name: 'Staff console' });
    await test.step('the side menu asks before it leaves a changed form', async () => {
      await press(menu, 'Announce');
      await entry(desk, 'Title').fill('Surgery has moved');
      await press(menu, 'Overview');
      await press(desk, 'Discard');
    });

    await test.step('the warning goes, and the log has the move', async () => {
      await expect(shown(desk, '3 of 6 done')).toBeVisible();
      await expect(shown(desk, 'overlap on a stage')).toBeHidden();
      await press(menu, 'The congress');
      await press(menu, 'Log of changes');
      await expect(shown(desk, 'Stage: from “Room 1.04” to “Stage B”')).toBeVisible();
      await expect(shown(desk, '3 new · 0 changed · 0 removed')).toBeVisible();
    });
  });
});

test('the desk is run from a phone', async ({ congress, open }) => {
  const { make, db } = congress;
  const miriam = await make.delegate({ name: 'Miriam Castell', isStaff: true });
  const owen = await make.delegate({ name: 'Owen Pryce', email: 'owen@example.org' });
  const hall = await make.hall('Hall 2');
  await Promise.all([make.exhibitor({ name: 'Halden' }), make.track('Evacuation'), make.stage('Arena')]);
  await make.session({ title: 'Blast lung', start: congress.at('14:00') });
  const [desk, phone] = await Promise.all([open(miriam, 'staff'), open(owen, 'inbox')]);

  await test.step('a walk-in’s form keeps its text through no connection and a taken email', async () => {
    await press(desk, 'Add walk-in');
    await entry(desk, 'Name').fill('Hana Takeda');
    await entry(desk, 'Email').fill(owen.email);
    await desk.context().setOffline(true);
    await press(desk, 'Add to the list');
    await expect(shown(desk, 'This needs a connection')).toBeVisible();
    await desk.context().setOffline(false);
    await press(desk, 'Add to the list');
    await expect(shown(desk, 'That email is already on the list')).toBeVisible();
    await entry(desk, 'Email').fill('hanna@example.org');
    await press(desk, 'Add to the list');
    await expect(entry(desk, 'Name'), 'the form is ready for the next person').toHaveValue('');
  });

  await test.step('a changed email tells the old address', async () => {
    await press(desk, /Hana Takeda No\. D-\d+/);
    await expect(entry(desk, 'Email')).toHaveValue('hanna@example.org');
    await entry(desk, 'Email').fill('hana@example.org');
    await save(desk);
    await expect.poll(() => congress.mails.map(({ to }) => to)).toEqual(['hanna@example.org']);
    await back(desk);
  });

  await test.step('a firm gets a booth and a rep', async () => {
    await press(desk, 'Exhibitors and reps');
    await press(desk, 'Halden');
    await press(desk, 'Add a booth');
    await entry(desk, 'Booth').fill('C12');
    await pick(desk, 'Hall', 'Hall 2');
    await press(desk, 'Add a rep');
    await press(desk, 'Hana Takeda');
    await expect(desk.getByRole('button', { name: 'Remove Hana Takeda' })).toBeVisible();
    await db('exhibitors').update({ description: 'Written by a rep meanwhile' });
    await save(desk);
    expect(await db('exhibitors').first()).toMatchObject({
      booths: [{ code: 'C12', hallId: hall.id }],
      description: 'Written by a rep meanwhile',
    });
    await back(desk);
  });

  await test.step('a track gets its colour, a stage its hall, and the terms are written', async () => {
    await press(desk, 'Track colours');
    await press(desk, 'Evacuation');
    await desk.getByRole('radio', { name: 'Teal' }).click();
    await expect(desk.getByRole('button', { name: 'Evacuation Teal' })).toBeVisible();
    await back(desk);
    await press(desk, 'Stages and their halls');
    await press(desk, 'Arena');
    await desk.getByRole('radio', { name: 'Hall 2' }).click();
    await expect(shown(desk, 'Hall: Hall 2')).toBeVisible();
    await back(desk);
    await press(desk, 'Help, privacy and other texts');
    await entry(desk, 'Terms').fill('Be kind.');
    await back(desk);
    await press(desk, 'Keep editing');
    await save(desk);
    expect(await db('congress').pluck('terms')).toEqual(['Be kind.']);
  });

  await test.step('a session is cancelled', async () => {
    await press(desk, /^Programme$/);
    await press(desk, 'Blast lung');
    await confirm(desk, 'Cancel this session');
    await expect(shown(desk, 'This session is cancelled')).toBeVisible();
    await back(desk);
    await back(desk);
  });

  await test.step('an announcement reaches an open inbox', async () => {
    await press(desk, 'Announce');
    await entry(desk, 'Title').fill('Lunch has moved');
    await entry(desk, 'Message').fill('It is on the terrace.');
    await press(desk, 'Review and send');
    await press(desk, 'Send to everyone');
    await expect(shown(phone, 'It is on the terrace.').first()).toBeVisible();
    await expect(entry(desk, 'Title')).toHaveValue('');
    await back(desk);
  });

  await test.step('the last rights stay, and a withdrawal signs a phone out', async () => {
    await press(desk, 'Console rights');
    await press(desk, 'Miriam Castell');
    await confirm(desk, 'Take console rights away');
    await expect(shown(desk, 'Nobody else can open the console')).toBeVisible();
    await press(desk, 'Leave as it is');
    await back(desk);
    await desk.getByRole('searchbox').fill('pryce');
    await press(desk, 'Owen Pryce');
    await confirm(desk, 'Withdraw this registration');
    await expect(phone.getByRole('button', { name: 'Send code' })).toBeVisible();
  });
});
