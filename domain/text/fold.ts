/** Letters that Unicode does not split into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};
const NEEDS_FOLDING = new RegExp(`[\\u0300-\\u036f]|[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Lower case without accents, so that "Łukasz Díaz" and "lukasz diaz" compare equal. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(NEEDS_FOLDING, (letter) => PLAIN_LETTERS[letter] ?? '')
    .normalize('NFC');
