import { hash } from 'node:crypto';

/** A number from 0 up to 1 that looks random, but is the same for the same words at every start. */
export const chance = (...words: string[]): number =>
  hash('sha1', words.join(), 'buffer').readUInt32BE() / 2 ** 32;
