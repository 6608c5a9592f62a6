import type { Session } from '@brassard/domain/agenda/schemas';
import type { Exhibitor } from '@brassard/domain/exhibitors/schemas';
import type { Place } from '@brassard/domain/venue/plan';
import type { TFunction } from 'i18next';
import { placeName } from '~/components/map/placeNames';
import type { MapLink } from '../params';
import type { Guide } from './useGuide';

/** What a link leads to. */
export interface Destination {
  /** The hall, stage or booth, as the programme or directory calls it. */
  name: string;
  hallName?: string;
  isDrawn: boolean;
  /** Its shape or, when it has none, its hall's. A position is never invented. */
  place: Place | null;
  firm?: Exhibitor;
  session?: Session;
}

export type LinkTarget = 'exhibitor' | 'session' | 'hall' | 'place';

export const targetOf = (link: MapLink): LinkTarget =>
  (['exhibitor', 'session', 'hall'] as const).find((target) => link[target] !== undefined) ?? 'place';

type Known = Pick<Guide, 'links' | 'congress' | 'programme' | 'directory' | 'firmsOn'>;

const FINDERS: Record<LinkTarget, (link: MapLink, known: Known, t: TFunction) => Destination | undefined> = {
  exhibitor(link, { directory, congress, links }, t) {
    const firm = directory?.exhibitor(link.exhibitor);
    if (!firm) return undefined;
    const booth = firm.booths[Number(link.booth)] ?? firm.booths.find(links.booth) ?? firm.booths[0];
    const drawn = booth && links.booth(booth);
    return {
      firm,
      name: booth?.code ? t('map.booth', { code: booth.code }) : firm.name,
      hallName: (congress.hall(booth?.hallId) ?? links.place(drawn?.parentId ?? null))?.name,
      isDrawn: Boolean(drawn),
      place: drawn ?? links.hall(booth?.hallId ?? null),
    };
  },

  session(link, { programme, links }) {
    const session = programme?.session(link.session ?? '');
    if (!programme || !session) return undefined;
    const name = programme.stageOf(session)?.name ?? session.title;
    const hallName = programme.hallOf(session)?.name;
    const place = links.stage(session.stageId);
    return {
      session,
      name,
      hallName: hallName === name ? undefined : hallName,
      isDrawn: place !== null,
      place,
    };
  },

  hall(link, { congress, links }) {
    const hall = congress.hall(link.hall);
    const place = links.hall(link.hall ?? null);
    return hall && { name: hall.name, isDrawn: place !== null, place };
  },

  place(link, { links, firmsOn }, t) {
    const place = links.place(link.place ?? null);
    if (!place) return undefined;
    const firms = firmsOn.get(place);
    const firm = firms?.length === 1 ? firms[0] : undefined;
    return {
      firm,
      name: placeName(t, place),
      hallName: links.place(place.parentId)?.name,
      isDrawn: true,
      place,
    };
  },
};

export const destinationOf = (link: MapLink, known: Known, t: TFunction): Destination | undefined =>
  FINDERS[targetOf(link)](link, known, t);
