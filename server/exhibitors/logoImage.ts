import { oneAtATime } from '@brassard/domain/oneAtATime';
import sharp from 'sharp';
import { Refusal } from '../refusal';

/** Sharp on the largest tile that the app draws, and a few kilobytes on a phone that keeps them all. */
export const LOGO_SIDE = 288;
const MARGIN = 28;
const MAX_MEGAPIXELS = 50;
const MAX_SECONDS = 5;

/** Logos are laid on white, but one drawn in white on nothing would vanish there. */
const NEARLY_WHITE = 225;
const DARK_GROUND = '#21161D';

const isBlank = (pixels: Buffer) => pixels.every((value) => value >= NEARLY_WHITE);

function refuseAsUnreadable(): never {
  throw new Refusal(415, 'exhibitors.errors.not_an_image');
}

const pixelsOn = (background: string, logo: Buffer) =>
  sharp(logo).flatten({ background }).raw().toBuffer({ resolveWithObject: true });

/** A square coloured to its corners is a tile already. Any other logo gets a margin, to clear rounded corners. */
async function onTile(logo: Buffer) {
  const onWhite = await pixelsOn('white', logo);
  const background = isBlank(onWhite.data) ? DARK_GROUND : 'white';
  const { data, info } = background === 'white' ? onWhite : await pixelsOn(background, logo);
  const corners = [onWhite.data.subarray(0, info.channels), onWhite.data.subarray(-info.channels)];
  const margin = info.width === info.height && !corners.some(isBlank) ? 0 : MARGIN;
  const side = LOGO_SIDE - 2 * margin;

  const flat = sharp(data, { raw: info });
  return (margin > 0 ? flat.trim({ background, lineArt: true }) : flat)
    .resize(side, side, { fit: 'contain', withoutEnlargement: true, background })
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background });
}

async function redraw(upload: Buffer): Promise<Buffer> {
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
  return (await onTile(small)).webp({ quality: 85, effort: 2 }).toBuffer();
}

// Many at once would take all of Node's worker threads, which also look up the database's address.
const inTurn = oneAtATime();

/** Draws an upload afresh as a small WebP, so nothing else in the file (a script, a location) reaches a phone. */
export const toLogoImage = (upload: Buffer): Promise<Buffer> => inTurn(() => redraw(upload));
