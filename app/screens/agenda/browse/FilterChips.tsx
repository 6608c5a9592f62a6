import { filterSessions, hasFilters, NO_FILTERS, type SessionFilters } from '@brassard/domain/agenda/filters';
import type { Programme } from '@brassard/domain/agenda/programme';
import type { Session } from '@brassard/domain/agenda/schemas';
import { dotted } from '@brassard/domain/text/dotted';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '~/components/Chip';
import type { Option } from '~/components/options';
import { OptionSheet } from '~/components/OptionSheet';
import { useCongress } from '~/store/api/congress';

const FACETS = ['track', 'stage'] as const;
type Facet = (typeof FACETS)[number];

interface FilterChipsProps {
  programme: Programme;
  /** The sessions that the counts in the sheets are of. */
  among: readonly Session[];
  filters: SessionFilters;
  onChange(filters: SessionFilters): void;
}

export const FilterChips = memo(function FilterChips({
  programme,
  among,
  filters,
  onChange,
}: FilterChipsProps) {
  const { t } = useTranslation();
  const congress = useCongress();
  const [open, setOpen] = useState<Facet>();

  function optionsOf(facet: Facet): Option[] {
    const field = `${facet}Id` as const;
    const inUse = new Set(programme.sessions.map((session) => session[field]));
    const counts = new Map<string | null, number>();
    for (const session of filterSessions(among, { ...filters, [`${field}s`]: [] })) {
      counts.set(session[field], (counts.get(session[field]) ?? 0) + 1);
    }
    return programme[`${facet}s`]
      .filter(({ id }) => inUse.has(id))
      .map(({ id, name }) => {
        const hallName = congress.hall(congress.stage(id)?.hallId)?.name;
        return {
          value: id,
          label: name,
          detail: hallName === name ? undefined : hallName,
          count: counts.get(id) ?? 0,
        };
      });
  }

  return (
    <>
      {FACETS.map((facet) => {
        const chosen = filters[`${facet}Ids`].length;
        return (
          <Chip
            key={facet}
            kind="menu"
            label={dotted(t(`agenda.filters.${facet}`), chosen > 0 && String(chosen))}
            selected={chosen > 0}
            onPress={() => setOpen(facet)}
          />
        );
      })}
      <Chip
        label={t('agenda.filters.cme')}
        selected={filters.cmeOnly}
        onPress={() => onChange({ ...filters, cmeOnly: !filters.cmeOnly })}
      />
      {hasFilters(filters) && (
        <Chip kind="button" icon="close" label={t('common.clear')} onPress={() => onChange(NO_FILTERS)} />
      )}
      {open && (
        <OptionSheet
          multiple
          title={t(`agenda.filters.${open}`)}
          options={optionsOf(open)}
          selected={filters[`${open}Ids`]}
          onChange={(ids) => onChange({ ...filters, [`${open}Ids`]: ids })}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
});
