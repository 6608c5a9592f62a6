// Run with `npx tsx dev/drawIcons.ts` after changing app/assets/mark.svg.
import sharp from 'sharp';

const APP = `${import.meta.dirname}/../app`;
const PLUM = '#86305F';
const CLEAR = '#0000';

/** `scale` leaves the margin that Android's and the browsers' icon masks may cut away. */
const PICTURES = [
  { file: 'assets/icon.png', size: 1024, scale: 1, background: PLUM },
  { file: 'assets/mark.png', size: 288, scale: 1, background: PLUM },
  { file: 'assets/armband.png', size: 1024, scale: 0.7, background: CLEAR },
  { file: 'assets/notification.png', size: 96, scale: 1, background: CLEAR },
  { file: 'public/icon-192.png', size: 192, scale: 0.9, background: PLUM },
  { file: 'public/icon-512.png', size: 512, scale: 0.9, background: PLUM },
];

for (const { file, size, scale, background } of PICTURES) {
  const input = await sharp(`${APP}/assets/mark.svg`)
    .resize(Math.round(size * scale))
    .toBuffer();
  const canvas = sharp({ create: { width: size, height: size, channels: 4, background } }).composite([
    { input },
  ]);
  // The App Store refuses an icon with an alpha channel.
  await (background === CLEAR ? canvas : canvas.removeAlpha()).png().toFile(`${APP}/${file}`);
}
