import type { Directory } from '@brassard/domain/exhibitors/directory';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBox } from '~/components/form/SearchBox';
import { Screen } from '~/components/Screen';
import { AboveList, ConsoleList } from '~/components/staff/ConsoleList';
import { ConsoleRow } from '~/components/staff/ConsoleRow';
import { useSearch } from '~/hooks/useSearch';
import { useGo } from '~/navigation/hooks';
import { useExhibitors } from '~/store/api/exhibitors';
import { FirmLogo } from '../exhibitors/parts/FirmLogo';
import { Loaded } from '../Loaded';
import { NoMatch, NotImported } from './parts/NothingListed';

function FirmList({ directory }: { directory: Directory }) {
  const { t } = useTranslation();
  const go = useGo();
  const [query, setQuery] = useState('');
  const { results } = useSearch(directory.search, query);
  return (
    <>
      <AboveList>
        <SearchBox label={t('exhibitors.search')} value={query} onChange={setQuery} />
      </AboveList>
      <ConsoleList
        key={query}
        items={query.trim() ? results : directory.sorted}
        empty={<NoMatch />}
        row={(firm) => (
          <ConsoleRow
            leading={<FirmLogo firm={firm} size={40} />}
            title={firm.name}
            facts={[firm.booths.flatMap(({ code }) => code || []).join(', ') || t('staff.exhibitor.noBooth')]}
            tags={[
              firm.sponsorTier !== 'none' && {
                label: t(`exhibitors.tiers.${firm.sponsorTier}`),
                tone: 'navy',
              },
            ]}
            onPress={() => go('StaffExhibitor', { id: firm.id })}
          />
        )}
      />
    </>
  );
}

export function ExhibitorsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('staff.menu.exhibitors')} scroll={false} width="wide">
      <Loaded from={useExhibitors()} padded>
        {(directory) =>
          directory.all.length > 0 ? <FirmList directory={directory} /> : <NotImported kind="exhibitors" />
        }
      </Loaded>
    </Screen>
  );
}
