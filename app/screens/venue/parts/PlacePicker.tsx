import { sortByName } from '@brassard/domain/exhibitors/alphabet';
import { dotted } from '@brassard/domain/text/dotted';
import type { Place } from '@brassard/domain/venue/plan';
import { placeOf, type Placeable } from '@brassard/domain/venue/unlinked';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { levelName, placeName } from '~/components/map/placeNames';
import { OptionSheet } from '~/components/OptionSheet';
import type { Venue } from '~/store/api/venue';

const BY_NAME = '';
const KINDS_OFFERED: Record<Placeable['kind'], Place['kind'][]> = {
  hall: ['hall', 'service'],
  stage: ['hall', 'service', 'booth'],
  booth: ['booth', 'hall', 'service'],
};

interface PlacePickerProps {
  venue: Venue;
  item: Placeable;
  /** Null leaves it to the name. */
  onPick(place: Place | null): void;
  onClose(): void;
}

export function PlacePicker({ venue: { plan, links }, item, onPick, onClose }: PlacePickerProps) {
  const { t } = useTranslation();
  const current = placeOf(links, item);
  const options = useMemo(() => {
    const places = KINDS_OFFERED[item.kind].flatMap((kind) =>
      sortByName(plan.places.filter((place) => place.kind === kind)),
    );
    const drawn = places.map((place) => ({
      value: place.id,
      label: placeName(t, place),
      detail: dotted(links.place(place.parentId)?.name, levelName(t, place.level)),
    }));
    const byName = { value: BY_NAME, label: t('venue.links.byName'), detail: t('venue.links.byNameDetail') };
    return current ? [byName, ...drawn] : drawn;
  }, [t, plan, links, item, current]);

  return (
    <OptionSheet
      title={t('venue.links.where', { name: item.name })}
      options={options}
      selected={current ? [current.id] : []}
      onChange={([placeId = BY_NAME]) => onPick(links.place(placeId))}
      onClose={onClose}
    />
  );
}
