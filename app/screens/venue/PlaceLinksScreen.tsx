import type { Place } from '@brassard/domain/venue/plan';
import type { Placeable } from '@brassard/domain/venue/unlinked';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { placeName } from '~/components/map/placeNames';
import { Screen } from '~/components/Screen';
import { showToast } from '~/components/toast';
import { useVenue } from '~/store/api/venue';
import { useLinkPlace } from '~/store/api/venueStaff';
import { toastError } from '../errors';
import { Loaded } from '../Loaded';
import { PlaceableList } from './parts/PlaceableList';
import { PlacePicker } from './parts/PlacePicker';
import { usePlaceables } from './parts/usePlaceables';

export function PlaceLinksScreen() {
  const { t } = useTranslation();
  const venue = useVenue();
  const placeables = usePlaceables();
  const { mutateAsync: link } = useLinkPlace();
  const [chosen, setChosen] = useState<Placeable | null>(null);

  function save(item: Placeable, place: Place | null) {
    const { name } = item;
    const title = place
      ? t('venue.links.done', { name, place: placeName(t, place) })
      : t('venue.links.undone', { name });
    link({ item, placeId: place?.id ?? null }).then(() => showToast({ title }), toastError);
  }

  return (
    <Screen title={t('venue.links.title')} scroll={false} width="wide">
      <Loaded from={venue} padded>
        {({ links }) => (
          <Loaded from={placeables} padded>
            {(all) => <PlaceableList placeables={all} links={links} onChoose={setChosen} />}
          </Loaded>
        )}
      </Loaded>
      {chosen && venue.data && (
        <PlacePicker
          venue={venue.data}
          item={chosen}
          onPick={(place) => save(chosen, place)}
          onClose={() => setChosen(null)}
        />
      )}
    </Screen>
  );
}
