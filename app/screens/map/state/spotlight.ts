import { dotted } from '@brassard/domain/text/dotted';
import { mainStandsOf, placeOfEntry } from '@brassard/domain/venue/guide';
import type { Place, Route, Tour } from '@brassard/domain/venue/plan';
import type { TFunction } from 'i18next';
import { placeName } from '~/components/map/placeNames';
import { destinationOf, type Destination } from './destination';
import type { Guide } from './useGuide';
import type { Subject } from './useSubject';

/** What a subject comes to, for the picture and the sheet alike. */
export interface Spotlight {
  title: string;
  /** What the camera frames. With none, it frames the route or else the level. */
  places: Place[];
  pin?: { place: Place; text: string };
  route?: Route | Tour | null;
  destination?: Destination;
}

/** Someone who asks the way to where their agenda puts them is late for it, and still on the way. */
export const startFor = (to: Place | undefined, { start, earlierStart }: Guide): Place | null =>
  to === start ? earlierStart : start;

export function spotlightOf(subject: Subject, guide: Guide, t: TFunction): Spotlight {
  const { links, router, start } = guide;
  function routeTo(place: Place) {
    const from = startFor(place, guide);
    return from && router?.route(from, place);
  }
  const pinOn = (place: Place, text = placeName(t, place)) => ({ place, text });

  switch (subject.kind) {
    case 'level':
      return { title: t('map.title'), places: [] };
    case 'day':
      return {
        title: t('map.myDay'),
        places: guide.today.flatMap((entry) => placeOfEntry(entry, links) ?? []),
      };
    case 'saved':
      return { title: t('map.savedBooths'), places: guide.saved.flatMap(({ place }) => place ?? []) };
    case 'tour': {
      const stops = mainStandsOf(guide.tourFirms, links).flatMap(({ place }) => place ?? []);
      return { title: t('map.tour.title'), places: [], route: start && router?.tour(start, stops) };
    }
    case 'service': {
      const route = start && router?.nearest(start, subject.service);
      const places = route?.metres
        ? []
        : guide.plan.places.filter(({ service }) => service === subject.service);
      return {
        title: t(`map.services.${subject.service}`),
        places,
        route,
        pin: route ? pinOn(route.to) : undefined,
      };
    }
    case 'route': {
      const { place, firm } = destinationOf({ place: subject.toId }, guide, t) ?? {};
      if (!place) return { title: t('map.directions'), places: [] };
      const route = routeTo(place);
      return {
        title: t('map.directions'),
        places: route?.metres ? [] : [place],
        route,
        pin: pinOn(place, firm?.name),
      };
    }
    case 'link': {
      const destination = destinationOf(subject.link, guide, t);
      if (!destination) return { title: t('map.title'), places: [] };
      const { place, name, hallName, firm, isDrawn } = destination;
      const title = dotted(hallName, name);
      if (!place) return { title, destination, places: [] };
      const pin = pinOn(place, isDrawn ? (firm?.name ?? name) : hallName);
      return { title, destination, places: [place], pin, route: routeTo(place) };
    }
  }
}
