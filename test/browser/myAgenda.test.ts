import { text } from 'node:stream/consumers';
import ICAL from 'ical.js';
import { befriend, bookMeeting } from '../support/acquaintances';
import { button, staffDesk, starOf, toast } from '../support/agendaPage';
import { expect, openTab, shown, test } from '../support/browserTest';
import { downloadedText } from '../support/downloads';

test('a crowded day is laid out, resolved, filled and taken along', async ({ congress, open }) => {
  const { make, db } = congress;
  const at = (clock) => congress.at(clock, 1);
  const [burns, auditorium, boardroom] = await Promise.all([
    make.track('Burns'),
    make.stage('Auditorium'),
    make.stage('Boardroom'),
  ]);
  await (
    await staffDesk(congress)
  )('venue/confirm');
  const [amara, ingrid] = [
    await make.delegate({ interests: [burns.id] }),
    await make.delegate({ name: 'Ingrid Solheim', discoverable: true }),
  ];
  await befriend(db, amara, ingrid);
  await bookMeeting(db, ingrid, amara, at('15:00'));
  for (const [title, clock, stage] of [
    ['Whole blood', '10:00', auditorium],
    ['Tourniquet lab', '10:30', auditorium],
    ['Ethics', '11:30', boardroom],
    ['Drones', '14:15'],
    ['Posters', '16:00'],
    ['Debate', '16:00'],
    ['Dinner', '16:50'],
  ]) {
    await make.star(amara, await make.session({ title, start: at(clock), stageId: stage?.id }));
  }
  await make.session({ title: 'Tourniquet lab', start: at('18:00') });
  await make.session({ title: 'Skin grafts', start: at('13:00'), trackId: burns.id });
  await make.session({ title: 'Procurement', start: at('13:00') });
  const page = await open(amara, `agenda?show=mine&day=${congress.time.calendarDay(at('12:00'))}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  await test.step('the timeline shows overlaps side by side, meetings and a tight walk', async () => {
    await expect(button(page, 'Ethics')).toContainText(/\d+ min walk, no gap/);
    const [left, right] = await Promise.all(
      ['Whole blood', 'Tourniquet lab'].map((title) => button(page, title).boundingBox()),
    );
    expect(left.x + left.width).toBeLessThan(right.x);
    expect(right.y).toBeLessThan(left.y + left.height);
    await expect(button(page, 'Meeting: Ingrid Solheim')).toContainText('Clash');
  });

  await test.step('each way out of a clash works', async () => {
    await button(page, /5 clashes\s*Resolve/).click();
    await expect(shown(page, '30 min overlap')).toBeVisible();
    await button(page, /Switch to \w+ 18:00/).click();
    await expect(shown(page, '30 min overlap')).toBeHidden();
    await button(page, 'Keep only this: Drones').click();
    await button(page, 'Cancel meeting').click();
    await expect(shown(page, '15 min overlap')).toBeHidden();
    await shown(page, '1 hour overlap')
      .locator('../../..')
      .getByRole('button', { name: 'Keep only this: Debate' })
      .click();
    await expect(button(page, 'Keep both')).toHaveCount(1);
    await button(page, 'Keep both').click();
    await button(page, 'Done').click();

    await expect(button(page, 'Tourniquet lab')).toContainText('18:00–19:00');
    await expect(button(page, 'Debate')).toContainText('Clash, both kept');
    await expect(button(page, /Posters|Ingrid|Resolve/)).toHaveCount(0);
  });

  await test.step('a free gap suggests a session in the delegate’s tracks', async () => {
    await button(page, 'Show as a list').click();
    await button(page, /Free for 1 h 45 min.*1 session in your tracks fits/).click();
    await starOf(page, 'Skin grafts').click();
    await expect(button(page, 'Procurement')).toHaveCount(0);
    await button(page, 'Back').click();
  });

  await test.step('the calendar file has the same UIDs each time', async () => {
    async function exported() {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        button(page, 'Export to your calendar').click(),
      ]);
      const calendar = new ICAL.Component(ICAL.parse(await text(await download.createReadStream())));
      return calendar.getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));
    }
    const [first, second] = [await exported(), await exported()];
    expect(first).toHaveLength(7);
    expect([first[0].summary, first[0].location, first[0].startDate.toJSDate()]).toEqual([
      'Whole blood',
      'Auditorium',
      new Date(at('10:00')),
    ]);
    expect(second.map(({ uid }) => uid)).toEqual(first.map(({ uid }) => uid));
  });

  await test.step('a note is listed under More, and a shared link opens its session', async () => {
    await button(page, 'Whole blood').click();
    await page.getByRole('textbox', { name: 'Private note' }).pressSequentially('Donor panels');
    await button(page, 'Share').click();
    await expect(toast(page)).toContainText('Link copied');
    await openTab(page, 'More');
    await button(page, 'My notes').click();
    await expect(button(page, 'Whole blood')).toContainText('Donor panels');
    await expect(page).toHaveTitle('My notes · Brassard');
    expect(await downloadedText(page, 'Export your notes')).toMatch(
      /^Whole blood\n.*10:00–.*\n\nDonor panels\n$/,
    );

    await page.goto(await page.evaluate(() => navigator.clipboard.readText()));
    await expect(page.getByRole('textbox', { name: 'Private note' })).toHaveValue('Donor panels');
  });
});
