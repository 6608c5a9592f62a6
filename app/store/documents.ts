import type { RecordChanges } from '@brassard/domain/sync/documents';
import type { Client } from './client';
import { isRefusal } from './errors';

export interface Snapshot<Data> {
  data: Data;
  etag?: string;
}

/** Something that the server holds and the phone keeps a copy of. */
export interface SavedDocument<Data> {
  /** Its name in storage and in the server's `changed` frames. */
  name: string;
  /** A large document is read from storage when first needed, so that the start does not wait for it. */
  deferred?: boolean;
  /** No screen opens without it, so it stays when a full phone needs room. */
  essential?: boolean;
  /** Its ETag is a revision to catch up from, which a write on the phone leaves valid. */
  incremental?: boolean;
  /** Returns `saved` itself when nothing has changed. */
  fetch(client: Client, saved: Snapshot<Data> | undefined): Promise<Snapshot<Data>>;
}

type Options = Pick<SavedDocument<unknown>, 'deferred' | 'essential'>;

/** A document that is fetched whole, unless its ETag still holds. */
export const wholeDocument = <Data>(name: string, path: string, options?: Options): SavedDocument<Data> => ({
  ...options,
  name,
  async fetch(client, saved) {
    const reply = await client.send<Data>({ method: 'GET', path, headers: { 'if-none-match': saved?.etag } });
    return reply.status === 304 && saved ? saved : { data: reply.body, etag: reply.headers.etag };
  },
});

/** A list of which only the changed records are fetched. The others keep their identity. It is in no order. */
export const recordsDocument = <Row extends { id: string }>(
  name: string,
  options?: Options,
): SavedDocument<Row[]> => ({
  ...options,
  name,
  incremental: true,
  async fetch(client, saved) {
    const fetchWhole = () => wholeDocument<Row[]>(name, `/${name}`).fetch(client, undefined);
    if (!saved?.etag) return fetchWhole();
    try {
      const { status, headers, body } = await client.send<RecordChanges<Row>>({
        method: 'GET',
        path: `/${name}/changes`,
        query: { since: saved.etag },
        headers: { 'if-none-match': saved.etag },
      });
      return status === 304 ? saved : { data: withChanges(saved.data, body), etag: headers.etag };
    } catch (error) {
      // After a restore, the server does not know our revision.
      if (isRefusal(error)) return fetchWhole();
      throw error;
    }
  },
});

function withChanges<Row extends { id: string }>(
  rows: Row[],
  { changed, removedIds }: RecordChanges<Row>,
): Row[] {
  if (changed.length + removedIds.length === 0) return rows;
  const byId = new Map(rows.map((row) => [row.id, row]));
  for (const row of changed) byId.set(row.id, row);
  for (const id of removedIds) byId.delete(id);
  return [...byId.values()];
}
