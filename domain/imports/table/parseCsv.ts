import Papa from 'papaparse';
import { UnreadableFile } from '../findings';
import type { ImportKind } from '../schemas';
import { findHeader, isConvincing } from './findHeader';
import { hasContent, HEADER_SEARCH_ROWS, highest, MAX_SHEET_ROWS, type Sheet } from './sheet';

const DELIMITERS = [',', ';', '\t'];
/** Excel obeys this line and does not show it, so it has no row number. */
const SEPARATOR_LINE = /^"?sep=([,;\t|])"?[,;\t ]*\n/i;
const HEADER_SEARCH_LENGTH = 64 * 1024;
/** The bound is more than any cell may hold, and keeps the matcher within its stack. */
const QUOTED_CELL = '"[^"]*(?:""[^"]*){0,50000}"';

/** Papa Parse takes a quote for text when a space comes before it, as in `a, "b, c"`. */
function closeUpQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) return text;
  return text.replace(new RegExp(`(?<=^|[${delimiter}]) *(${QUOTED_CELL}) *`, 'gm'), '$1');
}

const parse = (text: string, delimiter: string, rows: number) =>
  Papa.parse<string[]>(closeUpQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    preview: rows,
    fastMode: false,
  });

/** Counting separators is misled by titles and by lists of speakers, so the one that yields a header wins. */
function chooseDelimiter(text: string, kind: ImportKind): string | undefined {
  const start = text.slice(0, HEADER_SEARCH_LENGTH);
  const tried = [];
  for (const delimiter of DELIMITERS) {
    const header = findHeader(kind, parse(start, delimiter, HEADER_SEARCH_ROWS).data);
    if (header && isConvincing(kind, header)) return delimiter;
    if (header) tried.push({ ...header, delimiter });
  }
  // Between equally familiar headers, the one with more columns wins.
  return highest(tried, ({ recognised, filled }) => recognised - 0.5 / filled)?.delimiter;
}

export function parseCsv(file: string, kind: ImportKind): Sheet {
  const lines = file.replace(/\r\n?/g, '\n');
  const [separatorLine = '', declared] = SEPARATOR_LINE.exec(lines) ?? [];
  const text = lines.slice(separatorLine.length);
  const { data, errors, meta } = parse(text, declared ?? chooseDelimiter(text, kind) ?? ',', MAX_SHEET_ROWS);

  // After a stray quote nobody can tell where the later rows begin.
  const [error] = errors;
  if (error) throw new UnreadableFile('broken_quotes', { row: (error.row ?? 0) + 1 });
  if (meta.truncated && hasContent(text.slice(meta.cursor))) throw new UnreadableFile('too_many_rows');
  return { name: null, rows: data };
}
