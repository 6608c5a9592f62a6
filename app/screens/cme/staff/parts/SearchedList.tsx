import type { Attendee } from '@brassard/domain/cme/staffSchemas';
import { createSearch } from '@brassard/domain/search/createSearch';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/EmptyState';
import { SearchBox } from '~/components/form/SearchBox';
import type { Option } from '~/components/options';
import { AboveList, ConsoleList, ListFilter } from '~/components/staff/ConsoleList';
import { useSearch } from '~/hooks/useSearch';

export const ATTENDEE_FIELDS: ((person: Omit<Attendee, 'registrantId'>) => string)[] = [
  ({ name }) => name,
  ({ badgeNumber }) => badgeNumber,
  ({ organisation }) => organisation,
];

interface SearchedListProps<Item> {
  items: Item[];
  searchLabel: string;
  /** Must keep its identity, or the list is indexed again. */
  fields: ((item: Item) => string)[];
  filters: (Option & { keeps(item: Item): boolean })[];
  firstFilter?: string;
  row(item: Item): ReactElement;
  /** Shown when there are no items at all. */
  empty: ReactElement;
}

const ALL = 'all';

export function SearchedList<Item extends { id: string }>(props: SearchedListProps<Item>) {
  const { items, searchLabel, fields, filters, firstFilter = ALL, row, empty } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [chosen, choose] = useState(firstFilter);
  const search = useMemo(() => createSearch(items, fields), [items, fields]);
  const { results, isComplete } = useSearch(search, query);
  const useful = filters.filter(({ keeps }) => items.some(keeps));
  const filter = useful.find(({ value }) => value === chosen);

  if (items.length === 0) return empty;
  return (
    <>
      <AboveList>
        <SearchBox label={searchLabel} value={query} onChange={setQuery} />
      </AboveList>
      {useful.length > 0 && (
        <ListFilter
          options={[{ value: ALL, label: t('cme.staff.all') }, ...useful]}
          value={filter?.value ?? ALL}
          onChange={choose}
        />
      )}
      <ConsoleList
        items={filter ? results.filter(filter.keeps) : results}
        row={row}
        empty={<EmptyState icon="magnify" title={t(isComplete ? 'common.noOptions' : 'common.loading')} />}
      />
    </>
  );
}
