import { hasFilters, NO_FILTERS } from '@brassard/domain/agenda/filters';
import { dotted } from '@brassard/domain/text/dotted';
import { memo } from 'react';
import { Chip } from '~/components/Chip';
import { KeptInView, SideScroller } from '~/components/SideScroller';
import { useRowTranslator } from '~/locales/useLanguage';
import type { Facet } from './FacetSheet';
import type { AgendaView } from './useAgendaView';

export const MineChip = memo(function MineChip({ isMine, setMine }: Pick<AgendaView, 'isMine' | 'setMine'>) {
  const t = useRowTranslator();
  return (
    <Chip
      label={t('agenda.mine')}
      icon={isMine ? 'star' : 'star-outline'}
      selected={isMine}
      onPress={() => setMine(!isMine)}
    />
  );
});

interface FacetChipProps {
  facet: Facet;
  chosen: number;
  onOpen(facet: Facet): void;
}

const FacetChip = memo(function FacetChip({ facet, chosen, onOpen }: FacetChipProps) {
  const t = useRowTranslator();
  return (
    <Chip
      kind="menu"
      label={dotted(t(`agenda.filters.${facet}`), chosen > 0 && String(chosen))}
      selected={chosen > 0}
      onPress={() => onOpen(facet)}
    />
  );
});

interface FilterChipsProps extends Pick<AgendaView, 'filters' | 'setFilters' | 'setMine'> {
  isSearching: boolean;
  onOpen(facet: Facet): void;
}

export const FilterChips = memo(function FilterChips({
  filters,
  setFilters,
  setMine,
  isSearching,
  onOpen,
}: FilterChipsProps) {
  const t = useRowTranslator();
  return (
    <SideScroller>
      {!isSearching && <MineChip isMine={false} setMine={setMine} />}
      <FacetChip facet="track" chosen={filters.trackIds.length} onOpen={onOpen} />
      <FacetChip facet="stage" chosen={filters.stageIds.length} onOpen={onOpen} />
      <KeptInView when={filters.cmeOnly}>
        <Chip
          label={t('agenda.filters.cme')}
          selected={filters.cmeOnly}
          onPress={() => setFilters({ ...filters, cmeOnly: !filters.cmeOnly })}
        />
      </KeptInView>
      {hasFilters(filters) && (
        <Chip kind="button" icon="close" label={t('common.clear')} onPress={() => setFilters(NO_FILTERS)} />
      )}
    </SideScroller>
  );
});
