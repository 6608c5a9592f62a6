import { expect, openTab, shown, test } from '../support/browserTest';
import { mapOn, middleOf, reloadWithoutWebGl } from '../support/map';
import { signInByMail } from '../support/signIn';

const PLUM = [0x86, 0x30, 0x5f];
const MARKUP = '<img src=x onerror=alert(1)></script>';
const STILL = { reducedMotion: 'reduce' };

async function exhibition({ make, url, at }, { confirmed = true } = {}) {
  const [delegate, hall, lab] = await Promise.all([
    make.delegate({ isStaff: true }),
    make.hall('Hall 2'),
    make.stage('Sim Lab'),
  ]);
  const onBooth = (name, code) => make.exhibitor({ name, booths: [{ code, hallId: hall.id }] });
  const headers = { authorization: `Bearer ${delegate.token}` };
  if (confirmed) await fetch(`${url}/staff/venue/confirm`, { method: 'POST', headers });
  const inLab = (title, clock) =>
    make.session({ title, start: at(clock), end: at(clock) + 90 * 60_000, stageId: lab.id });
  return { delegate, hall, onBooth, inLab, firm: await onBooth('Halden Haemostatics', 'c-12') };
}

const button = (page, name) => page.getByRole('button', { name });
const heading = (page, name) => page.getByRole('heading', { name, level: 2 });
const isPlum = (colour) => colour.every((channel, index) => Math.abs(channel - PLUM[index]) < 12);
const at = (x, y) => ({ x, y });

/** A pixel of a booth's roof, just below its code. */
async function roofOf(map, code) {
  await map.atRest();
  const { x, y } = await middleOf(map.label(code));
  return at(x, y + 11);
}

test('Acceptance 12: Map deep link', async ({ congress, open }) => {
  const { delegate, firm, onBooth } = await exhibition(congress);
  await Promise.all([onBooth('Norrby Dressings', 'C12'), onBooth(MARKUP, 'C13')]);
  const page = await open(delegate, `exhibitors/${firm.id}`);
  const map = mapOn(page);

  async function showBooth() {
    await button(page, 'Show booth').click();
    await expect(page.getByRole('heading', { name: 'Hall 2 · Booth c-12' })).toBeVisible();
    await expect(page.getByRole('radio', { name: 'Ground floor' })).toBeChecked();
    await expect(map.pin).toHaveText('Halden Haemostatics');
    const roof = await roofOf(map, 'C12');
    expect(isPlum(await map.colourAt(roof))).toBe(true);
    expect(roof.y).toBeLessThan((await middleOf(heading(page, 'Halden Haemostatics'))).y - 100);
    return roof;
  }

  await test.step("the map starts behind the firm's page, and draws nothing until the tap", async () => {
    await expect(map.canvas).toBeAttached();
    await expect(map.canvas).not.toHaveAttribute('aria-busy');
    await showBooth();
  });

  const roof =
    await test.step('Back returns to the firm, and the link works again from another level', async () => {
      await page.getByRole('radio', { name: 'Level 2' }).click();
      await button(page, 'Back').click();
      return showBooth();
    });

  await test.step('closing takes the highlight away, and a tap on the booth shows every firm on it', async () => {
    await button(page, 'Close').click();
    await expect.poll(async () => isPlum(await map.colourAt(roof))).toBe(false);
    const { x, y } = await middleOf(map.label('C12'));
    await page.touchscreen.tap(x, y);
    await expect(heading(page, 'Booth C12')).toBeVisible();
    await expect(button(page, /Halden|Norrby/)).toHaveCount(2);
  });

  await test.step('Enter on the picture chooses what is in its middle', async () => {
    for (const key of ['ArrowDown', 'ArrowDown', 'ArrowLeft', 'Enter'])
      await map.atRest().then(() => map.canvas.press(key));
    await expect(heading(page, 'Booth C15')).toBeVisible();
  });

  await test.step("a firm's name stays text", async () => {
    const { x, y } = await roofOf(map, 'C13');
    await page.mouse.click(x, y);
    await expect(map.pin).toHaveText(MARKUP);
  });
});

