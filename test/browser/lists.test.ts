import { MINUTE } from '@brassard/domain/time/durations';
import { befriend } from '../support/acquaintances';
import { button, toast, toggleMyAgenda } from '../support/agendaPage';
import { expect, openTab, test } from '../support/browserTest';

const many = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** Three talks an hour from 05:00, with titles of one to four lines. Every third gives CME hours until 10:00. */
const makeTalks = ({ make, at }) =>
  many(36, (index) =>
    make.session({
      title: `Talk ${100 + index} ${'on care in the field '.repeat(index % 7)}`,
      start: at('05:00') + Math.floor(index / 3) * 60 * MINUTE,
      cmeHours: index % 3 === 0 && index < 15 ? 1 : 0,
    }),
  );

/** The rows that show in the list in front, from the top, once it has stopped moving. */
const rowsInView = (page) =>
  page
    .locator('.list')
    .filter({ visible: true })
    .last()
    .evaluate(async (list) => {
      for (let before; before !== list.scrollTop + list.innerHTML;) {
        before = list.scrollTop + list.innerHTML;
        for (let frames = 0; frames < 3; frames++) await new Promise(requestAnimationFrame);
      }
      const frame = list.getBoundingClientRect();
      return [...list.querySelectorAll('.list-row')]
        .map((row) => {
          const { top, bottom } = row.getBoundingClientRect();
          return {
            text: row.innerText,
            top: top - frame.top,
            bottom: bottom - frame.top,
            room: frame.height,
          };
        })
        .filter(({ text, top, bottom, room }) => text && bottom > 0 && top < room);
    });

test('scrolling back through rows of any height moves each by just that much, under the right time', async ({
  congress,
  open,
}) => {
  await makeTalks(congress);
  const page = await open(await congress.make.delegate(), 'agenda');
  let rows = await rowsInView(page);
  expect(rows[1].text).toContain('Live');

  const list = page.locator('.list').filter({ visible: true });
  while (await list.evaluate(({ scrollTop }) => scrollTop > 200)) {
    await list.evaluate((element) => element.scrollBy(0, -200));
    const followed = rows.find(({ text }) => text.startsWith('Talk'));
    rows = await rowsInView(page);
    expect(rows.find(({ text }) => text === followed.text).top).toBe(followed.top + 200);
    expect(rows[0].top).toBe(0);
    expect(rows[1].text).toContain(`${rows[0].text}–`);
  }
  expect(rows[0].text).toBe('05:00');
});

test('a list opens at its row, or as near to it as its end allows', async ({ congress, open }) => {
  const { make } = congress;
  const [talks, delegate] = await Promise.all([makeTalks(congress), make.delegate({ country: 'NO' })]);
  await many(12, (hour) => make.star(delegate, talks[hour * 3]));
  await many(78, (index) =>
    make.exhibitor({ name: `${String.fromCharCode(65 + (index % 26))} firm ${index}` }),
  );
  const page = await open(delegate, 'agenda');

  await test.step('a filter leaves one session from now on', async () => {
    await page.getByRole('checkbox', { name: 'CME' }).click();
    const last = (await rowsInView(page)).at(-1);
    expect(last.text).toContain('Talk 112');
    expect(last.room - last.bottom).toBeLessThan(10);
  });

  await test.step('my agenda opens at what is on', async () => {
    await toggleMyAgenda(page);
    await button(page, 'Show as a list').click();
    expect((await rowsInView(page))[0]).toMatchObject({ text: expect.stringContaining('Live'), top: 0 });
  });

  await test.step('the directory jumps to a letter, and to the same one again', async () => {
    await page.goto(`${congress.url}/app/exhibitors`);
    for (const letter of ['M', 'M', 'C']) {
      await page.mouse.move(200, 500);
      await page.mouse.wheel(0, 700);
      await button(page, 'Jump to a letter').click();
      await page.getByRole('button', { name: letter, exact: true }).click();
      expect((await rowsInView(page))[0]).toMatchObject({
        text: expect.stringMatching(`^${letter}\n`),
        top: 0,
      });
    }
  });

  await test.step('a long pick list shows the choice', async () => {
    await page.goto(`${congress.url}/app/profile`);
    await button(page, /Norway/).click();
    expect((await rowsInView(page))[2].text).toContain('Norway');
  });
});

test('the keyboard reaches every session and both ends, and keeps its place', async ({ congress, open }) => {
  await makeTalks(congress);
  const page = await open(await congress.make.delegate(), 'agenda');
  const star = (number) => page.getByRole('checkbox', { name: `Star Talk ${number}` });
  await rowsInView(page);
  await page.keyboard.press('Tab');
  await button(page, 'Live').first().focus();

  await page.keyboard.press('End');
  await expect(star(135)).toBeInViewport();
  await page.keyboard.press('Home');
  await expect(star(100)).toBeInViewport();
  await expect(button(page, 'Live').first()).toBeFocused();

  await star(100).focus();
  for (let number = 101; number <= 135; number++) {
    await page.keyboard.press('Tab');
    await page.keyboard.press('Tab');
    await expect(star(number)).toBeFocused();
  }
});

