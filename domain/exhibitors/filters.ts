import type { Exhibitor } from './schemas';

export const FACETS = ['hall', 'category', 'country'] as const;
export type Facet = (typeof FACETS)[number];

/** A firm passes with any chosen value of a facet, and must pass every facet that has a choice. */
export type Filters = Record<Facet, string[]>;
export const NO_FILTERS: Filters = { hall: [], category: [], country: [] };

const VALUES_OF: Record<Facet, (firm: Exhibitor) => string[]> = {
  hall: ({ booths }) => [...new Set(booths.flatMap(({ hallId }) => hallId ?? []))],
  category: ({ categories }) => categories,
  country: ({ country }) => (country ? [country] : []),
};

export const facetsInUse = (filters: Filters): Facet[] => FACETS.filter((facet) => filters[facet].length > 0);

/** The facets that any firm has a value for. */
export const facetsOf = (firms: readonly Exhibitor[]): Facet[] =>
  FACETS.filter((facet) => firms.some((firm) => VALUES_OF[facet](firm).length > 0));

export const applyFilters = (firms: readonly Exhibitor[], filters: Filters): readonly Exhibitor[] =>
  facetsInUse(filters).reduce(
    (passed, facet) =>
      passed.filter((firm) => VALUES_OF[facet](firm).some((value) => filters[facet].includes(value))),
    firms,
  );

/**
 * How many firms each value of a facet would show, given the other facets' choices. A chosen value is listed
 * even with none, so that it can be unchosen.
 */
export function countValues(
  firms: readonly Exhibitor[],
  facet: Facet,
  filters = NO_FILTERS,
): Map<string, number> {
  const counts = new Map(filters[facet].map((value) => [value, 0]));
  for (const firm of applyFilters(firms, { ...filters, [facet]: [] })) {
    for (const value of VALUES_OF[facet](firm)) counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return counts;
}
