import { REGISTRANT_GROUPS } from '@brassard/domain/staff/registrants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { SearchBox } from '~/components/form/SearchBox';
import { IconButton } from '~/components/IconButton';
import { Monogram } from '~/components/Monogram';
import { Screen } from '~/components/Screen';
import { AboveList, ConsoleList, ListFilter } from '~/components/staff/ConsoleList';
import { ConsoleRow } from '~/components/staff/ConsoleRow';
import { registrantTags } from '~/components/staff/registrantTags';
import { useGo, useParams } from '~/navigation/hooks';
import { useRegistrants } from '~/store/api/staff';
import { Loaded } from '../Loaded';
import { NoMatch } from './parts/NothingListed';

export function RegistrantsScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const show = useParams<'StaffRegistrants'>()?.show;
  const [q, setQuery] = useState('');
  const [group, setGroup] = useState(REGISTRANT_GROUPS.find((name) => name === show) ?? 'everyone');
  const registrants = useRegistrants({ q, group });
  const add = (
    <IconButton
      icon="account-plus-outline"
      label={t('staff.walkIn.title')}
      onPress={() => go('StaffWalkIn')}
    />
  );

  function searchEveryone(text: string) {
    if (!q) setGroup('everyone');
    setQuery(text);
  }

  return (
    <Screen title={t('staff.menu.registrants')} actions={add} scroll={false} width="wide">
      <AboveList>
        <SearchBox label={t('staff.registrants.search')} value={q} onChange={searchEveryone} />
      </AboveList>
      <ListFilter
        options={REGISTRANT_GROUPS.map((value) => ({ value, label: t(`staff.registrants.groups.${value}`) }))}
        value={group}
        onChange={setGroup}
      />
      {group === 'console' && (
        <AboveList>
          <Callout message={t('staff.registrants.rightsHint')} />
        </AboveList>
      )}
      <Loaded from={registrants} padded>
        {(items) => (
          <ConsoleList
            key={group + q}
            items={items}
            empty={<NoMatch />}
            onEndReached={registrants.loadMore}
            row={(person) => (
              <ConsoleRow
                leading={<Monogram name={person.name} size={40} />}
                title={person.name}
                facts={[person.email, person.badgeNumber]}
                tags={registrantTags(person, t)}
                onPress={() => go('StaffRegistrant', { id: person.id })}
              />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
