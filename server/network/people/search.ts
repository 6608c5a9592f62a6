import { setImmediate } from 'node:timers/promises';
import { searchPeople } from '@brassard/domain/network/searchPeople';
import type { Person } from '@brassard/domain/network/schemas';
import { MINUTE } from '@brassard/domain/time/durations';
import { LRUCache } from 'lru-cache';
import type { Db } from '../../database/connect';
import { databaseNow, readPeople, selectDiscoverable, sinceMargin } from './queries';

const RESULTS = 30;
/** More than are shown, because some may have left or blocked the viewer. */
const LEADS = 100;
const INDEX_LIFETIME = 2 * MINUTE;

type Entry = Pick<Person, 'id' | 'name' | 'organisation'>;

/** The index only supplies leads. Who is shown, and under what name, is read afresh for every search. */
export function createPeopleFinder(db: Db) {
  const selectEntries = () => selectDiscoverable(db).select<Entry[]>('id', 'name', 'organisation');

  const indexes = new LRUCache({
    max: 1,
    ttl: INDEX_LIFETIME,
    allowStale: true,
    async fetchMethod() {
      const builtAt = await databaseNow(db);
      const search = searchPeople(await selectEntries().orderBy('name'));
      while (!search.isIndexed()) await setImmediate(search.indexSlice());
      return { builtAt, search };
    },
  });

  return async function findPeople(viewerId: string, query: string): Promise<Person[]> {
    const { builtAt, search } = await indexes.forceFetch('everyone');
    const newer = searchPeople(await selectEntries().where('profileSavedAt', '>', sinceMargin(builtAt)));
    const leads = [search, newer].flatMap(({ find }) => find(query).slice(0, LEADS)).map(({ id }) => id);
    const shown = (await readPeople(db, viewerId, leads)).filter(
      ({ id, profile }) => profile && id !== viewerId,
    );
    return searchPeople(shown).find(query).slice(0, RESULTS);
  };
}
