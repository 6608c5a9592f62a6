import type { Weight } from './fonts';
import { INK } from './page';
import { directionOf, runsOf, type Run } from './runs';

export interface TextStyle {
  size: number;
  weight?: Weight;
  colour?: string;
  align?: keyof typeof ALIGNMENTS;
  /** The type gets smaller until the text fits this height. */
  maxHeight?: number;
}

export interface TextBlock {
  height: number;
  draw(x: number, y: number): void;
}

const ALIGNMENTS = { left: 0, centre: 0.5, right: 1 };
const LINE_HEIGHT = 1.4;
const BASELINE = 1.05;
const SMALLEST_SIZE = 6;
const ON_BASELINE = {
  lineBreak: false,
  baseline: 'alphabetic',
} satisfies PDFKit.Mixins.TextOptions;

function breakLines(paragraph: string, width: number, measure: (text: string) => number): string[] {
  // Chinese has no spaces, so it breaks as any word wider than a line does: between letters.
  const pieces = paragraph
    .split(/(?<=[ -])/)
    .flatMap((word) => (measure(word) > width ? (word.match(/\P{M}\p{M}*/gu) ?? []) : word));
  const lines = [''];
  let used = 0;
  for (const piece of pieces) {
    const needed = measure(piece);
    if (used > 0 && used + needed > width) {
      lines.push('');
      used = 0;
    }
    lines[lines.length - 1] += piece;
    used += needed;
  }
  return lines.map((line) => line.trim());
}

/** Sets text in any mix of scripts, which pdfkit cannot: it knows one font and one direction at a time. */
export function typeset(pdf: PDFKit.PDFDocument, text: string, width: number, style: TextStyle): TextBlock {
  const { size, weight = 'regular', colour = INK, align = 'left', maxHeight = Infinity } = style;
  const inFontOf = ({ font }: Run) => pdf.font(font).fontSize(size);
  const widthOf = (...runs: Run[]) =>
    runs.reduce((sum, run) => sum + inFontOf(run).widthOfString(run.text, ON_BASELINE), 0);

  const lines = text
    .normalize()
    .split('\n')
    .map((paragraph) => paragraph.replace(/\p{Cc}/gu, ' '))
    .flatMap((paragraph) => {
      const direction = directionOf(paragraph);
      const split = (line: string) => runsOf(line, weight, direction);
      return breakLines(paragraph, width, (piece) => widthOf(...split(piece))).map(split);
    });
  const height = lines.length * size * LINE_HEIGHT;
  if (height > maxHeight && size > SMALLEST_SIZE)
    return typeset(pdf, text, width, { ...style, size: size * 0.85 });

  return {
    height,
    draw(x, y) {
      pdf.fillColor(colour);
      lines.forEach((runs, line) => {
        let left = x + (width - widthOf(...runs)) * ALIGNMENTS[align];
        for (const run of runs) {
          inFontOf(run).text(run.text, left, y + (line * LINE_HEIGHT + BASELINE) * size, ON_BASELINE);
          left += widthOf(run);
        }
      });
    },
  };
}
