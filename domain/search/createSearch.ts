import { MAX_QUERY_LENGTH } from './limits';
import { createVocabulary } from './vocabulary';
import { wordsOfQuery, wordsOfText } from './words';

/** Indexing this much text fits well inside a frame on an old phone. */
const CHARACTERS_IN_A_SLICE = 5000;
/** What reading a text costs whatever its length, counted in characters. */
const COST_OF_A_TEXT = 20;

export interface Search<Item> {
  /** The items that have every word of the query, best first. It finishes the index, so keep it for short lists. */
  find(query: string): readonly Item[];
  /** The same, among the texts indexed so far or in a first slice. Among equal matches, the items before `first` go last. */
  findSoFar(query: string, first?: number): readonly Item[];
  indexSlice(): void;
  /** Whether every field is, or that many of the first. */
  isIndexed(fieldCount?: number): boolean;
}

/**
 * A search that forgives case, accents, punctuation in codes and one typo a word, and finds Chinese text.
 * List the fields from the most telling to the least: they rank, and are indexed, in that order. Equal matches
 * keep the order of `items`, and a blank query gives them all. Creating a search indexes nothing.
 */
export function createSearch<Item>(items: readonly Item[], fields: ((item: Item) => string)[]): Search<Item> {
  const vocabulary = createVocabulary();
  // Texts are numbered field by field: every item's first field, then every item's second.
  const fieldOf = (text: number) => Math.floor(text / items.length);
  const itemOf = (text: number) => text % items.length;
  let nextText = 0;
  const isIndexed = (fieldCount = fields.length) => nextText >= items.length * fieldCount;

  function indexSlice(): void {
    for (let spent = 0; spent < CHARACTERS_IN_A_SLICE && !isIndexed(); nextText++) {
      const item = items[itemOf(nextText)];
      const text = (item !== undefined && fields[fieldOf(nextText)]?.(item)) || '';
      for (const word of wordsOfText(text)) vocabulary.add(word, nextText);
      spent += text.length + COST_OF_A_TEXT;
    }
  }

  /** Each item's best match for a word, or 0. The right spelling beats any typo; next the field decides. */
  function scoresFor(word: string): Uint8Array {
    const scores = new Uint8Array(items.length);
    function award(lists: number[][], bonus: number): void {
      for (const texts of lists) {
        for (const text of texts) {
          const score = bonus + 2 * (fields.length - fieldOf(text));
          if (score > (scores[itemOf(text)] ?? 0)) scores[itemOf(text)] = score;
        }
      }
    }
    const { same, start, typo } = vocabulary.lookUp(word);
    award(typo, 0);
    award(start, 2 * fields.length);
    award(same, 2 * fields.length + 1);
    return scores;
  }

  function findSoFar(query: string, from = 0): readonly Item[] {
    const first = from < items.length ? from : 0;
    const inOrder = first > 0 ? items.slice(first).concat(items.slice(0, first)) : items;
    if (query.trim() === '') return inOrder;
    if (nextText === 0) indexSlice();
    const scoresByWord = wordsOfQuery(query.slice(0, MAX_QUERY_LENGTH)).map(scoresFor);
    const byTotal: Item[][] = [];
    inOrder.forEach((item, place) => {
      const index = (first + place) % items.length;
      let total = 0;
      for (const scores of scoresByWord) {
        const score = scores[index];
        if (!score) return;
        total += score;
      }
      if (total > 0) (byTotal[total] ??= []).push(item);
    });
    return byTotal.reverse().flat();
  }

  function find(query: string): readonly Item[] {
    while (query.trim() !== '' && !isIndexed()) indexSlice();
    return findSoFar(query);
  }

  return { find, findSoFar, indexSlice, isIndexed };
}
