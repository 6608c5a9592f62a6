import { MINUTE } from '@brassard/domain/time/durations';
import type { BuiltVenue } from '@brassard/domain/venue/plan';
import type { VenueDraft } from '@brassard/domain/venue/schemas';
import type { Placeable } from '@brassard/domain/venue/unlinked';
import type { PickedFile } from '~/services/files';
import type { Client } from '../client';
import { useAccount } from '../context';
import { useLiveAction } from '../live';
import { congressDocument } from './congress';
import { fetchBuiltVenue, venueDocument } from './venue';

interface Upload extends VenueDraft {
  venue: BuiltVenue | null;
}

export const useUploadDrawings = () =>
  useLiveAction(async (client, files: PickedFile[]): Promise<Upload> => {
    const drawings = await Promise.all(
      files.map(async ({ name, read }) => ({ name, svg: new TextDecoder().decode(await read()) })),
    );
    const draft = await client.post<VenueDraft>(
      '/staff/venue/drafts',
      { drawings },
      { patienceMs: 2 * MINUTE },
    );
    return { ...draft, venue: draft.version ? await fetchBuiltVenue(client, draft.version) : null };
  });

/** Ends once this phone shows the change. */
function useVenueChange<Input>(send: (client: Client, input: Input) => Promise<unknown>) {
  const { cache } = useAccount();
  return useLiveAction(async (client, input: Input) => {
    await send(client, input);
    await Promise.all([cache.refresh(venueDocument), cache.refresh(congressDocument)]);
  });
}

/** Puts an uploaded version in use or, given null, the bundled plan. */
export const useChoosePlan = () =>
  useVenueChange((client, version: string | null) =>
    version ? client.post('/staff/venue/publish', { version }) : client.post('/staff/venue/confirm'),
  );

export const useLinkPlace = () =>
  useVenueChange((client, { item, placeId }: { item: Placeable; placeId: string | null }) =>
    item.kind === 'booth'
      ? client.put('/staff/venue/booths', { hallId: item.hallId, code: item.name, placeId })
      : client.put(`/staff/venue/${item.kind}s/${item.id}`, { placeId }),
  );
