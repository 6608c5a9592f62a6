import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Drawing } from '@brassard/domain/venue/schemas';

export async function readDrawings(folder: string): Promise<Drawing[]> {
  const names = (await readdir(folder)).filter((name) => name.endsWith('.svg'));
  return Promise.all(names.map(async (name) => ({ name, svg: await readFile(join(folder, name), 'utf8') })));
}
