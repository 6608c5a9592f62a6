import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/EmptyState';
import { GroupedList } from '~/components/GroupedList';
import { Screen } from '~/components/Screen';
import { useReports } from '~/store/api/network/reports';
import { Loaded } from '../../Loaded';
import { ReportCard } from './ReportCard';

export function StaffReportsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('network.staff.title')} scroll={false}>
      <Loaded from={useReports()} padded>
        {(reports) => (
          <GroupedList
            groups={[
              { title: t('network.staff.open'), items: reports.filter(({ outcome }) => !outcome) },
              { title: t('network.staff.handled'), items: reports.filter(({ outcome }) => outcome) },
            ]}
            gap="md"
            keyOf={({ id }) => id}
            ListEmptyComponent={
              <EmptyState
                icon="shield-check-outline"
                tone="green"
                title={t('network.staff.none')}
                message={t('network.staff.noneHint')}
              />
            }
          >
            {(report) => <ReportCard report={report} />}
          </GroupedList>
        )}
      </Loaded>
    </Screen>
  );
}
