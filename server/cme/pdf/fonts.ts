import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create } from 'fontkit';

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

export interface PdfFont {
  bytes: Buffer;
  has(codePoint: number): boolean;
}

const packages = createRequire(import.meta.url);
const opened = new Map<string, PdfFont>();

/** The Chinese and Korean fonts are large, so each is read only once a text needs it. */
function open(file: string): PdfFont {
  let font = opened.get(file);
  if (!font) {
    const bytes = readFileSync(packages.resolve(file));
    const face = create(bytes);
    font = {
      bytes,
      has: (codePoint) => 'hasGlyphForCodePoint' in face && face.hasGlyphForCodePoint(codePoint),
    };
    opened.set(file, font);
  }
  return font;
}

export function fontFor(letter: string, weight: Weight): PdfFont {
  const files = FONT_FILES[weight];
  return open(files.find((file) => open(file).has(letter.codePointAt(0) ?? 0)) ?? files[0]);
}
