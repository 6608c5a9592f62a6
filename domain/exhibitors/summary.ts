import { wordsOfQuery } from '../search/words';
import { fold } from '../text/fold';
import type { Exhibitor } from './schemas';

/** A typo is rarely among a word's first letters, and a shorter start turns up everywhere. */
const STEM_LENGTH = 4;
const WORDS_OF_LEAD_IN = 2;

/** The line under a firm's name: its categories or, in a search, the words that it was found by. */
export function summaryOf({ name, categories, description }: Exhibitor, query = ''): string {
  const usual = categories.join(' · ') || description;
  const stem = wordsOfQuery(query)
    .map((word) => word.slice(0, STEM_LENGTH))
    .find((start) => start.length === STEM_LENGTH && !fold(name).includes(start));
  if (!stem) return usual;

  const hasStem = (text: string) => fold(text).includes(stem);
  const category = categories.find(hasStem);
  if (category) return [...new Set([category, ...categories])].join(' · ');
  if (!hasStem(description)) return usual;

  const words = description.split(/\s+/);
  const start = words.findIndex(hasStem) - WORDS_OF_LEAD_IN;
  return start > 0 ? `…${words.slice(start).join(' ')}` : description;
}
