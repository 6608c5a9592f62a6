import bidiFactory from 'bidi-js';
import type { Font } from 'fontkit';
import { fontFor, type Weight } from './fonts';

/** Text that one font can set in one direction. A right-to-left run is one word: pdfkit lays words out from the left. */
export interface Run {
  text: string;
  font: Font;
}

const bidi = bidiFactory();
const letters = new Intl.Segmenter(undefined, { granularity: 'grapheme' });

/** The font engine turns a run round by itself when it starts in one of these scripts, even a run of digits. */
const TURNED_BY_FONT = /^[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const JOINS_TURNED_RUN = /^[\p{Script=Arabic}\p{Script=Hebrew}\u0640]/u;

type Direction = 'ltr' | 'rtl';

export const directionOf = (paragraph: string): Direction =>
  bidi.getEmbeddingLevels(paragraph).paragraphs[0]?.level === 1 ? 'rtl' : 'ltr';

/** Splits one line into runs, in the order in which they stand from left to right. */
export function runsOf(line: string, weight: Weight, direction: Direction): Run[] {
  const embedding = bidi.getEmbeddingLevels(line, direction);
  const runs = new Map<number, Run>();
  let open: (Run & { level: number }) | undefined;

  for (const { segment, index } of letters.segment(line)) {
    const level = embedding.levels[index] ?? 0;
    const backwards = level % 2 === 1;
    const text = (backwards && bidi.getMirroredCharacter(segment)) || segment;
    const font = fontFor(text, weight);
    // A letter that the font engine would turn the wrong way stands alone, where it has no way to turn.
    const joins = backwards ? JOINS_TURNED_RUN.test(text) : !TURNED_BY_FONT.test(text);

    if (joins && open?.font === font && open.level === level) open.text += text;
    else {
      const run = { text, font, level };
      runs.set(index, run);
      open = joins ? run : undefined;
    }
  }
  return bidi.getReorderedIndices(line, embedding).flatMap((index) => runs.get(index) ?? []);
}
