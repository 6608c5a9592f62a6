export const MAX_KEPT_CLASHES = 100;

export const MAX_SESSION_NOTE_LENGTH = 10_000;
