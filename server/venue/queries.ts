import { boothLinkSchema, type BoothLink, type VenueState } from '@brassard/domain/venue/schemas';
import { shared } from '../database/batched';

export const readVenueState = shared(async (db): Promise<VenueState> => {
  const { version, decidedAt } = await db('venue').first<Pick<VenueState, 'version' | 'decidedAt'>>();
  const boothLinks = await db('boothLinks')
    .select<BoothLink[]>(Object.keys(boothLinkSchema.shape))
    .orderBy('boothKey');
  return { version, provisional: decidedAt === null, decidedAt, boothLinks };
});
