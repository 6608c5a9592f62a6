import { MAX_IMPORT_COLUMNS, type ImportKind, type Mapping } from '../schemas';
import { columnMatcher, missingColumns } from './matchColumns';
import { cleanCell, hasContent, HEADER_SEARCH_ROWS, highest } from './sheet';

interface Header {
  index: number;
  mapping: Mapping;
  recognised: number;
  filled: number;
}

/** A list of one column may have a title and a subtitle that look just like its heading. */
const TITLE_ROWS = 2;

/** No title or note names this many columns by chance. */
const CONVINCING_COLUMNS = 4;

export const isConvincing = (kind: ImportKind, { recognised, mapping }: Header): boolean =>
  recognised >= CONVINCING_COLUMNS && missingColumns(kind, mapping).length === 0;

/** Finds the row of headings, below whatever titles and notes stand above it. */
export function findHeader(kind: ImportKind, rows: string[][]): Header | undefined {
  const candidates: Header[] = [];
  for (const [index, row] of rows.slice(0, HEADER_SEARCH_ROWS).entries()) {
    const cells = row.slice(0, MAX_IMPORT_COLUMNS).map(cleanCell);
    const mapping = columnMatcher(kind)(cells);
    const header = {
      index,
      mapping,
      filled: cells.filter(hasContent).length,
      recognised: mapping.filter(Boolean).length,
    };
    if (isConvincing(kind, header)) return header;
    if (header.filled > 0) candidates.push(header);
  }

  const best = highest(candidates, ({ recognised }) => recognised);
  if (!best || best.recognised > 1) return best;

  // One familiar word proves little: it may be a title, or a value such as "Exhibitor".
  const widest = Math.max(...candidates.map(({ filled }) => filled));
  const loneHeading = candidates.slice(0, TITLE_ROWS + 1).findLast(({ recognised }) => recognised === widest);
  return loneHeading ?? candidates.find(({ filled }) => filled > widest / 2);
}
