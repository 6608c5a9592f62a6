import { sortByName } from '@brassard/domain/exhibitors/alphabet';
import type { Exhibitor } from '@brassard/domain/exhibitors/schemas';
import { createSearch } from '@brassard/domain/search/createSearch';
import { dotted } from '@brassard/domain/text/dotted';
import type { Stand } from '@brassard/domain/venue/guide';
import { nameKey } from '@brassard/domain/venue/names';
import type { Place } from '@brassard/domain/venue/plan';
import type { TFunction } from 'i18next';
import memoizeOne from 'memoize-one';
import { levelName, placeName } from '~/components/map/placeNames';
import type { MapLink } from '../params';
import type { Guide } from '../state/useGuide';

/** A row that leads to somewhere on the map. */
export interface Entry {
  name: string;
  /** The booth and hall that it is in. */
  within: string;
  place: Place | null;
  firm?: Exhibitor;
  link: MapLink;
}

export const whereIs = (t: TFunction, { within, place }: Pick<Entry, 'within' | 'place'>): string =>
  dotted(within, place ? levelName(t, place.level) : t('map.notOnPlan'));

export const placeEntry = (t: TFunction, place: Place, links: Guide['links']): Entry => ({
  name: placeName(t, place),
  within: links.place(place.parentId)?.name ?? '',
  place,
  link: { place: place.id },
});

export const standEntry = ({ firm, booth, place }: Stand, congress: Guide['congress']): Entry => ({
  name: firm.name,
  within: dotted(booth.code, congress.hall(booth.hallId)?.name),
  place,
  firm,
  link: { exhibitor: firm.id, booth: String(firm.booths.indexOf(booth)) },
});

/** Halls and stages that the programme calls by a name that no shape has. */
const programmeNames = ({ halls, stages }: Guide['congress'], links: Guide['links']): Entry[] =>
  [
    ...halls.map(({ id, name }) => ({ name, place: links.hall(id), link: { hall: id } })),
    ...stages.flatMap(({ id, name }) => {
      const place = links.stage(id);
      return place && !halls.some((hall) => hall.name === name)
        ? { name, place, link: { place: place.id } }
        : [];
    }),
  ]
    .filter(({ name, place }) => !place || nameKey(place.name) !== nameKey(name))
    .map((entry) => ({ ...entry, within: entry.place?.name ?? '' }));

/** With no query it gives every entry: halls, services, firms and then booths. */
export const searchOf = memoizeOne(
  (
    t: TFunction,
    { places }: Guide['plan'],
    links: Guide['links'],
    congress: Guide['congress'],
    stands: Stand[],
  ) => {
    const ofKind = (kind: Place['kind']) =>
      places.filter((place) => place.kind === kind).map((place) => placeEntry(t, place, links));
    const groups = [
      [...ofKind('hall'), ...programmeNames(congress, links)],
      ofKind('service'),
      stands.map((stand) => standEntry(stand, congress)),
      ofKind('booth'),
    ];
    return createSearch(groups.flatMap(sortByName), [
      ({ name }) => name,
      ({ place }) =>
        place?.service ? `${t(`map.services.${place.service}`)} ${t(`map.synonyms.${place.service}`)}` : '',
      ({ firm, within }) => (firm ? dotted(within, ...firm.categories) : ''),
    ]);
  },
);
