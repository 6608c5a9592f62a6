import type { Connection, Person } from '@brassard/domain/network/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/EmptyState';
import { SearchBox } from '~/components/form/SearchBox';
import { GroupedList } from '~/components/GroupedList';
import { Skeleton } from '~/components/Skeleton';
import { Column } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { useConnections } from '~/store/api/network/connections';
import { space } from '~/theme';
import { Loaded } from '../../Loaded';
import { PersonCard } from './PersonCard';
import { usePeopleGroups } from './usePeopleGroups';
import { useSeeMatches } from './useSeeMatches';

function Results({ connections, query }: { connections: Connection[]; query: string }) {
  const { t } = useTranslation();
  const seeMatches = useSeeMatches();
  const { groups, isLocalOnly, isSearching } = usePeopleGroups(connections, query);
  const nobody = query.trim() ? (
    <EmptyState
      icon="account-search-outline"
      title={t('network.connections.notFound')}
      message={t('network.person.goneHint')}
    />
  ) : (
    <EmptyState
      icon="account-multiple-plus-outline"
      title={t('network.connections.none')}
      message={t('network.connections.noneHint')}
      action={seeMatches}
    />
  );
  return (
    <GroupedList<Person>
      subject={query}
      groups={groups}
      keyOf={({ id }) => id}
      gap="sm"
      ListHeaderComponent={
        isLocalOnly ? (
          <Txt size="small" colour="amber" style={{ marginVertical: space.xs }}>
            {t('network.connections.searchOffline')}
          </Txt>
        ) : null
      }
      ListEmptyComponent={isSearching ? <Skeleton cards={2} /> : nobody}
    >
      {(person) => <PersonCard person={person} />}
    </GroupedList>
  );
}

export function ConnectionsPage({ autoFocus }: { autoFocus?: boolean }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <>
      <Column style={{ paddingHorizontal: space.lg, paddingTop: space.md }}>
        <SearchBox
          label={t('network.connections.search')}
          value={query}
          onChange={setQuery}
          autoFocus={autoFocus}
        />
      </Column>
      <Loaded from={useConnections()} padded>
        {(connections) => <Results connections={connections} query={query} />}
      </Loaded>
    </>
  );
}
