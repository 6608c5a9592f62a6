import { sortByName } from '@brassard/domain/exhibitors/alphabet';
import {
  countValues,
  facetsInUse,
  NO_FILTERS,
  type Facet,
  type Filters,
} from '@brassard/domain/exhibitors/filters';
import type { Exhibitor } from '@brassard/domain/exhibitors/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '~/components/Chip';
import { OptionSheet } from '~/components/OptionSheet';
import { SideScroller } from '~/components/SideScroller';
import { useFormat } from '~/locales/useFormat';
import { useCongress } from '~/store/api/congress';

interface FilterChipsProps {
  facets: Facet[];
  /** What the search found, before any filter. The sheets count among these. */
  found: readonly Exhibitor[];
  filters: Filters;
  onChange(filters: Filters): void;
}

export function FilterChips({ facets, found, filters, onChange }: FilterChipsProps) {
  const { t } = useTranslation();
  const congress = useCongress();
  const [open, setOpen] = useState<Facet>();
  const nameOf: Record<Facet, (value: string) => string> = {
    hall: (id) => congress.hall(id)?.name ?? '',
    category: String,
    country: useFormat().country,
  };

  function chipLabel(facet: Facet): string {
    const [first, ...others] = filters[facet];
    if (first === undefined) return t(`exhibitors.filters.${facet}`);
    return others.length > 0
      ? `${t(`exhibitors.filters.${facet}`)} · ${filters[facet].length}`
      : nameOf[facet](first);
  }

  const optionsOf = (facet: Facet) =>
    sortByName(
      Array.from(countValues(found, facet, filters), ([value, count]) => ({
        value,
        count,
        name: nameOf[facet](value),
      })),
    ).map(({ name, ...option }) => ({ ...option, label: name }));

  return (
    <>
      <SideScroller>
        {facets.map((facet) => (
          <Chip
            key={facet}
            kind="menu"
            label={chipLabel(facet)}
            selected={filters[facet].length > 0}
            disabled={found.length === 0 && filters[facet].length === 0}
            onPress={() => setOpen(facet)}
          />
        ))}
        {facetsInUse(filters).length > 0 && (
          <Chip kind="button" icon="close" label={t('common.clear')} onPress={() => onChange(NO_FILTERS)} />
        )}
      </SideScroller>
      {open && (
        <OptionSheet
          multiple
          title={t(`exhibitors.filters.${open}`)}
          options={optionsOf(open)}
          selected={filters[open]}
          onChange={(values) => onChange({ ...filters, [open]: values })}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}
