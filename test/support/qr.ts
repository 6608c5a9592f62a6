import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const FRAME = { width: 640, height: 480 };
const NO_COLOUR = 128;

const decoder = readFileSync(createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(decoder).buffer } });

/** The text of each dark-on-light QR code in a picture. */
export const decodeQrCodes = async (picture: Buffer): Promise<string[]> =>
  (await readBarcodes(picture, { formats: ['QRCode'], tryInvert: false })).map(({ text }) => text);

/** Writes a picture as the one-frame film that Chromium's fake camera shows when it next starts. */
export async function writeFilm(file: string, picture: Buffer): Promise<void> {
  const light = await sharp(picture)
    .resize({ ...FRAME, fit: 'contain', background: 'grey' })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  const header = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  writeFileSync(file, Buffer.concat([Buffer.from(header), light, Buffer.alloc(light.length / 2, NO_COLOUR)]));
}
