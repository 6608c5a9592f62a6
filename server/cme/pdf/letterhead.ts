import type { CongressSummary } from '@brassard/domain/congress/schemas';
import type { Language } from '@brassard/domain/fields';
import { formatCongressDates } from '@brassard/domain/congress/formatDates';
import { MARK, PLUM } from '../../badge/mark';
import { COLUMN, joined, PAGE } from './page';
import { typeset } from './typeset';

export const LETTERHEAD_HEIGHT = 104;
const MARK_SIDE = 56;
const TEXT_INDENT = MARK_SIDE + 12;

/** Returns a function that starts a page under the congress's name. */
export function letterhead(
  pdf: PDFKit.PDFDocument,
  congress: CongressSummary,
  language: Language,
): () => void {
  const width = COLUMN - TEXT_INDENT;
  const name = typeset(pdf, congress.name, width, {
    size: 17,
    weight: 'bold',
    colour: 'white',
    maxHeight: 52,
  });
  const whenAndWhere = joined(formatCongressDates(congress, language), congress.venueName);
  const details = typeset(pdf, whenAndWhere, width, { size: 11, colour: 'white', maxHeight: 32 });
  const top = (LETTERHEAD_HEIGHT - name.height - details.height) / 2;

  return () => {
    pdf.addPage().rect(0, 0, PAGE.width, LETTERHEAD_HEIGHT).fill(PLUM);
    pdf
      .save()
      .translate(PAGE.margin, (LETTERHEAD_HEIGHT - MARK_SIDE) / 2)
      .scale(MARK_SIDE / MARK.side);
    pdf.path(MARK.band).fill('white');
    pdf.lineWidth(MARK.pulseWidth).lineCap('round').lineJoin('round').path(MARK.pulse).stroke(PLUM);
    pdf.restore();
    name.draw(PAGE.margin + TEXT_INDENT, top);
    details.draw(PAGE.margin + TEXT_INDENT, top + name.height);
  };
}
