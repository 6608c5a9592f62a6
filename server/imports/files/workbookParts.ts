import { posix } from 'node:path';
import { UnreadableFile } from '@brassard/domain/imports/findings';

/** The opening tags of one element. Only attributes that never hold `<` or `>` are read from them. */
const tagsOf = (xml = '', name: string): string[] =>
  xml.match(new RegExp(`<(?:\\w+:)?${name}[\\s/>][^<>]*`, 'g')) ?? [];

function attribute(tag: string, name: string): string {
  const start = tag.indexOf(` ${name}="`);
  const valueStart = start + name.length + 3;
  return start < 0 ? '' : tag.slice(valueStart, tag.indexOf('"', valueStart));
}

/** Counted from 0. */
interface Position {
  row: number;
  column: number;
}

function positionOf(reference = ''): Position {
  const [, letters = 'A', row = 1] = /^([A-Z]+)(\d+)$/.exec(reference) ?? [];
  const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
  return { row: Number(row) - 1, column: column - 1 };
}

/** The formats with fixed ids that matter here. */
const BUILT_IN_FORMATS = { 2: '0.00', 14: 'dd/mm/yyyy', 15: 'd-mmm-yy', 16: 'd-mmm', 17: 'mmm-yy' };

/** The number format of each cell style. */
function numberFormats(styles = ''): string[] {
  const codes = new Map(Object.entries(BUILT_IN_FORMATS));
  for (const tag of tagsOf(styles.split(/<\/(?:\w+:)?numFmts>/)[0], 'numFmt')) {
    codes.set(attribute(tag, 'numFmtId'), attribute(tag, 'formatCode').replaceAll('&quot;', '"'));
  }
  return tagsOf(styles.split(/<\/?(?:\w+:)?cellXfs/)[1], 'xf').map(
    (tag) => codes.get(attribute(tag, 'numFmtId')) ?? '',
  );
}

export type SheetDetails = ReturnType<typeof readSheetDetails>[number];

/** For each worksheet in order, what read-excel-file does not tell: formats, errors, merges and whether it is hidden. */
export function readSheetDetails(parts: Map<string, string>) {
  const formats = numberFormats(parts.get('xl/styles.xml'));
  const paths = new Map(
    tagsOf(parts.get('xl/_rels/workbook.xml.rels'), 'Relationship')
      .filter((tag) => attribute(tag, 'Type').endsWith('/worksheet'))
      .map((tag) => [attribute(tag, 'Id'), posix.resolve('/xl', attribute(tag, 'Target')).slice(1)]),
  );

  const seen = new Set<string>();

  return tagsOf(parts.get('xl/workbook.xml'), 'sheet').flatMap((sheet, index) => {
    const path = paths.get(attribute(sheet.replace(/\b\w+:id=/, 'id='), 'id')) ?? '';
    const xml = parts.get(path);
    if (!xml) return [];
    // Sheets that share a part would multiply its size past the limit.
    if (seen.has(path)) throw new UnreadableFile('broken_workbook');
    seen.add(path);
    const cells = tagsOf(xml, 'c')
      .filter((tag) => !tag.endsWith('/'))
      .map((tag) => ({
        ...positionOf(attribute(tag, 'r')),
        format: formats[Number(attribute(tag, 's'))] ?? '',
        isError: attribute(tag, 't') === 'e',
      }));
    const merges = tagsOf(xml, 'mergeCell').map((tag) => {
      const [first, last] = attribute(tag, 'ref').split(':');
      return { ...positionOf(first), lastRow: positionOf(last).row };
    });
    const lastRow = tagsOf(xml, 'row').reduce((last, tag) => Math.max(last, Number(attribute(tag, 'r'))), 0);
    return [
      { number: index + 1, isHidden: /hidden/i.test(attribute(sheet, 'state')), cells, merges, lastRow },
    ];
  });
}
