import { createSearch } from '@brassard/domain/search/createSearch';
import { dotted } from '@brassard/domain/text/dotted';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '~/components/options';
import { ListTools } from '~/components/staff/ListTools';
import { RecordList, type Listing } from '~/components/staff/RecordList';
import { useSearch } from '~/hooks/useSearch';
import { useFormat } from '~/locales/useFormat';
import { NoMatch } from './NothingListed';

export type ListFilter<Item> = Option & { keeps(item: Item): boolean };

interface SearchedListProps<Item> extends Listing<NoInfer<Item>> {
  items: readonly Item[];
  searchLabel: string;
  /** Must keep its identity, or the list is indexed again. */
  fields: ((item: NoInfer<Item>) => string)[];
  /** One that keeps nothing is not offered. */
  filters?: ListFilter<NoInfer<Item>>[];
  firstFilter?: string;
  /** Shown when there are no items at all. */
  empty: ReactElement;
}

const ALL = '';

/** A list that the device holds whole, and so searches and filters by itself. */
export function SearchedList<Item extends { id: string }>(props: SearchedListProps<Item>) {
  const { items, searchLabel, fields, filters, firstFilter = ALL, empty, ...listing } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const [chosen, choose] = useState(firstFilter);
  const search = useMemo(() => createSearch(items, fields), [items, fields]);
  const { results, isComplete } = useSearch(search, query);
  const offered = useMemo(() => filters?.filter(({ keeps }) => items.some(keeps)) ?? [], [filters, items]);
  const { value = ALL, keeps } = offered.find((filter) => filter.value === chosen) ?? {};
  const shown = keeps ? results.filter(keeps) : results;
  const options = [{ value: ALL, label: t('staff.all') }, ...offered].map((option) => ({
    value: option.value,
    label: dotted(option.label, option.value === value && format.number(shown.length)),
  }));

  function searchAll(text: string) {
    if (!query) choose(ALL);
    setQuery(text);
  }

  if (items.length === 0) return empty;
  return (
    <>
      <ListTools
        search={{ label: searchLabel, value: query, onChange: searchAll }}
        filter={{ options, value, onChange: choose }}
      />
      <RecordList
        {...listing}
        data={shown}
        subject={value + query}
        ListEmptyComponent={isComplete ? <NoMatch /> : null}
      />
    </>
  );
}
