import type { Workshop } from '@brassard/domain/cme/staffSchemas';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/EmptyState';
import { Screen } from '~/components/Screen';
import { ConsoleRow } from '~/components/staff/ConsoleRow';
import { useFormat } from '~/locales/useFormat';
import { useGo } from '~/navigation/hooks';
import { Loaded } from '~/screens/Loaded';
import { useWorkshops } from '~/store/api/cmeStaff';
import { useCongress } from '~/store/api/congress';
import { useNow } from '~/store/useNow';
import { DownloadButton } from '../parts/DownloadButton';
import { useWhen } from '../../useWhen';
import { SearchedList } from './parts/SearchedList';
import { seatsTaken } from './parts/SeatCount';
import { doorTags, isOpen } from './parts/tags';

const FIELDS: ((workshop: Workshop) => string)[] = [({ title }) => title, ({ stageName }) => stageName ?? ''];

export function WorkshopsScreen() {
  const { t } = useTranslation();
  const { time } = useCongress();
  const format = useFormat();
  const { moment } = useWhen();
  const go = useGo();
  const now = useNow();
  const workshops = useWorkshops(useIsFocused());
  const dayOf = ({ start }: Workshop) => time.programmeDay(start);

  const posters = workshops.data?.some(({ cancelled }) => !cancelled) && (
    <DownloadButton
      label={t('cme.staff.posters')}
      icon="printer-outline"
      compact
      path="/staff/door-posters.pdf"
    />
  );
  const row = (workshop: Workshop) => (
    <ConsoleRow
      title={workshop.title}
      facts={[moment(workshop.start), workshop.stageName ?? '']}
      tags={[
        { tone: 'muted', icon: 'account-check-outline', label: seatsTaken(t, workshop) },
        ...doorTags(t, workshop, now),
      ]}
      onPress={() => go('StaffWorkshop', { id: workshop.id })}
    />
  );

  return (
    <Screen title={t('cme.workshops')} scroll={false} width="wide" footer={posters}>
      <Loaded from={workshops} padded>
        {(all) => (
          <SearchedList
            items={all}
            searchLabel={t('cme.staff.searchWorkshops')}
            fields={FIELDS}
            filters={[
              { value: 'open', label: t('cme.staff.doorOpen'), keeps: (one) => isOpen(one, now) },
              ...[...new Set(all.map(dayOf))].map((day) => ({
                value: day,
                label: format.day(day, 'short'),
                keeps: (one: Workshop) => dayOf(one) === day,
              })),
            ]}
            firstFilter={time.programmeDay(now)}
            row={row}
            empty={
              <EmptyState
                icon="school-outline"
                title={t('cme.staff.noWorkshops.title')}
                message={t('cme.staff.noWorkshops.message')}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
