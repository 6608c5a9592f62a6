import { filterSessions, type SessionFilters } from '@brassard/domain/agenda/filters';
import type { Programme } from '@brassard/domain/agenda/programme';
import type { Session } from '@brassard/domain/agenda/schemas';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '~/components/OptionSheet';
import { useCongress } from '~/store/api/congress';

export type Facet = 'track' | 'stage';

interface FacetSheetProps {
  facet: Facet;
  programme: Programme;
  /** The sessions that the counts are of. */
  among: readonly Session[];
  filters: SessionFilters;
  onChange(filters: SessionFilters): void;
  onClose(): void;
}

/** The tracks or the stages to filter by, each with its count. */
export function FacetSheet({ facet, programme, among, filters, onChange, onClose }: FacetSheetProps) {
  const { t } = useTranslation();
  const congress = useCongress();
  const field = `${facet}Id` as const;
  const inUse = new Set(programme.sessions.map((session) => session[field]));
  const counts = new Map<string | null, number>();
  for (const session of filterSessions(among, { ...filters, [`${field}s`]: [] })) {
    counts.set(session[field], (counts.get(session[field]) ?? 0) + 1);
  }
  const options = programme[`${facet}s`]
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

  return (
    <OptionSheet
      multiple
      title={t(`agenda.filters.${facet}`)}
      options={options}
      selected={filters[`${field}s`]}
      onChange={(ids) => onChange({ ...filters, [`${field}s`]: ids })}
      onClose={onClose}
    />
  );
}
