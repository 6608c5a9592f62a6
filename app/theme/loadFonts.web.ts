import { fontFiles } from './fontFiles';

/** Does not wait, because a browser redraws text when its font arrives. */
export async function loadFonts(): Promise<void> {
  for (const [family, address] of Object.entries(fontFiles)) {
    const face = new FontFace(family, `url("${address}")`);
    document.fonts.add(face);
    face.load().catch(() => {});
  }
}
