import { buffer } from 'node:stream/consumers';
import type { Language } from '@brassard/domain/fields';
import PDFDocument from 'pdfkit';

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89, margin: 56 };
export const COLUMN = PAGE.width - 2 * PAGE.margin;

export const INK = '#21161D';
export const MUTED = '#665F64';
export const RULE = '#E9E4E7';

export async function writePdf(
  title: string,
  language: Language,
  draw: (pdf: PDFKit.PDFDocument) => unknown,
): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 0,
    autoFirstPage: false,
    bufferPages: true,
    lang: language,
    displayTitle: true,
    info: { Title: title, Creator: 'Brassard' },
  });
  await draw(pdf);
  pdf.end();
  return buffer(pdf);
}

export const joined = (...parts: (string | null | false)[]): string => parts.filter(Boolean).join('  ·  ');
