import { wordsOfQuery } from '../search/words';
import { fold } from '../text/fold';
import type { Exhibitor } from './schemas';

/** One typo leaves a word's start or its end whole. Fewer letters than this turn up everywhere. */
const STEM_LENGTH = 4;
const WORDS_OF_LEAD_IN = 2;

/** The line under a firm's name: its categories or, in a search, the words that it was found by. */
export function summaryOf({ name, categories, description }: Exhibitor, query = ''): string {
  const usual = categories.join(' · ') || description;
  const stem = wordsOfQuery(query)
    .filter((word) => word.length >= STEM_LENGTH)
    .map((word) => [word, word.slice(0, STEM_LENGTH), word.slice(-STEM_LENGTH)])
    .filter((parts) => !parts.some((part) => fold(name).includes(part)))
    .flat()
    .find((part) => fold(`${usual} ${description}`).includes(part));
  if (!stem) return usual;

  const hasStem = (text: string) => fold(text).includes(stem);
  const category = categories.find(hasStem);
  if (category) return [...new Set([category, ...categories])].join(' · ');

  const words = description.split(/\s+/);
  const start = words.findIndex(hasStem) - WORDS_OF_LEAD_IN;
  return start > 0 ? `…${words.slice(start).join(' ')}` : description;
}
