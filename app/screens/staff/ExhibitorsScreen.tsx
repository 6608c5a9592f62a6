import { SEARCHED_FIELDS } from '@brassard/domain/exhibitors/directory';
import type { Exhibitor } from '@brassard/domain/exhibitors/schemas';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '~/components/staff/ListScreen';
import { useFormat } from '~/locales/useFormat';
import { useGo } from '~/navigation/hooks';
import { useCongress } from '~/store/api/congress';
import { useExhibitors } from '~/store/api/exhibitors';
import { boothLabel } from '../exhibitors/parts/BoothTags';
import { FirmLogo } from '../exhibitors/parts/FirmLogo';
import { Loaded } from '../Loaded';
import { NotImported } from './parts/NothingListed';
import { SearchedList } from './parts/SearchedList';

export function ExhibitorsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const congress = useCongress();
  const go = useGo();
  const boothsOf = ({ booths }: Exhibitor) =>
    booths.map((booth) => boothLabel(booth, congress)).join(', ') || t('staff.exhibitor.noBooth');

  return (
    <ListScreen
      title={t('staff.menu.exhibitors')}
      add={{
        icon: 'store-plus-outline',
        label: t('staff.menu.importExhibitors'),
        onPress: () => go('StaffImport', { kind: 'exhibitors' }),
      }}
    >
      <Loaded from={useExhibitors()} padded>
        {({ sorted }) => (
          <SearchedList
            items={sorted}
            searchLabel={t('exhibitors.search')}
            fields={SEARCHED_FIELDS}
            filters={[
              {
                value: 'sponsors',
                label: t('exhibitors.segments.sponsors'),
                keeps: ({ sponsorTier }) => sponsorTier !== 'none',
              },
              { value: 'noBooth', label: t('staff.exhibitor.noBooth'), keeps: ({ booths }) => !booths[0] },
              { value: 'noRep', label: t('staff.exhibitor.noRep'), keeps: ({ reps }) => !reps[0] },
            ]}
            picture={(firm, size) => <FirmLogo firm={firm} size={size} />}
            columns={[
              { heading: t('staff.fields.name'), share: 6, text: ({ name }) => name },
              { heading: t('staff.fields.booths'), share: 4, text: boothsOf },
              {
                heading: t('staff.fields.country'),
                share: 3,
                text: ({ country }) => country && format.country(country),
                onCard: false,
              },
            ]}
            tags={({ sponsorTier, reps }) => [
              sponsorTier !== 'none' && { label: t(`exhibitors.tiers.${sponsorTier}`), tone: 'navy' },
              reps.length > 0 && { label: t('staff.exhibitor.reps', { count: reps.length }), tone: 'green' },
            ]}
            onOpen={({ id }) => go('StaffExhibitor', { id })}
            empty={<NotImported kind="exhibitors" />}
          />
        )}
      </Loaded>
    </ListScreen>
  );
}
