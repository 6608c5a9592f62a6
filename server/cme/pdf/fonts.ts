import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { remembered } from '@brassard/domain/remembered';
import { create, type Font } from 'fontkit';

declare global {
  namespace PDFKit.Mixins {
    interface PDFFont {
      /** pdfkit takes a parsed font, which its types do not yet say. Parsing is most of a certificate's work. */
      font(parsed: Font): this;
    }
  }
}

/** A letter is set in the first font that has it. */
const FONT_FILES = {
  regular: [
    '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
    '@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf',
    'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
    '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
    '@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf',
  ],
  bold: [
    '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf',
    '@expo-google-fonts/noto-sans-arabic/700Bold/NotoSansArabic_700Bold.ttf',
    'dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf',
    '@expo-google-fonts/noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf',
    '@expo-google-fonts/noto-sans-kr/700Bold/NotoSansKR_700Bold.ttf',
  ],
} as const;
export type Weight = keyof typeof FONT_FILES;

const packages = createRequire(import.meta.url);

/** The Chinese and Korean fonts are large, so each is read only once a text needs it. */
const open = remembered((file: string) => create(readFileSync(packages.resolve(file))) as Font);

export function fontFor(letter: string, weight: Weight): Font {
  const files = FONT_FILES[weight];
  return open(files.find((file) => open(file).hasGlyphForCodePoint(letter.codePointAt(0) ?? 0)) ?? files[0]);
}
