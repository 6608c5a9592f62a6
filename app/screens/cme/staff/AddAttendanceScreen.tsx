import type { Registrant } from '@brassard/domain/staff/registrants';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '~/components/form/ActionButton';
import { Screen } from '~/components/Screen';
import { ListScreen } from '~/components/staff/ListScreen';
import { ListTools } from '~/components/staff/ListTools';
import { personListing } from '~/components/staff/personListing';
import { RecordList } from '~/components/staff/RecordList';
import { useParams } from '~/navigation/hooks';
import { Loaded } from '~/screens/Loaded';
import { NoMatch } from '~/screens/staff/parts/NothingListed';
import { useWorkshop } from '~/store/api/cmeStaff';
import { useRegistrants } from '~/store/api/staffConsole';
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
    <ListScreen title={t('cme.staff.addByHand')}>
      <ListTools
        search={{ label: t('cme.staff.searchPeople'), value: query, onChange: setQuery, autoFocus: true }}
      />
      <Loaded from={found} padded>
        {(people) => (
          <RecordList
            {...personListing<Registrant>(t)}
            data={people}
            subject={query}
            tags={({ withdrawn }) => [withdrawn && { tone: 'red', label: t('cme.staff.badge.withdrawn') }]}
            onOpen={choose}
            onEndReached={found.loadMore}
            ListEmptyComponent={<NoMatch />}
          />
        )}
      </Loaded>
    </ListScreen>
  );
}
