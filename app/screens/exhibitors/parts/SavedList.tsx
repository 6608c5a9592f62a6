import { SEARCHED_FIELDS } from '@brassard/domain/exhibitors/directory';
import { stageOf, VISIT_STAGES, type ListedVisit } from '@brassard/domain/exhibitors/visits';
import { createSearch } from '@brassard/domain/search/createSearch';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '~/components/EmptyState';
import { GroupedList } from '~/components/GroupedList';
import { LabelledMeter } from '~/components/Meter';
import { NoMatch, SearchBar } from '~/components/exhibitors/SearchBar';
import { Row } from '~/components/Stack';
import { space } from '~/theme';
import { ExportVisitsButton } from './ExportVisitsButton';
import { VisitCard } from './VisitCard';
import { WalkBanner } from './WalkBanner';

const searchIn = (listed: ListedVisit[]) =>
  createSearch(listed, [
    ({ name }) => name,
    ({ visit }) => visit.note,
    ({ firm }) => (firm ? SEARCHED_FIELDS.map((read) => read(firm)).join(', ') : ''),
  ]);

export function SavedList({ listed, onBrowse }: { listed: ListedVisit[]; onBrowse(): void }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const found = useMemo(() => searchIn(listed), [listed]).find(query);

  if (listed.length === 0) {
    return (
      <ScrollView>
        <EmptyState
          icon="bookmark-outline"
          title={t('exhibitors.saved.empty.title')}
          message={t('exhibitors.saved.empty.message')}
          action={{ label: t('exhibitors.browse'), onPress: onBrowse }}
        />
      </ScrollView>
    );
  }

  const groups = VISIT_STAGES.map((stage) => ({
    title: t(`exhibitors.saved.stages.${stage}`),
    items: found.filter(({ visit }) => stageOf(visit) === stage),
  }));
  const progress = {
    done: listed.filter(({ visit }) => visit.visited).length,
    total: listed.length,
  };
  const header = (
    <>
      <WalkBanner />
      <Row wrap gap="lg" style={styles.progress}>
        <LabelledMeter label={t('exhibitors.saved.progress', progress)} {...progress} />
        <ExportVisitsButton listed={listed} />
      </Row>
    </>
  );

  return (
    <>
      <SearchBar label={t('exhibitors.searchSaved')} value={query} onChange={setQuery} />
      <GroupedList
        groups={groups}
        keyOf={({ id }) => id}
        subject={query}
        ListHeaderComponent={query.trim() === '' ? header : null}
        ListEmptyComponent={<NoMatch onClear={() => setQuery('')} />}
      >
        {(entry) => <VisitCard {...entry} />}
      </GroupedList>
    </>
  );
}

const styles = StyleSheet.create({ progress: { paddingTop: space.sm, paddingLeft: space.xs } });
