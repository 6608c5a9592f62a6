import escapeHtml from 'escape-html';
import { strToU8, zipSync } from 'fflate';

type Cell = string | number | boolean | null | { number: number; format: string } | { error: string };

interface TestSheet {
  rows: Cell[][];
  name?: string;
  merges?: string[];
  hidden?: boolean;
  /** The number of the first row. */
  from?: number;
}

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** A date or a time as a workbook stores it: days since the end of 1899. */
export const dateCell = (wallTime: string, format: string): Cell => ({
  number: Date.parse(`${wallTime}Z`) / 86_400_000 + 25_569,
  format,
});

/** The least .xlsx file that holds these sheets, of up to 26 columns. */
export function workbook(...sheets: TestSheet[]): Buffer {
  const formats: string[] = [];
  const each = <Item>(items: Item[], write: (item: Item, number: number) => string) =>
    items.map((item, index) => write(item, index + 1)).join('');

  function cellXml(cell: Cell, at: string): string {
    if (cell === null) return `<c r="${at}"/>`;
    if (typeof cell === 'string') return `<c r="${at}" t="inlineStr"><is><t>${escapeHtml(cell)}</t></is></c>`;
    if (typeof cell !== 'object') return `<c r="${at}" t="${(typeof cell)[0]}"><v>${Number(cell)}</v></c>`;
    if ('error' in cell) return `<c r="${at}" t="e"><v>${cell.error}</v></c>`;
    return `<c r="${at}" s="${formats.push(cell.format)}"><v>${cell.number}</v></c>`;
  }

  function sheetXml({ rows, merges = [], from = 1 }: TestSheet): string {
    const rowXml = (cells: Cell[], row: number) =>
      `<row r="${row}">${each(cells, (cell, column) => cellXml(cell, String.fromCharCode(64 + column) + row))}</row>`;
    return `<worksheet><sheetData>${each(rows, (cells, row) => rowXml(cells, row + from - 1))}</sheetData>
      <mergeCells>${each(merges, (range) => `<mergeCell ref="${range}"/>`)}</mergeCells></worksheet>`;
  }

  const relation = (id: string, type: string, target: string) =>
    `<Relationship Id="${id}" Type="${RELATIONSHIPS}/${type}" Target="${target}"/>`;
  const sheetParts = sheets.map((sheet, index) => [`xl/worksheets/sheet${index + 1}.xml`, sheetXml(sheet)]);
  const tabs = each(
    sheets,
    ({ name, hidden }, id) =>
      `<sheet name="${name ?? `Sheet${id}`}" state="${hidden ? 'hidden' : 'visible'}" sheetId="${id}" r:id="rId${id}"/>`,
  );
  const relations = each(sheets, (_, id) => relation(`rId${id}`, 'worksheet', `worksheets/sheet${id}.xml`));
  const codes = each(
    formats,
    (code, id) => `<numFmt numFmtId="${200 + id}" formatCode="${escapeHtml(code)}"/>`,
  );
  const styles = each(formats, (_, id) => `<xf numFmtId="${200 + id}"/>`);

  const parts = [
    ...sheetParts,
    ['xl/workbook.xml', `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${tabs}</sheets></workbook>`],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships>${relations}${relation('rId0', 'styles', 'styles.xml')}</Relationships>`,
    ],
    [
      'xl/styles.xml',
      `<styleSheet><numFmts>${codes}</numFmts><cellXfs><xf numFmtId="0"/>${styles}</cellXfs></styleSheet>`,
    ],
  ];
  return Buffer.from(zipSync(Object.fromEntries(parts.map(([path, xml = '']) => [path, strToU8(xml)]))));
}
