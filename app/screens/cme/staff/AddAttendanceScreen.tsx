import type { Registrant } from '@brassard/domain/staff/registrants';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/EmptyState';
import { ActionButton } from '~/components/form/ActionButton';
import { SearchBox } from '~/components/form/SearchBox';
import { Monogram } from '~/components/Monogram';
import { Screen } from '~/components/Screen';
import { AboveList, ConsoleList } from '~/components/staff/ConsoleList';
import { ConsoleRow } from '~/components/staff/ConsoleRow';
import { useParams } from '~/navigation/hooks';
import { Loaded } from '~/screens/Loaded';
import { useWorkshop } from '~/store/api/cmeStaff';
import { useRegistrants } from '~/store/api/staff';
import { WorkshopSummary } from '../parts/WorkshopSummary';
import { AddForm } from './parts/AddForm';
import { AttendeeCard } from './parts/AttendeeCard';
import { useReason } from './parts/useReason';

/** It returns to the search after each person, because staff often work down a paper list. */
export function AddAttendanceScreen() {
  const { t } = useTranslation();
  const workshop = useWorkshop(useParams<'StaffAddAttendance'>().id, useIsFocused());
  const [query, setQuery] = useState('');
  const [person, choose] = useState<Registrant>();
  const found = useRegistrants({ q: query });
  const reason = useReason(t('cme.staff.addReasonHint'));

  function nextPerson() {
    choose(undefined);
    setQuery('');
  }

  const row = (one: Registrant) => (
    <ConsoleRow
      title={one.name}
      leading={<Monogram name={one.name} />}
      facts={[one.organisation, one.badgeNumber]}
      tags={[one.withdrawn && { tone: 'red', label: t('cme.staff.badge.withdrawn') }]}
      onPress={() => choose(one)}
    />
  );

  return person ? (
    <Screen title={t('cme.staff.addByHand')}>
      <AttendeeCard person={person} />
      <Loaded from={workshop}>
        {(loaded) => (
          <>
            <WorkshopSummary workshop={loaded} />
            <AddForm workshop={loaded} registrantId={person.id} reason={reason} onAdded={nextPerson} />
          </>
        )}
      </Loaded>
      <ActionButton label={t('cme.staff.someoneElse')} look="plain" onPress={() => choose(undefined)} />
    </Screen>
  ) : (
    <Screen title={t('cme.staff.addByHand')} scroll={false}>
      <AboveList>
        <SearchBox label={t('cme.staff.searchPeople')} value={query} onChange={setQuery} autoFocus />
      </AboveList>
      <Loaded from={found} padded>
        {(people) => (
          <ConsoleList
            items={people}
            row={row}
            onEndReached={found.loadMore}
            empty={<EmptyState icon="magnify" title={t('common.noOptions')} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}
