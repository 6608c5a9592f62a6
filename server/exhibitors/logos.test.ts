import { randomUUID } from 'node:crypto';
import { MAX_LOGO_BYTES } from '@brassard/domain/exhibitors/logos';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../test/support/testServer';
import { LOGO_SIDE } from './logoImage';

const { as, make, db, stop } = await startTestServer();
afterAll(stop);
const firm = await make.exhibitor({ name: 'Halden' });
const rep = as(await make.delegate({ exhibitorId: firm.id }));
const staff = as(await make.delegate({ isStaff: true }));
const visitor = as(await make.delegate());

const picture = (width, height, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });
const drawing = (side, shapes) =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}">${shapes}</svg>`);

const upload = (bytes, { by = rep, to = `/exhibitors/${firm.id}/logo`, type = 'image/png' } = {}) =>
  by.put(to, bytes, { 'content-type': type });
const logoPathOf = async ({ id }) =>
  (await visitor.get('/exhibitors')).json().find((exhibitor) => exhibitor.id === id).logoPath;
const servedLogo = async () => sharp((await visitor.get(await logoPathOf(firm))).rawPayload);

/** The size of what is drawn on the tile, to the nearest ten pixels. */
async function drawnSize() {
  const { info } = await (
    await servedLogo()
  )
    .trim({ background: 'white', threshold: 100 })
    .toBuffer({ resolveWithObject: true });
  return [info.width, info.height].map((side) => Math.round(side / 10) * 10);
}

test('a photo is turned upright, made small and stripped of what the camera wrote in it', async () => {
  await upload(await picture(2300, 1000).withMetadata({ orientation: 6 }).jpeg().toBuffer());
  const { format, width, height, exif } = await (await servedLogo()).metadata();
  expect({ format, width, height, exif }).toEqual({ format: 'webp', width: LOGO_SIDE, height: LOGO_SIDE });
  expect(await drawnSize()).toEqual([100, 230]);
});

test.each([
  ['a coloured square fills the tile', '<rect width="288" height="288"/>', 290],
  ['a mark cropped to its edges gets a margin', '<circle cx="144" cy="144" r="144"/>', 230],
  ['a mark with a margin keeps its size', '<circle cx="144" cy="144" r="100"/>', 200],
])('%s', async (_name, shape, side) => {
  await upload(drawing(288, shape));
  expect(await drawnSize()).toEqual([side, side]);
});

test.each([
  ['navy', 255],
  ['white', 33],
])('a %s mark on nothing gets a ground that shows it', async (fill, cornerRed) => {
  await upload(drawing(20, `<circle cx="10" cy="10" r="5" fill="${fill}"/>`), { type: 'image/svg+xml' });
  const [red] = await (await servedLogo()).raw().toBuffer();
  expect(red).toBeCloseTo(cornerRed, -1);
});

test.each([
  ['text', () => Buffer.from('name,booth'), 415, 'not_an_image'],
  ['nothing', () => Buffer.alloc(0), 415, 'not_an_image'],
  [
    'half a PNG',
    async () => (await picture(900, 900).png().toBuffer()).subarray(0, 400),
    415,
    'not_an_image',
  ],
  ['too many bytes', () => Buffer.alloc(MAX_LOGO_BYTES + 1), 413, 'too_large'],
  ['too many pixels', () => drawing(20_000, ''), 413, 'too_many_pixels'],
])('a file that holds %s is refused, and the old logo stays', async (_name, bytes, status, code) => {
  const { logoPath } = (await upload(await picture(64, 64).png().toBuffer())).json();
  const reply = await upload(await bytes());
  expect([reply.statusCode, reply.json().code]).toEqual([status, code]);
  expect(await logoPathOf(firm)).toBe(logoPath);
  expect((await visitor.get(logoPath)).headers['content-type']).toBe('image/webp');
});

test.each([
  ['blank', (image) => image.linear(0, 255).png()],
  ['one pixel', (image) => image.resize(1, 1).png()],
  ['a hairline', (image) => image.resize(3000, 1).png()],
  ['grey', (image) => image.toColourspace('b-w').jpeg()],
  ['made for print', (image) => image.toColourspace('cmyk').jpeg()],
  ['16-bit', (image) => image.ensureAlpha().toColourspace('rgb16').png()],
])('an image that is %s is taken', async (_name, convert) => {
  const bytes = await convert(picture(80, 40)).toBuffer();
  expect((await upload(bytes, { by: staff, to: `/staff/exhibitors/${firm.id}/logo` })).statusCode).toBe(200);
});

test('only its own reps and staff change a logo, and staff are logged', async () => {
  const other = await make.exhibitor({ name: 'Corvane' });
  const bytes = await picture(64, 64).png().toBuffer();
  const to = `/exhibitors/${other.id}/logo`;

  expect((await upload(bytes, { to })).statusCode).toBe(403);
  expect((await upload(bytes, { to: `/staff${to}` })).statusCode).toBe(403);
  expect(await logoPathOf(other)).toBeNull();

  const { logoPath } = (await upload(bytes, { by: staff, to: `/staff${to}` })).json();
  expect((await rep.delete(to)).statusCode).toBe(403);
  expect(await logoPathOf(other)).toBe(logoPath);
  expect(await db('staffLog').where({ subject: 'Corvane' })).toMatchObject([{ action: 'logoUploaded' }]);
  expect((await upload(bytes, { by: staff, to: `/staff/exhibitors/${randomUUID()}/logo` })).statusCode).toBe(
    404,
  );
});

test('phones fetch logos in batches, which leave out one that has been replaced or removed', async () => {
  const uploadIn = async (colour) =>
    (await upload(await picture(64, 64, colour).png().toBuffer())).json().logoPath;
  const paths = [await uploadIn('orange'), await uploadIn('purple')];
  const batch = async () => (await visitor.get(`/logos?paths=${paths}`)).json();

  const bytes = (await visitor.get(paths[1])).rawPayload;
  expect(await batch()).toEqual([{ path: paths[1], base64: bytes.toString('base64') }]);
  expect((await as().get(paths[1])).statusCode).toBe(401);

  await rep.delete(`/exhibitors/${firm.id}/logo`);
  expect(await logoPathOf(firm)).toBeNull();
  expect(await batch()).toEqual([]);
});
