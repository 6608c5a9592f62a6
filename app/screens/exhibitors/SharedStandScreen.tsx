import { firmsOnStand } from '@brassard/domain/exhibitors/directory';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/EmptyState';
import { GroupedList } from '~/components/GroupedList';
import { Screen } from '~/components/Screen';
import { useParams } from '~/navigation/hooks';
import { useCongress } from '~/store/api/congress';
import { useExhibitors } from '~/store/api/exhibitors';
import { Loaded } from '../Loaded';
import { boothLabel } from './parts/BoothTags';
import { FirmCard } from './parts/FirmCard';

export function SharedStandScreen() {
  const { t } = useTranslation();
  const { code = '', hall: hallId = null } = useParams<'SharedStand'>() ?? {};
  const stand = { code, hallId };
  return (
    <Screen title={boothLabel(stand, useCongress()) || t('exhibitors.title')} scroll={false}>
      <Loaded from={useExhibitors()} padded>
        {(directory) => (
          <GroupedList
            groups={[{ title: t('exhibitors.stand.firms'), items: firmsOnStand(directory, stand) }]}
            keyOf={({ id }) => id}
            ListEmptyComponent={<EmptyState icon="store-off-outline" title={t('exhibitors.stand.empty')} />}
          >
            {(firm) => <FirmCard firm={firm} />}
          </GroupedList>
        )}
      </Loaded>
    </Screen>
  );
}
