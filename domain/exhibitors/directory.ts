import { createSearch } from '../search/createSearch';
import { sortByName } from './alphabet';
import { SPONSOR_TIERS, type Exhibitor } from './schemas';

export const createFirmSearch = (firms: readonly Exhibitor[]) =>
  createSearch(firms, [
    ({ name }) => name,
    ({ booths }) => booths.map(({ code }) => code).join(', '),
    ({ categories }) => categories.join(', '),
    ({ description }) => description,
  ]);

/** The tiers that have a sponsor, highest first. */
export const sponsorsByTier = (firms: readonly Exhibitor[]) =>
  SPONSOR_TIERS.map((tier) => ({
    tier,
    sponsors: sortByName(firms.filter(({ sponsorTier }) => sponsorTier === tier)),
  })).filter(({ sponsors }) => sponsors.length > 0);
export type TierGroup = ReturnType<typeof sponsorsByTier>[number];