test('the map answers fingers, mouse and keys, and draws only while it moves', async ({ congress, open }) => {
  const page = await open((await exhibition(congress)).delegate, 'map', STILL);
  const map = mapOn(page);
  await map.atRest();
  const drawCalls = await map.watchDrawCalls();

  async function view() {
    await map.atRest();
    const [one, two] = await Promise.all(['Hall 2', 'Foyer'].map((name) => middleOf(map.label(name))));
    const [across, down] = [two.x - one.x, two.y - one.y];
    return { ...two, down, span: Math.hypot(across, down), angle: Math.atan2(down, across) };
  }
  const home = await view();
  async function after(gesture) {
    await button(page, 'Reset the view').click();
    await expect.poll(view).toEqual(home);
    await gesture();
    return view();
  }

  await test.step('two fingers pinch, turn and tilt, and one pans', async () => {
    const pinched = await after(() => map.touch([at(170, 380), at(146, 380)], [at(290, 380), at(314, 380)]));
    expect(pinched.span / home.span).toBeGreaterThan(1.25);
    const turned = await after(() => map.touch([at(130, 380), at(140, 340)], [at(260, 380), at(250, 420)]));
    expect(turned.angle - home.angle).toBeGreaterThan(0.4);
    const tilted = await after(() => map.touch([at(130, 420), at(130, 330)], [at(260, 420), at(260, 330)]));
    expect(tilted.down / home.down).toBeLessThan(0.8);
    const panned = await after(() => map.touch([home, at(home.x - 60, home.y)]));
    expect(panned.x).toBeCloseTo(home.x - 60, -1);
  });

  await test.step('the wheel zooms and the arrow keys pan', async () => {
    const wheeled = await after(() => page.mouse.move(230, 380).then(() => page.mouse.wheel(0, -200)));
    expect(wheeled.span / home.span).toBeGreaterThan(1.25);
    expect((await after(() => map.canvas.press('ArrowRight'))).x).toBeLessThan(home.x - 25);
  });

  await test.step('stacked, no label overlaps another, and a tap on a level opens it', async () => {
    await page.getByRole('radio', { name: 'All levels' }).click();
    const { x, y } = await middleOf(map.label('Level 1'));
    const boxes = await map.labels.evaluateAll((all) =>
      all.map((label) => label.getBoundingClientRect().toJSON()),
    );
    const overlap = (a, b) =>
      a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
    expect(boxes.length).toBeGreaterThan(8);
    expect(boxes.filter((box) => boxes.some((other) => overlap(box, other)))).toEqual([]);
    await page.touchscreen.tap(x, y);
    await expect(page.getByRole('radio', { name: 'Level 1' })).toBeChecked();
  });

  await test.step('no frame took more than 30 draw calls, and none is drawn at rest', async () => {
    await expect(map.label('Foyer')).toBeHidden();
    await map.atRest();
    const frames = await drawCalls();
    expect(frames.filter((calls) => calls > 0).length).toBeGreaterThan(10);
    expect(Math.max(...frames)).toBeLessThanOrEqual(30);
    await map.frames(30);
    expect(await drawCalls()).toEqual(frames);
  });

  await test.step('under another tab it draws nothing, whatever its size, until it shows again', async () => {
    const { width, height } = page.viewportSize();
    // A hidden frame may get no animation frames of its own.
    const settle = () => page.screenshot({ clip: { x: 0, y: 0, width: 1, height: 1 } });
    await openTab(page, 'More');
    await settle();
    const frames = await drawCalls();
    await page.setViewportSize({ width, height: height - 60 });
    await settle();
    expect(await drawCalls()).toEqual(frames);
    await openTab(page, 'Map');
    await expect.poll(drawCalls).not.toEqual(frames);
    expect(await map.canvas.evaluate((canvas) => canvas.height - canvas.clientHeight)).toBe(0);
  });

  await test.step('after a lost context the same place is drawn again', async () => {
    await button(page, 'Sim Lab').click();
    await expect(map.pin).toHaveText('Sim Lab');
    await map.atRest();
    const floor = at(195, (await middleOf(map.pin)).y + 60);
    const colour = await map.colourAt(floor);
    const restarted = page.waitForEvent('frameattached');
    await map.canvas.evaluate((canvas) =>
      canvas.getContext('webgl2').getExtension('WEBGL_lose_context').loseContext(),
    );
    await restarted;
    await expect(map.pin).toHaveText('Sim Lab');
    await expect.poll(() => map.colourAt(floor)).toEqual(colour);
  });
});

