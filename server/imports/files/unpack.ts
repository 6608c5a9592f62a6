import { text } from 'node:stream/consumers';
import { UnreadableFile } from '@brassard/domain/imports/findings';
import { MAX_IMPORT_BYTES } from '@brassard/domain/imports/schemas';
import yauzl from 'yauzl';

const MAX_PARTS = 2000;

/** A workbook's parts by path. Their stated sizes are added up first, and yauzl stops at one that outgrows its own. */
export async function unpack(bytes: Buffer): Promise<Map<string, string>> {
  const archive = await yauzl.fromBufferPromise(bytes);
  if (archive.entryCount > MAX_PARTS) throw new UnreadableFile('workbook_too_large');

  const entries = [];
  for await (const entry of archive.eachEntry()) entries.push(entry);
  const size = entries.reduce((sum, { uncompressedSize }) => sum + uncompressedSize, 0);
  if (size > MAX_IMPORT_BYTES) throw new UnreadableFile('workbook_too_large');

  const parts = new Map<string, string>();
  for (const entry of entries)
    parts.set(entry.fileName, await text(await archive.openReadStreamPromise(entry)));
  return parts;
}
