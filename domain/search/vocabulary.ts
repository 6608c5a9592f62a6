import SearchableMap from 'minisearch/SearchableMap';

/** In a shorter word, one wrong letter makes a different word. */
const TYPO_FROM_LENGTH = 4;
/** From this length, a word with a typo may also be unfinished. */
const UNFINISHED_TYPO_FROM_LENGTH = 5;
/** From this length, other spellings count even when this one is found: hemorrhage and haemorrhage. */
const OTHER_SPELLINGS_FROM_LENGTH = 8;
const TYPO_UP_TO_LENGTH = 30;
const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

type Likeness = 'same' | 'start' | 'typo';

const splitsOf = (word: string) =>
  Array.from(word, (_, index) => [word.slice(0, index), word.slice(index)] as const);

const withTwoSwapped = (word: string): string[] =>
  splitsOf(word).map(([head, tail]) => head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));

const withOneChanged = (word: string): string[] =>
  splitsOf(word).flatMap(([head, tail]) => [
    head + tail.slice(1),
    ...ALPHABET.flatMap((letter) => [head + letter + tail, head + letter + tail.slice(1)]),
  ]);

/** Lists a text once under a key, and returns the list if the key is new. */
function append(lists: Map<string, number[]>, key: string, text: number): number[] | undefined {
  const texts = lists.get(key);
  if (!texts) return lists.set(key, [text]).get(key);
  if (texts[texts.length - 1] !== text) texts.push(text);
}

/** For each word, the numbers of the texts that have it. */
export function createVocabulary() {
  const tree = new SearchableMap<number[]>();
  // Indexing looks up every word of every text, which a hash table does several times faster than the tree.
  const byWord = new Map<string, number[]>();
  // A first key starts thousands of words, so its answer is kept ready.
  const byInitial = new Map<string, number[]>();

  function add(word: string, text: number): void {
    const newList = append(byWord, word, text);
    if (newList) tree.set(word, newList);
    append(byInitial, word.charAt(0), text);
  }

  const startingWith = (word: string): number[][] =>
    word.length === 1 ? [byInitial.get(word) ?? []] : [...tree.atPrefix(word).values()];

  function oneTypoFrom(word: string): number[][] {
    const starts = word.length >= UNFINISHED_TYPO_FROM_LENGTH ? withOneChanged(word) : [];
    return [
      ...Array.from(tree.fuzzyGet(word, 1).values(), ([texts]) => texts),
      ...[...new Set([...withTwoSwapped(word), ...starts])].flatMap(startingWith),
    ];
  }

  function lookUp(word: string): Record<Likeness, number[][]> {
    const start = startingWith(word);
    const shortest = start.length > 0 ? OTHER_SPELLINGS_FROM_LENGTH : TYPO_FROM_LENGTH;
    const forgiven = word.length >= shortest && word.length <= TYPO_UP_TO_LENGTH && !/\d/.test(word);
    return { same: [byWord.get(word) ?? []], start, typo: forgiven ? oneTypoFrom(word) : [] };
  }

  return { add, lookUp };
}
