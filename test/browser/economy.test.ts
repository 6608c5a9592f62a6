import { toIso } from '@brassard/domain/time/clock';
import { MINUTE } from '@brassard/domain/time/durations';
import { createClient } from '../../dev/sample/client';
import { button, starOf } from '../support/agendaPage';
import { expect, test } from '../support/browserTest';
import { BOOKMARKS, bytesOnOpening, mostRowsMounted, refreshed, STARS } from '../support/economy';

const many = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** Tomorrow's talks overlap in pairs: 0 with 1, 2 with 3, and so on. */
const makeTalks = ({ make, at }) =>
  many(120, (index) => {
    const start = at('08:00', 1) + (10 * Math.floor(index / 2) + (index % 2)) * MINUTE;
    return make.session({ title: `Talk ${index}`, start, end: start + 5 * MINUTE });
  });
const makeFirms = ({ make }) => many(400, (index) => make.exhibitor({ name: `Firm ${index}` }));
const openTomorrow = (page) => page.getByRole('main').getByRole('tab').nth(2).click();

/** React keeps an element's props on its node, and replaces them whenever its component renders. */
const propsOfRows = (page) =>
  page.evaluateHandle(
    (stars) =>
      [...document.querySelectorAll(stars)].map((star) => ({
        name: star.ariaLabel,
        props: [...star.closest('.list-row').querySelectorAll('*')].map(
          (node) => Object.entries(node).find(([key]) => key.startsWith('__reactProps'))[1],
        ),
      })),
    STARS,
  );

test('a star renders its own row and the row that it clashes with, and no other', async ({
  congress,
  open,
}) => {
  await makeTalks(congress);
  const page = await open(await congress.make.delegate(), 'agenda');
  await refreshed(page);
  await page.reload();
  await openTomorrow(page);
  await expect(starOf(page, 'Talk 4')).toBeVisible();

  const before = await propsOfRows(page);
  await starOf(page, 'Talk 2').click();
  await expect(button(page, /Talk 3.*Would clash/)).toBeVisible();
  await page.waitForFunction(() => !Object.keys(localStorage).some((key) => key.startsWith('outbox/')));

  const rendered = await page.evaluate(
    ([earlier, later]) => {
      const kept = new Set(earlier.flatMap(({ name, props }) => [name, ...props]));
      return later.flatMap(({ name, props }) =>
        kept.has(name) && props.some((one) => !kept.has(one)) ? name : [],
      );
    },
    [before, await propsOfRows(page)],
  );
  expect(rendered.sort()).toEqual(['Star Talk 2', 'Star Talk 3']);
});

test('opening the app downloads only what changed, and its lists mount few rows', async ({
  congress,
  open,
}) => {
  const { make, url, at } = congress;
  const [[moved], delegate, staff] = await Promise.all([
    makeTalks(congress),
    make.delegate(),
    make.delegate({ isStaff: true }),
    makeFirms(congress),
  ]);
  await make.star(delegate, moved);
  const page = await open(delegate, 'agenda');

  await test.step('nothing has changed', async () => {
    expect(await bytesOnOpening(page)).toBeLessThanOrEqual(5000);
  });

  await test.step('one session has moved', async () => {
    const move = { start: toIso(at('07:30', 1)) };
    const bytes = await bytesOnOpening(page, () =>
      createClient(url, staff.token).patch(`/staff/sessions/${moved.id}`, move),
    );
    expect(bytes).toBeGreaterThan(0);
    expect(bytes).toBeLessThanOrEqual(5000);
    await openTomorrow(page);
    await expect(button(page, /Talk 0.*07:30/)).toBeVisible();
  });

  await test.step('the agenda and the directory are flung to their ends', async () => {
    expect(await mostRowsMounted(page, STARS)).toBeLessThanOrEqual(40);
    await expect(starOf(page, 'Talk 119')).toBeAttached();
    await page.goto(`${url}/app/exhibitors`);
    expect(await mostRowsMounted(page, BOOKMARKS)).toBeLessThanOrEqual(40);
    await expect(button(page, 'Firm 399')).toBeAttached();
  });
});
