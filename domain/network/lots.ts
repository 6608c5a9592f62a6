const LOT_BITS = 23;

/** How many different lots there are. A score times this still fits a small integer. */
export const LOTS = 2 ** LOT_BITS;

/** FNV-1a. */
export function seedOf(text: string): number {
  let seed = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) seed = Math.imul(seed ^ text.charCodeAt(at), 0x01000193);
  return seed;
}

/** A number that looks random but is always the same for these two, so an order drawn by lot stays put. */
export function drawLot(drawer: number, entry: number): number {
  let mixed = drawer ^ Math.imul(entry, 0x9e3779b1);
  mixed = Math.imul(mixed ^ (mixed >>> 16), 0x85ebca6b);
  mixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
  return mixed >>> (32 - LOT_BITS);
}
