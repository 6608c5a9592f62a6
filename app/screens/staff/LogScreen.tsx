import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/EmptyState';
import { ConsoleList } from '~/components/staff/ConsoleList';
import { ListScreen } from '~/components/staff/ListScreen';
import { ListTools } from '~/components/staff/ListTools';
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
  const options = namedOptions(authors.length > 1 ? authors : [], t('staff.log.everyone'));

  return (
    <ListScreen title={t('staff.menu.log')}>
      <ListTools
        search={{ label: t('staff.log.search'), value: q, onChange: setQuery }}
        filter={{ options, value: staffId, onChange: setStaffId }}
      />
      <Loaded from={log} padded>
        {(entries) => (
          <ConsoleList
            subject={staffId + q}
            data={entries}
            ListEmptyComponent={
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
    </ListScreen>
  );
}
