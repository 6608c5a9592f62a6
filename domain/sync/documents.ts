/** What `GET /<document>/changes?since=<ETag>` answers. */
export interface RecordChanges<Row> {
  changed: Row[];
  removedIds: string[];
}

export interface Frame {
  type: string;
}

/** Tells a phone which of its saved documents are out of date. */
export interface ChangedFrame extends Frame {
  type: 'changed';
  documents: string[];
  /** Phones spread their requests over this many milliseconds, so that a crowd does not ask at once. */
  spreadMs: number;
}

/** Answers `{ type: "auth", token, since }`. Without a `since`, which is null at first, it has no other fields. */
export interface ReadyFrame extends Frame {
  type: 'ready';
  /** What to give as `since` on the next socket. */
  mark?: string;
  /** The documents that may have changed since then. Absent when the server cannot tell: then any may have. */
  documents?: string[];
}

/** The socket's close code for a token that is not, or no longer, valid. */
export const CLOSE_SIGNED_OUT = 4401;

/** On every reply of ours, so that the app can tell one from a captive portal's or a proxy's. */
export const SERVER_HEADER = 'x-brassard';

/** A download's size in bytes, which compression on the way leaves true. */
export const SIZE_HEADER = 'x-brassard-size';

/** `<write id> <try>` on each request of the outbox. The first try is 0, and later ones have higher numbers. */
export const WRITE_HEADER = 'x-brassard-write';
