import { firmsOnStand, type Directory } from '@brassard/domain/exhibitors/directory';
import type { Booth, Exhibitor } from '@brassard/domain/exhibitors/schemas';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { ListGroup, ListRow } from '~/components/ListRow';
import { Column } from '~/components/Stack';
import { useGo } from '~/navigation/hooks';
import { useFirmsToVisit } from '~/store/api/exhibitors';
import { BoothLocator } from '../../venue/parts/Locator';

function Neighbours({ booth, directory }: { booth: Booth; directory: Directory }) {
  const { t } = useTranslation();
  const go = useGo();
  const count = useMemo(() => firmsOnStand(directory, booth).length - 1, [directory, booth]);
  if (count < 1) return null;
  return (
    <ListGroup>
      <ListRow
        icon="storefront-outline"
        title={t('exhibitors.detail.sharing', { count })}
        onPress={() => go('SharedStand', { code: booth.code, ...(booth.hallId && { hall: booth.hallId }) })}
      />
    </ListGroup>
  );
}

export function FirmBooths({ firm, directory }: { firm: Exhibitor; directory: Directory }) {
  const { t } = useTranslation();
  const toVisit = useFirmsToVisit();
  const saved = useMemo(() => toVisit.flatMap(({ booths }) => booths), [toVisit]);

  if (firm.booths.length === 0) {
    return <Callout tone="muted" icon="map-marker-off-outline" message={t('exhibitors.detail.noBooth')} />;
  }
  return firm.booths.map((booth, index) => (
    <Column key={index} gap="sm">
      <BoothLocator firm={firm} index={index} saved={saved} />
      <Neighbours booth={booth} directory={directory} />
    </Column>
  ));
}
