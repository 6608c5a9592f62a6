import { remembered } from '../../remembered';
import { columnsOf, REQUIRED_COLUMNS, type Column, type ImportKind, type Mapping } from '../schemas';
import { wordsOf } from '../text';
import { HEADINGS } from './headings';

const FILLER = new Set(wordsOf('the of in and de du d la l et required optional'));
const NUMBER_SIGN = /#|\b(n[°º]|(no|nr|num)\b)/gi;
const LONGEST_HEADING = 100;

const meaningfulWords = (heading: string) =>
  wordsOf(heading.replaceAll('_', ' ').replace(NUMBER_SIGN, ' number ')).filter((word) => !FILLER.has(word));

/** Returns a function that says which column each heading of a row names. No column is given twice. */
export const columnMatcher = remembered((kind: ImportKind): ((headings: string[]) => Mapping) => {
  const { subject, names } = HEADINGS[kind];
  const subjectWords = wordsOf(subject);
  const known = new Map(
    columnsOf(kind).flatMap((column) =>
      (names[column] ?? column)
        .split(',')
        .map((name, rank) => [meaningfulWords(name).join(''), { column, rank }]),
    ),
  );

  function recognise(heading: string) {
    if (!heading || heading.length > LONGEST_HEADING) return undefined;
    const spaced = heading.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2');
    const withoutAside = spaced.replace(/\(.*\)|\[.*\]/g, '');
    for (const wording of [spaced, withoutAside, ...withoutAside.split('/', 2)]) {
      const words = meaningfulWords(wording);
      const telling = words.filter((word) => !subjectWords.includes(word));
      const found =
        known.get(words.join('')) ?? known.get(telling.join('')) ?? known.get(telling.reverse().join(''));
      // A column's own name, as a template has it, outranks every other wording.
      if (found) return heading === found.column ? { ...found, rank: -1 } : found;
    }
    return undefined;
  }

  return (headings) => {
    const best = new Map<Column, { index: number; rank: number }>();
    headings.forEach((heading, index) => {
      const found = recognise(heading);
      if (found && found.rank < (best.get(found.column)?.rank ?? Infinity)) {
        best.set(found.column, { index, rank: found.rank });
      }
    });
    const mapping: Mapping = headings.map(() => null);
    for (const [column, { index }] of best) mapping[index] = column;
    return mapping;
  };
});

export const missingColumns = (kind: ImportKind, mapping: Mapping): Column[] =>
  REQUIRED_COLUMNS[kind]
    .filter((alternatives) => !alternatives.some((column) => mapping.includes(column)))
    .map(([column]) => column);
