import { MAX_IMPORT_COLUMNS } from '../schemas';
import type { Mapping } from './matchColumns';
import { cleanCell, hasContent, HEADER_SEARCH_ROWS, highest } from './sheet';

export interface Header {
  index: number;
  mapping: Mapping;
  recognised: number;
  filled: number;
}

/** A list of one column may have a title and a subtitle that look just like its heading. */
const TITLE_ROWS = 2;

/** Finds the row of headings, below whatever titles and notes stand above it. */
export function findHeader(rows: string[][], match: (headings: string[]) => Mapping): Header | undefined {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).flatMap((row, index): Header[] => {
    const cells = row.slice(0, MAX_IMPORT_COLUMNS).map(cleanCell);
    const filled = cells.filter(hasContent).length;
    if (filled === 0) return [];
    const mapping = match(cells);
    return [{ index, mapping, filled, recognised: mapping.filter(Boolean).length }];
  });

  const best = highest(candidates, ({ recognised }) => recognised);
  if (!best || best.recognised > 1) return best;

  // One familiar word proves little: it may be a title, or a value such as "Exhibitor".
  const widest = Math.max(...candidates.map(({ filled }) => filled));
  const loneHeading = candidates.slice(0, TITLE_ROWS + 1).findLast(({ recognised }) => recognised === widest);
  return loneHeading ?? candidates.find(({ filled }) => filled > widest / 2);
}