test('the first ever opening works offline, with search, sessions and a step-free route', async ({
  congress,
  open,
}) => {
  const { delegate, inLab } = await exhibition(congress);
  await Promise.all([
    inLab('Dawn drill', '06:00'),
    inLab('Surgical airway', '14:00'),
    inLab('Field ultrasound', '09:00'),
  ]);
  const page = await open(delegate, 'more', { ...STILL, serviceWorkers: 'allow' });
  await page.waitForFunction(
    () =>
      navigator.serviceWorker.controller &&
      performance.getEntriesByType('resource').some(({ name }) => name.endsWith('/venue')),
  );
  await page.context().setOffline(true);
  const map = mapOn(page);

  await test.step('a page that starts with no size draws once it has one', async () => {
    const noSize = await page.addStyleTag({ content: 'iframe { max-height: 0 }' });
    await openTab(page, 'Map');
    await map.canvas.waitFor({ state: 'attached' });
    await noSize.evaluate((style) => style.remove());
    await expect(map.label('Hall 2')).toBeVisible();
  });

  await page.getByRole('searchbox').fill('sim lab');
  await button(page, 'Sim Lab').click();
  await expect(map.pin).toHaveText('Sim Lab');
  await expect(button(page, /drill|airway|ultrasound/)).toHaveText([
    /^NowField ultrasound/,
    /^14:00Surgical airway/,
  ]);

  await button(page, 'Directions').click();
  await button(page, 'Show all').click();
  await expect(button(page, /From\s*Main entrance/)).toBeVisible();
  await expect(shown(page, 'Take the stairs up to Level 1')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Step-free' }).click();
  await expect(shown(page, 'Take the lift and leave at Level 1')).toBeVisible();

  await page.reload();
  await button(page, 'Toilets').click();
  await expect(page.getByRole('checkbox', { name: 'Step-free' })).toBeChecked();
  await expect(map.pin).toHaveText(/Toilets/);
});

test('links from outside to a hall and to a session pick their levels', async ({ congress, open }) => {
  const { delegate, hall, inLab } = await exhibition(congress);
  const session = await inLab('Surgical airway', '14:00');
  const page = await open(delegate, `map?hall=${hall.id}`, STILL);

  async function expectLanding(pin, level, row) {
    await expect(mapOn(page).pin).toHaveText(pin);
    await expect(page.getByRole('radio', { name: level })).toBeChecked();
    await expect(button(page, row)).toBeVisible();
  }
  await expectLanding('Hall 2', 'Ground floor', 'Halden Haemostatics');

  await page.goto(`${congress.url}/app/map?session=${session.id}`);
  await expectLanding('Sim Lab', 'Level 1', 'Surgical airway');
});

test('a link waits for sign-in, and the map invents nothing', async ({ congress, open }) => {
  const { delegate, onBooth } = await exhibition(congress, { confirmed: false });
  const page = await open({}, `map?exhibitor=${(await onBooth('Late Entry', 'Z99')).id}`, STILL);
  await signInByMail(page, congress, delegate.email);

  await expect(shown(page, 'Booth Z99 is not on the floor plan. It is in Hall 2.')).toBeVisible();
  await expect(mapOn(page).pin).toHaveText('Hall 2');
  await expect(shown(page, 'Provisional floor plan')).toBeVisible();
  await expect(button(page, /Directions|min ·/)).toHaveCount(0);

  await page.goto(`${congress.url}/app/map?session=gone`);
  await expect(heading(page, 'Session not found')).toBeVisible();
});

test('without WebGL, a list leads to written steps from the last agenda item', async ({ congress, open }) => {
  const { delegate, inLab } = await exhibition(congress);
  await congress.make.star(delegate, await inLab('Dawn drill', '07:00'));
  const page = await open(delegate, 'more', STILL);
  await reloadWithoutWebGl(page);
  await openTab(page, 'Map');

  await expect(shown(page, 'The 3D map cannot be shown on this device')).toBeVisible();
  await page.getByRole('searchbox').fill('halden');
  await button(page, 'Halden Haemostatics').click();
  await page.getByRole('checkbox', { name: 'Halden Haemostatics' }).click();
  await button(page, /\d+ min · \d+ m from Sim Lab/).click();
  await expect(shown(page, /Take the stairs down to the ground floor/)).toBeVisible();

  await test.step('the way to that item itself starts from the place before, and can be reversed', async () => {
    await button(page, /^To/).click();
    await page.getByRole('searchbox').fill('sim lab');
    await page.getByRole('dialog').getByRole('button', { name: 'Sim Lab' }).click();
    await expect(button(page, /^From/)).toContainText('Main entrance');
    await button(page, 'Swap start and destination').click();
    await expect(button(page, /^(From|To)/)).toContainText(['Sim Lab', 'Main entrance']);
  });

  await test.step('a booth that is ticked off stays on the tour', async () => {
    await button(page, 'Close').click();
    await button(page, 'Saved').click();
    await button(page, 'Plan my walk').click();
    const visited = page.getByRole('checkbox', { name: /visited/i });
    await visited.click();
    await expect(visited).toBeChecked();
    await expect(shown(page, 'Stop 1')).toBeVisible();
  });
});
