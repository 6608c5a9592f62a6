import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/EmptyState';
import { SearchBox } from '~/components/form/SearchBox';
import { Screen } from '~/components/Screen';
import { AboveList, ConsoleList, ListFilter } from '~/components/staff/ConsoleList';
import { LogCard } from '~/components/staff/LogCard';
import { namedOptions } from '~/components/staff/namedOptions';
import { useLogAuthors, useStaffLog } from '~/store/api/staffConsole';
import { Loaded } from '../Loaded';
import { NoMatch } from './parts/NothingListed';
import { useLogWording } from './parts/useLogWording';

export function LogScreen() {
  const { t } = useTranslation();
  const [q, setQuery] = useState('');
  const [staffId, setStaffId] = useState('');
  const authors = useLogAuthors().data ?? [];
  const log = useStaffLog(q, staffId || undefined);
  const inWords = useLogWording();

  return (
    <Screen title={t('staff.menu.log')} scroll={false} width="wide">
      <AboveList>
        <SearchBox label={t('staff.log.search')} value={q} onChange={setQuery} />
      </AboveList>
      {authors.length > 1 && (
        <ListFilter
          options={namedOptions(authors, t('staff.log.everyone'))}
          value={staffId}
          onChange={setStaffId}
        />
      )}
      <Loaded from={log} padded>
        {(entries) => (
          <ConsoleList
            key={staffId + q}
            items={entries}
            empty={
              q ? (
                <NoMatch />
              ) : (
                <EmptyState icon="history" title={t('staff.log.empty')} message={t('staff.log.emptyHint')} />
              )
            }
            onEndReached={log.loadMore}
            row={(entry) => <LogCard {...inWords(entry)} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}
