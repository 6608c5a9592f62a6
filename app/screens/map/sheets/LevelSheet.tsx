import { sortByName } from '@brassard/domain/exhibitors/alphabet';
import type { MapScene } from '@brassard/map/messages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '~/components/Chip';
import { IconButton } from '~/components/IconButton';
import { ActionButton } from '~/components/form/ActionButton';
import { MapSheet } from '~/components/map/MapSheet';
import { levelName } from '~/components/map/placeNames';
import { SheetHeader } from '~/components/map/SheetHeader';
import { SideScroller } from '~/components/SideScroller';
import { Row } from '~/components/Stack';
import { useGo } from '~/navigation/hooks';
import type { MapLink } from '../params';
import { PlacePicker } from '../parts/PlaceList';
import type { SheetProps } from './sheetProps';

/** The hall selector, and the way to the lists of places and of exhibitors. */
export function LevelSheet({ guide, steering, level }: SheetProps & Pick<MapScene, 'level'>) {
  const { t } = useTranslation();
  const go = useGo();
  const [isListing, setListing] = useState(false);
  const halls = guide.plan.places.filter(
    (place) => place.kind === 'hall' && (level === 'all' || place.level === level),
  );
  const show = (link: MapLink) => steering.show({ kind: 'link', link });

  const header = (
    <SheetHeader
      title={level === 'all' ? t('map.level.all') : levelName(t, level)}
      trailing={
        <Row gap="xs">
          <ActionButton
            look="outlined"
            compact
            label={t('map.exhibitors')}
            onPress={() => go('Exhibitors')}
          />
          <IconButton
            icon="format-list-bulleted"
            colour="plum"
            label={t('map.allPlaces')}
            onPress={() => setListing(true)}
          />
        </Row>
      }
    />
  );
  return (
    <>
      <MapSheet header={header}>
        <SideScroller bleed key={level}>
          {sortByName(halls).map(({ id, name }) => (
            <Chip key={id} kind="button" label={name} onPress={() => show({ place: id })} />
          ))}
        </SideScroller>
      </MapSheet>
      {isListing && (
        <PlacePicker
          title={t('map.allPlaces')}
          guide={guide}
          onPick={({ link }) => show(link)}
          onClose={() => setListing(false)}
        />
      )}
    </>
  );
}
