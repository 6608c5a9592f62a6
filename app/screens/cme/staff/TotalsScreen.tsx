import type { CmeTotal } from '@brassard/domain/cme/staffSchemas';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/EmptyState';
import { ActionButton } from '~/components/form/ActionButton';
import { ListScreen } from '~/components/staff/ListScreen';
import { PERSON_FIELDS, personListing } from '~/components/staff/personListing';
import { useGo } from '~/navigation/hooks';
import { Loaded } from '~/screens/Loaded';
import { SearchedList } from '~/screens/staff/parts/SearchedList';
import { useCmeTotals } from '~/store/api/cmeStaff';
import { ExportSheet } from './parts/ExportSheet';
import { lateTag, overlapTag } from './parts/tags';

export function TotalsScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const totals = useCmeTotals(useIsFocused());
  const [isExporting, setExporting] = useState(false);
  const exportButton = Boolean(totals.data?.length) && (
    <ActionButton
      label={t('cme.staff.export.action')}
      icon="tray-arrow-down"
      compact
      grow
      onPress={() => setExporting(true)}
    />
  );

  return (
    <ListScreen title={t('cme.staff.totals')} buttons={exportButton}>
      <Loaded from={totals} padded>
        {(people) => (
          <SearchedList
            items={people}
            searchLabel={t('cme.staff.searchPeople')}
            fields={PERSON_FIELDS}
            filters={[
              { value: 'overlap', label: t('cme.staff.overlap'), keeps: ({ hasOverlap }) => hasOverlap },
              { value: 'late', label: t('cme.staff.arrivedLate'), keeps: ({ lateScans }) => lateScans > 0 },
            ]}
            {...personListing<CmeTotal>(t, {
              heading: t('cme.staff.attendance'),
              share: 2,
              text: ({ workshops }) => t('cme.staff.workshopCount', { count: workshops }),
            })}
            tags={({ totalHours: count, hasOverlap, lateScans }) => [
              { tone: count > 0 ? 'green' : 'muted', icon: 'school', label: t('cme.hours', { count }) },
              hasOverlap && overlapTag(t),
              lateScans > 0 && lateTag(t),
            ]}
            onOpen={({ id }) => go('StaffCmeRecord', { id })}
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
      {isExporting && <ExportSheet onClose={() => setExporting(false)} />}
    </ListScreen>
  );
}
