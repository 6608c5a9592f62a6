import { SEARCHED_FIELDS, type Directory } from '@brassard/domain/exhibitors/directory';
import { SPONSOR_TIERS } from '@brassard/domain/exhibitors/tiers';
import type { Exhibitor, SponsorTier } from '@brassard/domain/exhibitors/schemas';
import { createSearch } from '@brassard/domain/search/createSearch';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/EmptyState';
import { GroupedList } from '~/components/GroupedList';
import { NoMatch, SearchBar } from '~/components/exhibitors/SearchBar';
import { Excerpt } from '~/components/largeText';
import { useSearch } from '~/hooks/useSearch';
import { FirmFrame } from './FirmFrame';
import { FirmSummary } from './FirmSummary';

/** The higher the tier, the larger the logo and the more lines of description. */
const PROMINENCE: Partial<Record<SponsorTier, { logoSize: number; nameSize?: 'heading'; lines?: number }>> = {
  platinum: { logoSize: 92, nameSize: 'heading', lines: 4 },
  gold: { logoSize: 68, lines: 2 },
  silver: { logoSize: 52 },
  partner: { logoSize: 40 },
};

const SponsorCard = memo(function SponsorCard({ firm }: { firm: Exhibitor }) {
  const { lines, ...sizes } = { ...PROMINENCE[firm.sponsorTier] };
  return (
    <FirmFrame firm={firm}>
      <FirmSummary
        {...sizes}
        firm={firm}
        summary={lines ? firm.categories.join(' · ') : undefined}
        tags={null}
      />
      {lines && firm.description ? (
        <Excerpt size="small" lines={lines}>
          {firm.description}
        </Excerpt>
      ) : null}
    </FirmFrame>
  );
});

export const SponsorList = memo(function SponsorList({ directory }: { directory: Directory }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const search = useMemo(() => createSearch(directory.sponsors, SEARCHED_FIELDS), [directory]);
  const { results, isComplete } = useSearch(search, query);

  if (directory.sponsors.length === 0) {
    return (
      <EmptyState
        icon="handshake-outline"
        title={t('exhibitors.noSponsors.title')}
        message={t('exhibitors.noSponsors.message')}
      />
    );
  }
  const groups = SPONSOR_TIERS.map((tier) => ({
    title: t(`exhibitors.tierGroups.${tier}`),
    items: results.filter(({ sponsorTier }) => sponsorTier === tier),
  }));
  return (
    <>
      <SearchBar label={t('exhibitors.searchSponsors')} value={query} onChange={setQuery} />
      <GroupedList
        groups={groups}
        keyOf={({ id }) => id}
        subject={query}
        ListEmptyComponent={isComplete ? <NoMatch onClear={() => setQuery('')} /> : null}
      >
        {(firm) => <SponsorCard firm={firm} />}
      </GroupedList>
    </>
  );
});
