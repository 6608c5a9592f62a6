import sharp from 'sharp';
import { Refusal } from '../refusal';

/** Sharp on the largest tile that the app draws, and a few kilobytes on a phone that keeps them all. */
export const LOGO_SIDE = 288;
const MAX_MEGAPIXELS = 50;
const MAX_SECONDS = 5;

/** The app shows logos on white, where one drawn in white on nothing would vanish. */
const NEARLY_WHITE = 225;
const DARK_GROUND = '#21161D';

function refuseAsUnreadable(): never {
  throw new Refusal(415, 'exhibitors.errors.not_an_image');
}

/** Draws an upload afresh as a small WebP, so nothing else in the file (a script, a location) reaches a phone. */
export async function toLogoImage(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) refuseAsUnreadable();
  const source = sharp(upload, { limitInputPixels: false, autoOrient: true, failOn: 'error' });
  const { width, height } = await source.metadata().catch(refuseAsUnreadable);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal(413, 'exhibitors.errors.too_many_pixels', { megapixels: MAX_MEGAPIXELS });
  }

  const small = await source
    .resize(LOGO_SIDE, LOGO_SIDE, { fit: 'inside' })
    .timeout({ seconds: MAX_SECONDS })
    .png()
    .toBuffer()
    .catch(refuseAsUnreadable);
  const onWhite = await sharp(small).flatten({ background: 'white' }).raw().toBuffer();
  const background = onWhite.every((value) => value >= NEARLY_WHITE) ? DARK_GROUND : 'white';
  return sharp(small).flatten({ background }).webp({ quality: 85, effort: 2 }).toBuffer();
}
