import { sortByName } from '@brassard/domain/exhibitors/alphabet';
import type { Exhibitor } from '@brassard/domain/exhibitors/schemas';
import { createSearch } from '@brassard/domain/search/createSearch';
import { dotted } from '@brassard/domain/text/dotted';
import { standsOf, type Stand } from '@brassard/domain/venue/guide';
import { nameKey } from '@brassard/domain/venue/names';
import { hallBeside } from '@brassard/domain/venue/places';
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

export const whereIs = (
  t: TFunction,
  { within, place, firm }: Pick<Entry, 'within' | 'place' | 'firm'>,
): string =>
  firm?.booths.length === 0
    ? t('map.noBooth')
    : dotted(within, place ? levelName(t, place.level) : t('map.notOnPlan'));

export function placeEntry(
  t: TFunction,
  place: Place,
  { plan, links }: Pick<Guide, 'plan' | 'links'>,
): Entry {
  const around = links.place(place.parentId);
  const beside = !around && place.service && hallBeside(place, plan);
  return {
    name: placeName(t, place),
    within: beside ? t('map.near', { name: beside.name }) : (around?.name ?? ''),
    place,
    link: { place: place.id },
  };
}

export const standEntry = ({ firm, booth, place }: Stand, congress: Guide['congress']): Entry => ({
  name: firm.name,
  within: dotted(booth.code, congress.hall(booth.hallId)?.name),
  place,
  firm,
  link: { exhibitor: firm.id, booth: String(firm.booths.indexOf(booth)) },
});

const boothlessEntries = (firms: readonly Exhibitor[]): Entry[] =>
  firms
    .filter(({ booths }) => booths.length === 0)
    .map((firm) => ({ name: firm.name, within: '', place: null, firm, link: { exhibitor: firm.id } }));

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
    plan: Guide['plan'],
    links: Guide['links'],
    congress: Guide['congress'],
    directory: Guide['directory'],
  ) => {
    const ofKind = (kind: Place['kind']) =>
      plan.places
        .filter((place) => place.kind === kind)
        .map((place) => placeEntry(t, place, { plan, links }));
    const firms = directory?.all ?? [];
    const groups = [
      [...ofKind('hall'), ...programmeNames(congress, links)],
      ofKind('service'),
      [...standsOf(firms, links).map((stand) => standEntry(stand, congress)), ...boothlessEntries(firms)],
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
