import type { Hall, Stage } from '@brassard/domain/congress/schemas';
import { linkPlaces, type PlaceLinks } from '@brassard/domain/venue/links';
import { mainEntrance } from '@brassard/domain/venue/places';
import type { BuiltVenue, Place, VenuePlan } from '@brassard/domain/venue/plan';
import { createRouter, type Router } from '@brassard/domain/venue/router';
import type { VenueState } from '@brassard/domain/venue/schemas';
import { useQuery } from '@tanstack/react-query';
import memoizeOne from 'memoize-one';
import { useSyncExternalStore } from 'react';
import type { Area } from '../account';
import type { Client } from '../client';
import { useAccount } from '../context';
import { wholeDocument, type SavedDocument } from '../documents';
import { useLocalValue, useSaved } from '../hooks';
import { stepFreeChoice } from '../preferences';
import { useCongress } from './congress';

interface SavedVenue extends VenueState {
  /** Null while the bundled plan is in use. */
  published: BuiltVenue | null;
}

export interface Venue extends VenueState {
  plan: VenuePlan;
  links: PlaceLinks;
  entrance: Place | null;
}

const NOT_YET_HEARD: SavedVenue = {
  version: null,
  provisional: true,
  decidedAt: null,
  boothLinks: [],
  published: null,
};

export async function fetchBuiltVenue(client: Client, version: string): Promise<BuiltVenue> {
  const [plan, models] = await Promise.all([
    client.get<VenuePlan>(`/venue/${version}/plan`),
    client.get<string[]>(`/venue/${version}/models`),
  ]);
  return { plan, models };
}

/** A plan is saved together with its models, so a download that breaks off leaves the earlier one whole. */
export const venueDocument: SavedDocument<SavedVenue> = {
  name: 'venue',
  deferred: true,
  async fetch(client, saved) {
    const fresh = await wholeDocument<VenueState>('venue', '/venue').fetch(client, saved);
    if (saved && fresh === saved) return saved;
    const { version } = fresh.data;
    const kept = version === saved?.data.version ? saved.data.published : null;
    const published = version ? (kept ?? (await fetchBuiltVenue(client, version))) : null;
    return { ...fresh, data: { ...fresh.data, published } };
  },
};

export const venueArea: Area = { documents: [venueDocument] };

const BUNDLED: { [Part in keyof BuiltVenue]: () => Promise<{ default: BuiltVenue[Part] }> } = {
  plan: () => import('@brassard/map/bundled/plan'),
  models: () => import('@brassard/map/bundled/models'),
};

/** Undefined only while the saved copy is being read: the bundled plan never waits for the network. */
function useSavedVenue(): SavedVenue | undefined {
  const { cache, subscribe } = useAccount();
  const isRead = useSyncExternalStore(subscribe, () => cache.stateOf(venueDocument) !== undefined);
  return useSaved(venueDocument) ?? (isRead ? NOT_YET_HEARD : undefined);
}

function usePart<Part extends keyof BuiltVenue>(saved: SavedVenue | undefined, part: Part) {
  const { data, error, refetch } = useQuery(
    {
      queryKey: ['bundled', part],
      queryFn: BUNDLED[part],
      enabled: saved?.published === null,
      staleTime: Infinity,
      gcTime: Infinity,
    },
    useAccount().cache.queryClient,
  );
  return { data: saved && (saved.published?.[part] ?? data?.default), error, refetch };
}

const indexed = memoizeOne(
  ({ published, ...state }: SavedVenue, plan: VenuePlan, halls: Hall[], stages: Stage[]): Venue => ({
    ...state,
    plan,
    links: linkPlaces(plan, { halls, stages, boothLinks: state.boothLinks }),
    entrance: mainEntrance(plan),
  }),
);

/** The floor plan in use, with the congress's halls, stages and booths placed on it. */
export function useVenue() {
  const saved = useSavedVenue();
  const { data: plan, ...loading } = usePart(saved, 'plan');
  const { halls, stages } = useCongress();
  return { ...loading, data: saved && plan && indexed(saved, plan, halls, stages) };
}

export const useVenueModels = () => usePart(useSavedVenue(), 'models');

const routerOf = memoizeOne((plan: VenuePlan, stepFree: boolean) => createRouter(plan, { stepFree }));

/** Follows the step-free setting. Null while the plan loads, and for as long as it is provisional. */
export function useRouter(): Router | null {
  const venue = useVenue().data;
  const [stepFree] = useLocalValue(stepFreeChoice);
  return venue && !venue.provisional ? routerOf(venue.plan, stepFree) : null;
}
