import { createSearch, type Search } from '../search/createSearch';
import { boothKey } from '../venue/links';
import { sortByName } from './alphabet';
import { SPONSOR_TIERS } from './tiers';
import type { Booth, Exhibitor } from './schemas';

export interface Directory {
  /** In no order. */
  all: readonly Exhibitor[];
  exhibitor(id: string | null | undefined): Exhibitor | undefined;
  sorted: readonly Exhibitor[];
  /** From platinum down, and by name within a tier. */
  sponsors: readonly Exhibitor[];
  search: Search<Exhibitor>;
}

/** What a search reads of a firm, from the most telling to the least. */
export const SEARCHED_FIELDS: ((firm: Exhibitor) => string)[] = [
  ({ name }) => name,
  ({ booths }) => booths.map(({ code }) => code).join(', '),
  ({ categories }) => categories.join(', '),
  ({ description }) => description,
];

/** Each view is worked out when first read, so a screen that wants one firm does not sort thousands. */
export function indexDirectory(all: readonly Exhibitor[]): Directory {
  let byId: Map<string, Exhibitor> | undefined;
  const views: Partial<Directory> = {};
  return {
    all,
    exhibitor: (id) => (byId ??= new Map(all.map((firm) => [firm.id, firm]))).get(id ?? ''),
    get sorted() {
      return (views.sorted ??= sortByName(all));
    },
    get sponsors() {
      return (views.sponsors ??= SPONSOR_TIERS.flatMap((tier) =>
        sortByName(all.filter(({ sponsorTier }) => sponsorTier === tier)),
      ));
    },
    get search() {
      return (views.search ??= createSearch(this.sorted, SEARCHED_FIELDS));
    },
  };
}

/** Every firm on a stand, such as a national pavilion. The same code in another hall is another stand. */
export function firmsOnStand({ sorted }: Directory, stand: Booth): Exhibitor[] {
  if (stand.code === '') return [];
  const key = boothKey(stand);
  return sorted.filter(({ booths }) =>
    booths.some((booth) => booth.hallId === stand.hallId && boothKey(booth) === key),
  );
}
