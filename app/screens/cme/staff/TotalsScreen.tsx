import type { CmeTotal } from '@brassard/domain/cme/staffSchemas';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/EmptyState';
import { Monogram } from '~/components/Monogram';
import { Screen } from '~/components/Screen';
import { Row } from '~/components/Stack';
import { ConsoleRow } from '~/components/staff/ConsoleRow';
import { useGo } from '~/navigation/hooks';
import { Loaded } from '~/screens/Loaded';
import { useCmeTotals } from '~/store/api/cmeStaff';
import { DownloadButton } from '../parts/DownloadButton';
import { ATTENDEE_FIELDS, SearchedList } from './parts/SearchedList';
import { lateTag, overlapTag } from './parts/tags';

export function TotalsScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const totals = useCmeTotals(useIsFocused());

  const downloads = Boolean(totals.data?.length) && (
    <Row wrap>
      <DownloadButton label={t('cme.staff.exportTotals')} compact grow path="/staff/cme.csv" />
      <DownloadButton label={t('cme.staff.exportScans')} compact grow path="/staff/attendance.csv" />
    </Row>
  );
  const row = (person: CmeTotal) => (
    <ConsoleRow
      title={person.name}
      leading={<Monogram name={person.name} />}
      facts={[person.badgeNumber, t('cme.staff.workshopCount', { count: person.workshops })]}
      tags={[
        {
          tone: person.totalHours > 0 ? 'green' : 'muted',
          icon: 'school',
          label: t('cme.hours', { count: person.totalHours }),
        },
        person.hasOverlap && overlapTag(t),
        person.lateScans > 0 && lateTag(t),
      ]}
      onPress={() => go('StaffCmeRecord', { id: person.id })}
    />
  );

  return (
    <Screen title={t('cme.staff.totals')} scroll={false} width="wide" footer={downloads}>
      <Loaded from={totals} padded>
        {(people) => (
          <SearchedList<CmeTotal>
            items={people}
            searchLabel={t('cme.staff.searchPeople')}
            fields={ATTENDEE_FIELDS}
            filters={[
              { value: 'overlap', label: t('cme.staff.overlap'), keeps: ({ hasOverlap }) => hasOverlap },
              { value: 'late', label: t('cme.staff.arrivedLate'), keeps: ({ lateScans }) => lateScans > 0 },
            ]}
            row={row}
            empty={
              <EmptyState
                icon="school-outline"
                title={t('cme.staff.noTotals.title')}
                message={t('cme.staff.noTotals.message')}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
