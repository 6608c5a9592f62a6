import { createSearch, type Search } from '../search/createSearch';
import type { Person } from './schemas';

export const searchPeople = <Entry extends Pick<Person, 'name' | 'organisation'>>(
  people: Entry[],
): Search<Entry> => createSearch(people, [({ name }) => name ?? '', ({ organisation }) => organisation]);
