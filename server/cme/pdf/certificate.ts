import { countHours } from '@brassard/domain/cme/hours';
import type { BadgeHolder } from '@brassard/domain/cme/staffSchemas';
import type { CongressSummary } from '@brassard/domain/congress/schemas';
import type { Language } from '@brassard/domain/fields';
import { formatDay } from '@brassard/domain/time/formatDay';
import { toMillis } from '@brassard/domain/time/clock';
import { venueTime } from '@brassard/domain/time/venueTime';
import { PLUM } from '../../badge/mark';
import { translator } from '../../locales';
import type { AttendanceRecord } from '../attendanceQueries';
import { letterhead, LETTERHEAD_HEIGHT } from './letterhead';
import { COLUMN, joined, MUTED, PAGE, RULE, writePdf } from './page';
import { typeset, type TextStyle } from './typeset';

interface Certificate {
  congress: CongressSummary;
  holder: BadgeHolder;
  record: AttendanceRecord[];
  /** The organiser's own words on accreditation. Brassard adds none. */
  wording: string;
  language: Language;
  now: number;
}

const TOP = LETTERHEAD_HEIGHT + 40;
const FOOT = PAGE.height - 56;
const CELL_PADDING = 8;
const CELL_WIDTHS = [124, COLUMN - 194, 70];
const TOTAL = { colour: '#146C43', fill: '#E6F2EB' };

/** Writes down the page, and on to a new one when the next piece does not fit. */
function createFlow(pdf: PDFKit.PDFDocument, startPage: () => void) {
  let y = Infinity;

  function take(height: number, gapAfter = 0): number {
    if (y + height > FOOT - CELL_PADDING) {
      startPage();
      y = TOP;
    }
    const top = y;
    y += height + gapAfter;
    return top;
  }

  return {
    paragraph(text: string, style: TextStyle, gapAfter: number) {
      const block = typeset(pdf, text, COLUMN, { align: 'centre', ...style });
      block.draw(PAGE.margin, take(block.height, gapAfter));
    },
    row(cells: [string, string, string], { fill, ...style }: TextStyle & { fill?: string }, gapAfter = 0) {
      const blocks = CELL_WIDTHS.map((width, column) => ({
        width,
        ...typeset(pdf, cells[column] ?? '', width - 2 * CELL_PADDING, {
          ...style,
          align: column === 2 ? 'right' : 'left',
        }),
      }));
      const height = Math.max(...blocks.map((block) => block.height)) + 2 * CELL_PADDING;
      const top = take(height, gapAfter);
      if (fill) pdf.rect(PAGE.margin, top, COLUMN, height).fill(fill);
      else pdf.rect(PAGE.margin, top + height - 1, COLUMN, 1).fill(RULE);
      let left = PAGE.margin;
      for (const { width, draw } of blocks) {
        draw(left + CELL_PADDING, top + CELL_PADDING);
        left += width;
      }
    },
  };
}

export function writeCertificate({
  congress,
  holder,
  record,
  wording,
  language,
  now,
}: Certificate): Promise<Buffer> {
  const t = translator(language);
  const { calendarDay } = venueTime(congress.timeZone);
  const listed = record
    .filter((one) => one.onCertificate)
    .sort((a, b) => toMillis(a.start) - toMillis(b.start));
  const leftOut = record.filter((one) => one.status === 'confirmed').length - listed.length;
  const hours = (value: number) => value.toLocaleString(language);
  // Delegates can edit their name, so the certificate also gives the one that the organiser holds.
  const identity = joined(
    holder.profileName !== holder.name && t('cme.certificate.registeredAs', { name: holder.name }),
    t('cme.certificate.badge', { number: holder.badgeNumber }),
  );

  return writePdf(t('cme.certificate.title'), language, (pdf) => {
    const { paragraph, row } = createFlow(pdf, letterhead(pdf, congress, language));
    paragraph(t('cme.certificate.title'), { size: 28, weight: 'bold', colour: PLUM }, 18);
    paragraph(t('cme.certificate.certifies'), { size: 12, colour: MUTED }, 6);
    paragraph(holder.profileName, { size: 26, weight: 'bold', maxHeight: 80 }, 6);
    if (holder.organisation) paragraph(holder.organisation, { size: 13 }, 4);
    paragraph(identity, { size: 10, colour: MUTED }, 16);
    paragraph(t('cme.certificate.attended', { count: listed.length }), { size: 12, colour: MUTED }, 16);

    row([t('cme.certificate.date'), t('cme.certificate.workshop'), t('cme.certificate.hours')], {
      size: 9,
      weight: 'bold',
      colour: MUTED,
    });
    for (const { start, title, cmeHours } of listed) {
      row([formatDay(calendarDay(start), 'withYear', language), title, hours(cmeHours)], { size: 11 });
    }
    const total = hours(countHours(record).certificateHours);
    row(['', t('cme.certificate.total'), total], { size: 13, weight: 'bold', ...TOTAL }, 20);

    if (leftOut > 0)
      paragraph(t('cme.certificate.leftOut', { count: leftOut }), { size: 9, colour: MUTED }, 12);
    if (wording) for (const line of wording.split('\n')) paragraph(line, { size: 10 }, 2);

    const issued = t('cme.certificate.issued', { date: formatDay(calendarDay(now), 'withYear', language) });
    const { count: pages } = pdf.bufferedPageRange();
    for (let page = 1; page <= pages; page++) {
      pdf.switchToPage(page - 1);
      const foot = joined(
        issued,
        pages > 1 && holder.badgeNumber,
        t('cme.certificate.page', { page, pages }),
      );
      typeset(pdf, foot, COLUMN, { size: 8, colour: MUTED, align: 'centre' }).draw(PAGE.margin, FOOT);
    }
  });
}
