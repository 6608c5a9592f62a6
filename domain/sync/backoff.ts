/** Doubles with each failure up to `maxMs`. The random half keeps a hall of phones from retrying together. */
export const backoffDelay = (failures: number, firstMs: number, maxMs: number): number =>
  Math.min(maxMs, firstMs * 2 ** (failures - 1)) * (0.5 + Math.random() / 2);
