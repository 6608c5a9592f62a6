import type { Workshop } from '@brassard/domain/cme/staffSchemas';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/EmptyState';
import { ListScreen } from '~/components/staff/ListScreen';
import { useGo } from '~/navigation/hooks';
import { Loaded } from '~/screens/Loaded';
import { SearchedList } from '~/screens/staff/parts/SearchedList';
import { useWorkshops } from '~/store/api/cmeStaff';
import { useCongress } from '~/store/api/congress';
import { DownloadButton } from '../parts/DownloadButton';
import { useWhen } from '../../useWhen';
import { doorTags, isOpen, seatsTag } from './parts/tags';

const FIELDS: ((workshop: Workshop) => string)[] = [({ title }) => title, ({ stageName }) => stageName ?? ''];

export function WorkshopsScreen() {
  const { t } = useTranslation();
  const { time } = useCongress();
  const { now, day, moment } = useWhen();
  const go = useGo();
  const workshops = useWorkshops(useIsFocused());
  const dayOf = ({ start }: Workshop) => time.programmeDay(start);
  const today = time.programmeDay(now);
  const onDay = (value: string) => ({
    value,
    label: day(value),
    keeps: (one: Workshop) => dayOf(one) === value,
  });

  const posters = workshops.data?.some(({ cancelled }) => !cancelled) && (
    <DownloadButton
      label={t('cme.staff.posters')}
      icon="printer-outline"
      compact
      grow
      path="/staff/door-posters.pdf"
    />
  );

  return (
    <ListScreen title={t('staff.menu.workshops')} buttons={posters}>
      <Loaded from={workshops} padded>
        {(all) => (
          <SearchedList
            items={all}
            searchLabel={t('cme.staff.searchWorkshops')}
            fields={FIELDS}
            filters={[
              onDay(today),
              { value: 'open', label: t('cme.staff.doorOpen'), keeps: (one) => isOpen(one, now) },
              ...[...new Set(all.map(dayOf))].filter((other) => other !== today).map(onDay),
            ]}
            firstFilter={today}
            columns={[
              { heading: t('staff.fields.isWorkshop'), share: 3.5, text: ({ title }) => title },
              { heading: t('staff.fields.start'), share: 1.6, text: ({ start }) => moment(start) },
              { heading: t('staff.fields.stageId'), share: 1.4, text: ({ stageName }) => stageName ?? '' },
              {
                heading: t('staff.columns.code'),
                share: 1,
                text: ({ checkInCode }) => checkInCode,
                onCard: false,
              },
            ]}
            tags={(workshop) => [seatsTag(t, workshop), ...doorTags(t, workshop, now)]}
            onOpen={({ id }) => go('StaffWorkshop', { id })}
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
    </ListScreen>
  );
}
