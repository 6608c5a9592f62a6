import { relationOf } from '@brassard/domain/network/connections';
import { MAX_PEOPLE_QUERY_LENGTH } from '@brassard/domain/network/limits';
import type { Connection } from '@brassard/domain/network/schemas';
import { searchPeople } from '@brassard/domain/network/searchPeople';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { nameOf } from '~/components/network/personWords';
import { useSettled } from '~/hooks/useSettled';
import { usePeopleSearch } from '~/store/api/network/people';
import { useIsOnline } from '~/store/hooks';

const RELATIONS = ['incoming', 'accepted', 'outgoing'] as const;

/** One's own connections are searched on the phone, at once. The server adds other discoverable delegates. */
export function usePeopleGroups(connections: Connection[], query: string) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const wanted = query.trim().slice(0, MAX_PEOPLE_QUERY_LENGTH);
  const asked = useSettled(wanted);
  const remote = usePeopleSearch(isOnline ? asked : '');

  const { search, relations } = useMemo(() => {
    const people = connections.map(({ person }) => person).sort((a, b) => nameOf(a).localeCompare(nameOf(b)));
    return {
      search: searchPeople(people),
      relations: new Map(connections.map((connection) => [connection.person.id, relationOf(connection)])),
    };
  }, [connections]);
  const found = search.find(query);
  const others = (wanted && asked && isOnline && remote.data?.filter(({ id }) => !relations.has(id))) || [];
  const isLocalOnly = wanted !== '' && (!isOnline || remote.isError);

  return {
    groups: [
      ...RELATIONS.map((relation) => ({
        title: t(`network.connections.groups.${relation}`),
        items: found.filter(({ id }) => relations.get(id) === relation),
      })),
      { title: t('network.connections.groups.others'), items: others },
    ],
    isLocalOnly,
    isSearching: wanted !== '' && !isLocalOnly && (wanted !== asked || remote.isFetching),
  };
}