test('a staff list names the venue’s time, and fetches its next pages as it is scrolled', async ({
  congress,
  open,
}) => {
  await many(250, (index) => congress.make.registrant({ name: `Zed ${100 + index}` }));
  const page = await open(await congress.make.delegate({ isStaff: true }), 'staff/registrants', {
    timezoneId: 'Asia/Kathmandu',
  });
  await expect(page.getByText(/^Venue time · your phone is/)).toBeVisible();
  await button(page, 'Zed 100').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(button(page, 'Zed 349')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test('today keeps its place over a short absence, and is back at now after a long one', async ({
  congress,
  open,
}) => {
  await makeTalks(congress);
  const page = await open(await congress.make.delegate(), 'agenda');
  await page.clock.install({ time: congress.at('09:40') });
  await page.reload();
  const timeAtTop = async () => (await rowsInView(page))[0].text;
  await expect.poll(timeAtTop).toBe('09:00');

  for (const [minutesAway, time] of [
    [25, '09:00'],
    [120, '12:00'],
  ]) {
    await openTab(page, 'More');
    await page.clock.fastForward(minutesAway * MINUTE);
    await openTab(page, 'Agenda');
    expect(await timeAtTop()).toBe(time);
  }
});

test('a chat reads in order, and follows new lines only while the reader is at its end', async ({
  congress,
  open,
}) => {
  const [ada, ben] = await Promise.all(
    ['Ada', 'Ben'].map((name) => congress.make.delegate({ name, discoverable: true })),
  );
  const { threadId, say } = await befriend(congress.db, ada, ben);
  let count = 100;
  const sayNext = () => say(ben, `Line ${++count} ${'of a long story '.repeat(count % 9)}`);
  while (count < 145) await sayNext();
  const page = await open(ada, `chats/${threadId}`);
  const list = page.locator('.list').filter({ visible: true });
  const expectNewestAtBottom = () =>
    expect(async () => {
      const { text, bottom, room } = (await rowsInView(page)).at(-1);
      expect(text).toContain(`Line ${count}`);
      expect(bottom).toBe(room);
    }).toPass({ timeout: 15_000 });

  await expectNewestAtBottom();
  await sayNext().then(sayNext);
  await expectNewestAtBottom();

  await test.step('with less room, as under a keyboard, and on turning the phone', async () => {
    for (const [width, height] of [
      [320, 500],
      [844, 390],
      [390, 844],
    ]) {
      await page.setViewportSize({ width, height });
      await expectNewestAtBottom();
    }
  });

  await test.step('after lines came while another page covered it', async () => {
    await button(page, /^Ben/).click();
    await expect(list).toBeHidden();
    await sayNext().then(sayNext).then(sayNext);
    await expect(page.getByText(`Line ${count}`).first()).toBeAttached();
    await button(page, 'Back').click();
    await expectNewestAtBottom();
  });

  await test.step('scrolling back', async () => {
    for (let steps = 0; steps < 8; steps++) {
      const [followed] = await rowsInView(page);
      await list.evaluate((element) => element.scrollBy(0, -300));
      expect((await rowsInView(page)).find(({ text }) => text === followed.text).top).toBe(
        followed.top + 300,
      );
      const numbers = (await list.innerText()).match(/Line \d+/g);
      expect(numbers).toEqual(numbers.toSorted());
    }
    const [before, height] = [
      await rowsInView(page),
      await list.evaluate(({ scrollHeight }) => scrollHeight),
    ];
    await sayNext();
    await expect(list).not.toHaveJSProperty('scrollHeight', height);
    expect(await rowsInView(page)).toEqual(before);
    await button(toast(page), 'View').click();
    await expectNewestAtBottom();
  });

  await test.step('the keyboard reaches both ends', async () => {
    await button(page, 'More options').focus();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Home');
    await expect(button(page, /^Line 101/)).toBeInViewport();
    await page.keyboard.press('End');
    await expectNewestAtBottom();
  });

  await test.step('lines that arrive above an unsent one are followed too', async () => {
    await page.routeWebSocket('**/chat', (socket) => {
      const server = socket.connectToServer();
      socket.onMessage((frame) => frame.includes('message.send') || server.send(frame));
    });
    await page.reload();
    await page.getByRole('textbox', { name: 'Message' }).fill('Held up');
    await button(page, 'Send').click();
    await expect(button(page, 'You: Held up')).toBeInViewport();
    for (let replies = 0; replies < 4; replies++) {
      await sayNext();
      await expect(button(page, `Line ${count}`)).toBeInViewport({ ratio: 1 });
      await expect(button(page, 'You: Held up')).toBeInViewport({ ratio: 1 });
    }
  });
});
