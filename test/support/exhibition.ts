import sharp from 'sharp';
import type { ChosenFile } from './chooseFile';
import type { ReleaseServer } from './releaseServer';

export async function logoFile(name: string, colour: string): Promise<ChosenFile> {
  const ring = `<svg width="600" height="600"><circle cx="300" cy="300" r="170" fill="none" stroke="${colour}" stroke-width="90"/></svg>`;
  return { name, mimeType: 'image/png', buffer: await sharp(Buffer.from(ring)).png().toBuffer() };
}

const EXHIBITORS = [
  'name,booth,hall,categories,country,website,description',
  'Halden Haemostatics,C12,Hall 2,Bleeding control,Norway,halden.example.org,Dressings and tourniquets.',
  'Éclisse Diagnostics,D11,Hall 2,Testing,France,,Blood tests.',
  'Corvane Medical,C07,Hall 2,Transport ventilators,France,,Ten hours on one battery.',
  'Corvane Medical,A02,Hall 1,Transport ventilators,France,,Ten hours on one battery.',
  'Aldermoor Field Systems,C12,Hall 2,Shelters,United Kingdom,,Tents with room for two ventilators.',
  ...Array.from({ length: 200 }, (_, index) => `Supplier ${index + 1},B01,Hall 1,Logistics,Spain,,`),
  'Wexcombe Optics,A01,Hall 1,Testing,France,,',
].join('\n');
const SPONSORS = 'name,sponsor_tier\nFjordvik Institute,silver\nHalden Haemostatics,platinum';

/** Publishes 206 firms through the real importer, on the bundled floor plan. */
export async function publishExhibition({ url, db, make }: ReleaseServer) {
  const staff = await make.delegate({ isStaff: true });

  async function send(method: string, path: string, content?: string | Buffer): Promise<void> {
    const headers = {
      authorization: `Bearer ${staff.token}`,
      ...(content && { 'content-type': 'application/octet-stream' }),
    };
    const reply = await fetch(url + path, { method, headers, body: content && Buffer.from(content) });
    if (!reply.ok) throw new Error(await reply.text());
  }
  async function importFiles(): Promise<void> {
    await send('POST', '/staff/import/exhibitors', EXHIBITORS);
    await send('POST', '/staff/import/sponsors', SPONSORS);
  }
  const idOf = async (start: string): Promise<string> =>
    (await db('exhibitors').whereLike('name', `${start}%`).first('id')).id;

  await importFiles();
  await send('POST', '/staff/venue/confirm');
  return {
    staff,
    idOf,
    importFiles,
    giveLogo: async (name: string) =>
      send('PUT', `/staff/exhibitors/${await idOf(name)}/logo`, (await logoFile(name, 'navy')).buffer),
  };
}
