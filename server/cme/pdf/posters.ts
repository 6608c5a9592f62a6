import { setImmediate } from 'node:timers/promises';
import { checkInWindow } from '@brassard/domain/cme/checkIn';
import type { Workshop } from '@brassard/domain/cme/staffSchemas';
import type { CongressSummary } from '@brassard/domain/congress/schemas';
import type { Language } from '@brassard/domain/fields';
import { remembered } from '@brassard/domain/remembered';
import { formatDay } from '@brassard/domain/time/formatDay';
import { venueTime } from '@brassard/domain/time/venueTime';
import QRCode from 'qrcode';
import { PLUM } from '../../badge/mark';
import { translator } from '../../locales';
import { letterhead } from './letterhead';
import { COLUMN, joined, MUTED, PAGE, writePdf } from './page';
import { typeset, type TextBlock, type TextStyle } from './typeset';

const QR = { top: 318, side: 290 };
const CODE_BOX = { top: 668, width: 52, height: 64, gap: 8 };

function drawQr(pdf: PDFKit.PDFDocument, text: string): void {
  const { modules } = QRCode.create(text);
  pdf
    .save()
    .translate((PAGE.width - QR.side) / 2, QR.top)
    .scale(QR.side / modules.size);
  for (let row = 0; row < modules.size; row++) {
    const bits = modules.data.subarray(row * modules.size, (row + 1) * modules.size).join('');
    for (const dark of bits.matchAll(/1+/g)) pdf.rect(dark.index, row, dark[0].length, 1);
  }
  pdf.fill('black').restore();
}

type Setter = (text: string, width: number, style: TextStyle) => TextBlock;

/** Most of a poster's lines stand on many others too, so each is set once. */
function setterFor(pdf: PDFKit.PDFDocument): Setter {
  const set = remembered((given: string) => typeset(pdf, ...(JSON.parse(given) as Parameters<Setter>)));
  return (...given) => set(JSON.stringify(given));
}

function drawCode(pdf: PDFKit.PDFDocument, set: Setter, code: string): void {
  const { top, width, height, gap } = CODE_BOX;
  let left = (PAGE.width - code.length * (width + gap) + gap) / 2;
  for (const character of code) {
    pdf.lineWidth(1.5).roundedRect(left, top, width, height, 8).stroke(PLUM);
    const block = set(character, width, { size: 38, weight: 'bold', align: 'centre' });
    block.draw(left, top + (height - block.height) / 2);
    left += width + gap;
  }
}

/** One page for each workshop's door. */
export function writePosters(
  congress: CongressSummary,
  workshops: Workshop[],
  language: Language,
): Promise<Buffer> {
  const t = translator(language);
  const { calendarDay, clock } = venueTime(congress.timeZone);

  return writePdf(t('cme.poster.title'), language, async (pdf) => {
    const startPage = letterhead(pdf, congress, language);
    const set = setterFor(pdf);
    const centreAt = (middle: number, text: string, style: TextStyle) => {
      const block = set(text, COLUMN, { align: 'centre', ...style });
      block.draw(PAGE.margin, middle - block.height / 2);
    };

    for (const workshop of workshops) {
      const { title, start, end, stageName, cmeHours } = workshop;
      const { opensAt, closesAt } = checkInWindow(workshop);
      const heading = joined(
        t('cme.poster.title'),
        cmeHours > 0 && t('cme.poster.hours', { count: cmeHours }),
      );
      const slot = joined(
        formatDay(calendarDay(start), 'long', language),
        `${clock(start)}–${clock(end)}`,
        stageName,
      );

      startPage();
      centreAt(140, heading, { size: 14, weight: 'bold', colour: PLUM });
      centreAt(202, title, { size: 30, weight: 'bold', maxHeight: 90 });
      centreAt(268, slot, { size: 15, maxHeight: 36 });
      drawQr(pdf, workshop.doorLink);
      centreAt(648, t('cme.poster.instruction'), { size: 13, colour: MUTED });
      drawCode(pdf, set, workshop.checkInCode);
      centreAt(764, t('cme.poster.window', { opens: clock(opensAt), closes: clock(closesAt) }), {
        size: 15,
        weight: 'bold',
      });
      centreAt(788, t('cme.poster.offline'), { size: 11, colour: MUTED });
      pdf.flushPages();
      // Other chores get their turn between pages.
      await setImmediate();
    }
  });
}
