import { sortByName } from '@brassard/domain/exhibitors/alphabet';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { ActionButton } from '~/components/form/ActionButton';
import { MapSheet } from '~/components/map/MapSheet';
import { SheetHeader } from '~/components/map/SheetHeader';
import { useGo } from '~/navigation/hooks';
import { standEntry } from '../parts/entries';
import { EntryRow } from '../parts/EntryRow';
import type { SheetProps } from './sheetProps';

export function SavedSheet({ guide: { saved, tourFirms, router, congress }, steering }: SheetProps) {
  const { t } = useTranslation();
  const go = useGo();
  const tour = router && tourFirms.length > 0 && (
    <ActionButton
      compact
      icon="map-marker-path"
      label={t('map.tour.start')}
      onPress={() => steering.open({ kind: 'tour' })}
    />
  );
  return (
    <MapSheet
      header={<SheetHeader title={t('map.booths', { count: saved.length })} trailing={tour} />}
      rows={sortByName(saved.map((stand) => standEntry(stand, congress)))}
      renderRow={(entry) => (
        <EntryRow entry={entry} onPick={({ link }) => steering.open({ kind: 'link', link })} />
      )}
      onDismiss={steering.close}
    >
      {saved.length === 0 && (
        <Callout
          icon="bookmark-outline"
          message={t('map.empty.saved')}
          action={{ label: t('map.browse.saved'), onPress: () => go('Exhibitors') }}
        />
      )}
    </MapSheet>
  );
}
