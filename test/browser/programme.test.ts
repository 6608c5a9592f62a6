import { toIso } from '@brassard/domain/time/clock';
import { MINUTE } from '@brassard/domain/time/durations';
import { button, chooseFilter, staffDesk, starOf, toast, toggleMyAgenda } from '../support/agendaPage';
import { expect, openTab, shown, test } from '../support/browserTest';
import { setPageClock } from '../support/pageClock';

test('Acceptance 3: Filter and star', async ({ congress, open }) => {
  const page = await open(await congress.make.delegate(), 'agenda');
  await expect(shown(page, 'Programme not yet published')).toBeVisible();
  const post = await staffDesk(congress);
  await post('import/sessions', [
    'title,start,end,track',
    `Burn care,${congress.today} 11:00,${congress.today} 12:00,Burns`,
    `Night flights,${congress.today} 11:00,${congress.today} 12:00,Evacuation`,
  ]);
  await expect(button(page, 'Night flights')).toBeVisible();

  await chooseFilter(page, 'Track', 'Burns');
  await expect(button(page, 'Night flights')).toBeHidden();
  await starOf(page, 'Burn care').click();
  await expect(starOf(page, 'Burn care')).toBeChecked();

  await toggleMyAgenda(page);
  await expect(button(page, 'Burn care')).toBeVisible();
  await openTab(page, 'Home');
  await expect(button(page, /Up next.*Burn care/i)).toBeVisible();
});

test('Acceptance 4: Clash warning', async ({ congress: { make, at }, open }) => {
  const amara = await make.delegate();
  await make.star(amara, await make.session({ title: 'Whole blood', start: at('10:00') }));
  await make.session({ title: 'Tourniquet lab', start: at('10:30') });
  await make.session({ title: 'Back to back', start: at('11:00') });
  const page = await open(amara, 'agenda');
  await expect(button(page, 'Tourniquet lab')).toContainText('Would clash');
  await expect(button(page, 'Back to back')).not.toContainText(/clash/i);

  await starOf(page, 'Tourniquet lab').click();
  await expect(toast(page)).toContainText(/clashes with\s*Whole blood, 10:00/);
  for (const title of ['Whole blood', 'Tourniquet lab']) {
    await expect(starOf(page, title)).toBeChecked();
    await expect(button(page, title)).toContainText('Clash');
  }

  await button(page, 'Undo').click();
  await expect(starOf(page, 'Tourniquet lab')).not.toBeChecked();
  await expect(button(page, 'Whole blood')).not.toContainText('Clash');
});

