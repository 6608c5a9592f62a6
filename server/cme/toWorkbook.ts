import { columnLetters } from '@brassard/domain/imports/table/sheet';
import type { Cell } from '@brassard/domain/text/csv';
import escapeHtml from 'escape-html';
import { zipSync } from 'fflate';

const STANDARD = 'http://schemas.openxmlformats.org';
const MAIN = `${STANDARD}/spreadsheetml/2006/main`;
const RELATIONSHIPS = `${STANDARD}/officeDocument/2006/relationships`;
const PART_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const NOT_IN_XML = /[^\P{Cc}\t\n]|[\uFFFE\uFFFF]/gu;
const COLUMN_WIDTH = 20;

const linkTo = (type: string, target: string) =>
  `<Relationships xmlns="${STANDARD}/package/2006/relationships">
    <Relationship Id="rId1" Type="${RELATIONSHIPS}/${type}" Target="${target}"/>
  </Relationships>`;

function cellXml(cell: Cell, at: string): string {
  if (typeof cell === 'number') return `<c r="${at}"><v>${cell}</v></c>`;
  if (!cell) return '';
  return `<c r="${at}" t="inlineStr"><is><t>${escapeHtml(cell.replace(NOT_IN_XML, ''))}</t></is></c>`;
}

/** An .xlsx file of one sheet. Unlike in CSV, text stays text: "007" keeps its zeros, and "=1" is no formula. */
export function toWorkbook(sheetName: string, rows: Cell[][]): Uint8Array {
  const letters = (rows[0] ?? []).map((_heading, index) => columnLetters(index));
  const rowXml = (cells: Cell[], number: number) =>
    `<row r="${number}">${cells.map((cell, column) => cellXml(cell, `${letters[column]}${number}`)).join('')}</row>`;

  const parts = {
    '[Content_Types].xml': `<Types xmlns="${STANDARD}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Default Extension="xml" ContentType="application/xml"/>
      <Override PartName="/xl/workbook.xml" ContentType="${PART_TYPE}.sheet.main+xml"/>
      <Override PartName="/xl/worksheets/sheet1.xml" ContentType="${PART_TYPE}.worksheet+xml"/>
    </Types>`,
    '_rels/.rels': linkTo('officeDocument', 'xl/workbook.xml'),
    'xl/_rels/workbook.xml.rels': linkTo('worksheet', 'worksheets/sheet1.xml'),
    'xl/workbook.xml': `<workbook xmlns="${MAIN}" xmlns:r="${RELATIONSHIPS}">
      <sheets><sheet name="${sheetName}" sheetId="1" r:id="rId1"/></sheets>
    </workbook>`,
    'xl/worksheets/sheet1.xml': `<worksheet xmlns="${MAIN}">
      <cols><col min="1" max="${letters.length}" width="${COLUMN_WIDTH}" customWidth="1"/></cols>
      <sheetData>${rows.map((cells, index) => rowXml(cells, index + 1)).join('')}</sheetData>
    </worksheet>`,
  };
  const files = Object.entries(parts).map(([path, xml]) => [
    path,
    Buffer.from(`<?xml version="1.0" encoding="UTF-8" standalone="yes"?>${xml}`),
  ]);
  return zipSync(Object.fromEntries(files), { level: 1 });
}
