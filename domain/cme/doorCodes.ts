export const DOOR_CODE_LENGTH = 6;

/** Leaves out whatever can be read as something else: 0 O D Q, 1 I L, 2 Z, 5 S, 6 G, 8 B, U V. */
export const DOOR_CODE_ALPHABET = 'ACEFHJKMNPRTWXY3479';

const CODE = `[${DOOR_CODE_ALPHABET}]{${DOOR_CODE_LENGTH}}`;
const BARE_CODE = new RegExp(`^${CODE}$`);
const DOOR_LINK = new RegExp(`/check-in\\?sessionId=([0-9a-f-]{36})&code=(${CODE})$`);

/** `randomBelow` must be fit for secrets. */
export const newDoorCode = (randomBelow: (limit: number) => number): string =>
  Array.from({ length: DOOR_CODE_LENGTH }, () =>
    DOOR_CODE_ALPHABET.charAt(randomBelow(DOOR_CODE_ALPHABET.length)),
  ).join('');

/** Case, spaces and hyphens mean nothing in a typed code. */
export const tidyDoorCode = (typed: string): string => typed.replace(/[\s-]/g, '').toUpperCase();

/** What a door's QR holds. It is a link, so that a phone's own camera also leads to check-in. */
export const doorLink = (publicUrl: string, sessionId: string, code: string): string =>
  `${publicUrl}/app/check-in?sessionId=${sessionId}&code=${code}`;

export interface DoorReading {
  code: string;
  /** A typed code names no workshop. */
  sessionId: string | null;
}

/** Reads what was scanned or typed. Anything that cannot be one of our codes gives null. */
export function readDoor(text: string): DoorReading | null {
  const [, sessionId = null, code = tidyDoorCode(text)] = DOOR_LINK.exec(text) ?? [];
  return BARE_CODE.test(code) ? { code, sessionId } : null;
}