test('a large programme is browsed, filtered and searched without losing one’s place', async ({
  congress,
  open,
}) => {
  const { at, db, make } = congress;
  const crowd = Array.from({ length: 568 }, (_, index) => {
    const start = at('06:00') + Math.floor(index / 20) * 30 * MINUTE;
    const fields = [
      toIso(start),
      toIso(start + 30 * MINUTE),
      `Topic ${100 + (index % 71)}`,
      `Room ${10 + (index % 20)}`,
    ];
    return [`Talk ${1000 + index}`, ...fields, index % 2].join();
  });
  await (
    await staffDesk(congress)
  )('import/sessions', ['title,start,end,track,stage,cme_hours', ...crowd]);
  await make.session({ title: 'Cold platelets', speakerNames: ['Łukasz Wójcik'], start: at('10:00', 1) });
  await make.session({
    title: '戰地輸血',
    speakerNames: ['Łukasz Wójcik', 'Marta Díaz'],
    description: 'After the tourniquet.',
    start: at('10:00', 2),
  });
  const page = await open(await make.delegate(), 'agenda');
  await setPageClock(page, at('09:10'));
  await page.reload();
  const talks = button(page, /Talk \d/);

  await test.step('it opens at now, with few rows mounted', async () => {
    await expect(talks.filter({ hasText: 'Live' }).filter({ hasText: 'Talk 1120' })).toBeInViewport();
    expect(await talks.count()).toBeLessThanOrEqual(40);
  });

  await test.step('it is still at now after a filter, and after a far day', async () => {
    const cme = page.getByRole('checkbox', { name: 'CME' });
    const days = page.getByRole('main').getByRole('tab');
    const firstLive = (title) => talks.filter({ hasText: 'Live' }).filter({ hasText: title });
    // Unlike a finger, a locator's click would first scroll the chip into view.
    const { x, y } = await cme.boundingBox();
    await page.mouse.click(x + 10, y + 20);
    await expect(firstLive('Talk 1121')).toBeInViewport({ ratio: 1 });
    await expect(cme).toBeInViewport({ ratio: 1 });
    await cme.click();
    await expect(firstLive('Talk 1120')).toBeInViewport({ ratio: 1 });
    await days.nth(3).click();
    await expect(button(page, '戰地輸血')).toBeVisible();
    await days.nth(0).click();
    await expect(button(page, /戰地輸血|Talk \d/)).toHaveCount(0);
    await days.nth(1).click();
    await expect(firstLive('Talk 1120')).toBeInViewport({ ratio: 1 });
  });

  await test.step('the place survives a star, a refresh, a detail screen and a search', async () => {
    await page.mouse.move(200, 500);
    await expect(async () => {
      await page.mouse.wheel(0, -100_000);
      await expect(button(page, 'Talk 1000')).toBeInViewport({ ratio: 1, timeout: 500 });
    }).toPass();
    await page.mouse.wheel(0, 1000);
    const card = button(page, 'Talk 1009');
    await expect(card).toBeInViewport({ ratio: 1 });
    await expect(card).toContainText('Finished');
    await expect(shown(page, /^06:00$/).last()).toBeInViewport();
    await card.click({ trial: true });
    const place = await card.boundingBox();

    await starOf(page, 'Talk 1009').click();
    await db('sessions').where({ title: 'Talk 1010' }).update({ title: 'Talk 1010b' });
    await make.session({ title: 'Dawn run', start: at('05:30') });
    await expect(button(page, 'Talk 1010b')).toBeVisible();
    await card.click();
    await button(page, 'Back').click();
    await button(page, 'Search sessions').click();
    await button(page, 'Close search').click();
    await expect.poll(() => card.boundingBox()).toEqual(place);
  });

  await test.step('search covers every day and forgives spelling', async () => {
    await button(page, 'Search sessions').click();
    for (const query of ['diaz', '輸血', 'turniquet']) {
      await page.getByRole('searchbox').fill(query);
      await expect(shown(page, '1 session, all days')).toBeVisible();
      await expect(button(page, '戰地輸血')).toContainText(/\w{3} \d+ \w{3}, 10:00–11:00/);
    }
    await button(page, '戰地輸血').click();
    await button(page, /Łukasz Wójcik.*1 more session/).click();
    await expect(button(page, 'Cold platelets')).toBeVisible();
    await button(page, 'Back').click();
    await button(page, 'Back').click();
    await expect(page.getByRole('searchbox')).toHaveValue('turniquet');
    await button(page, 'Close search').click();
  });

  await test.step('the timetable sets stages side by side, and draws those scrolled to', async () => {
    await button(page, 'Show as a timetable').click();
    const live = (room) => button(page, `${room} · Live`);
    await expect(live('Room 11')).toBeInViewport();
    expect((await live('Room 10').boundingBox()).y).toBe((await live('Room 11').boundingBox()).y);
    await expect(live('Room 29')).toHaveCount(0);
    await live('Room 10').hover();
    await page.mouse.wheel(5000, 0);
    await expect(live('Room 29')).toBeInViewport();
    await button(page, 'Show as a list').click();
  });

  await test.step('several of 71 tracks, stages and CME combine', async () => {
    await chooseFilter(page, 'Track', 'Topic 170', 'Topic 101');
    await chooseFilter(page, 'Stage', 'Room 11', 'Room 20');
    await expect(talks).toHaveCount(3);
    await page.getByRole('checkbox', { name: 'CME' }).click();
    await expect(talks).toHaveCount(2);
    await page.getByRole('main').getByRole('tab').nth(2).click();
    await button(page, 'Clear filters').click();
    await expect(button(page, 'Cold platelets')).toBeVisible();
  });
});

test('a phone in Auckland keeps venue time, and its stars and notes outlast a restart offline', async ({
  congress: { make, at, db },
  open,
}) => {
  await make.session({ title: 'Burn care', start: at('11:00') });
  const kept = await make.session({ title: 'Night flights', start: at('23:30') });
  const page = await open(await make.delegate(), 'agenda', {
    timezoneId: 'Pacific/Auckland',
    serviceWorkers: 'allow',
  });
  await expect(button(page, 'Night flights')).toContainText('23:30–00:30');
  await expect(page.getByRole('main').getByRole('tab')).toHaveCount(4);
  await expect(shown(page, /Venue time · your phone is \d+ hours? ahead/)).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await page.context().setOffline(true);
  for (const [title, checked] of [
    ['Burn care', true],
    ['Night flights', true],
    ['Burn care', false],
  ]) {
    await starOf(page, title).click();
    await expect(starOf(page, title)).toBeChecked({ checked });
  }
  await button(page, 'Night flights').click();
  await page.getByRole('textbox', { name: 'Private note' }).fill('Ask about oxygen');
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/agenda$/);
  await page.reload();
  await expect(starOf(page, 'Burn care')).not.toBeChecked();

  await toggleMyAgenda(page);
  await expect(page.getByRole('timer')).toHaveText(/09:\d\d|10:0\d/);
  await page.context().setOffline(false);
  await expect.poll(() => db('sessionNotes').pluck('text')).toEqual(['Ask about oxygen']);
  await expect.poll(() => db('agendaItems').pluck('sessionId')).toEqual([kept.id]);
});
