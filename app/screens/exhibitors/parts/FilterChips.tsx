import { sortByName } from '@brassard/domain/exhibitors/alphabet';
import {
  countValues,
  facetsInUse,
  NO_FILTERS,
  type Facet,
  type Filters,
} from '@brassard/domain/exhibitors/filters';
import type { Exhibitor } from '@brassard/domain/exhibitors/schemas';
import { memo, useState } from 'react';
import { Chip } from '~/components/Chip';
import { OptionSheet } from '~/components/OptionSheet';
import { KeptInView, SideScroller } from '~/components/SideScroller';
import { useFormat } from '~/locales/useFormat';
import { useRowTranslator } from '~/locales/useLanguage';
import { useCongress } from '~/store/api/congress';

interface FilterChipsProps {
  facets: Facet[];
  /** What the search found, before any filter. The sheets count among these. */
  found: readonly Exhibitor[];
  filters: Filters;
  onChange(filters: Filters): void;
}

function useValueNames(): Record<Facet, (value: string) => string> {
  const congress = useCongress();
  return { hall: (id) => congress.hall(id)?.name ?? '', category: String, country: useFormat().country };
}

interface ChipsProps extends Omit<FilterChipsProps, 'found'> {
  foundNothing: boolean;
  onOpen(facet: Facet): void;
}

/** Apart from the sheet, so that each key of a search does not redraw them. */
const Chips = memo(function Chips({ facets, filters, foundNothing, onChange, onOpen }: ChipsProps) {
  const t = useRowTranslator();
  const nameOf = useValueNames();

  function chipLabel(facet: Facet): string {
    const [first, ...others] = filters[facet];
    if (first === undefined) return t(`exhibitors.filters.${facet}`);
    return others.length > 0
      ? `${t(`exhibitors.filters.${facet}`)} · ${filters[facet].length}`
      : nameOf[facet](first);
  }

  return (
    <SideScroller>
      {facets.map((facet) => (
        <KeptInView key={facet} when={filters[facet].length > 0}>
          <Chip
            kind="menu"
            label={chipLabel(facet)}
            selected={filters[facet].length > 0}
            disabled={foundNothing && filters[facet].length === 0}
            onPress={() => onOpen(facet)}
          />
        </KeptInView>
      ))}
      {facetsInUse(filters).length > 0 && (
        <Chip kind="button" icon="close" label={t('common.clear')} onPress={() => onChange(NO_FILTERS)} />
      )}
    </SideScroller>
  );
});

export function FilterChips({ found, ...chips }: FilterChipsProps) {
  const { filters, onChange } = chips;
  const t = useRowTranslator();
  const nameOf = useValueNames();
  const [open, setOpen] = useState<Facet>();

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
      <Chips {...chips} foundNothing={found.length === 0} onOpen={setOpen} />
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
