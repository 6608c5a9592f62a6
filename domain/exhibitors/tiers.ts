/** Highest first. */
export const SPONSOR_TIERS = ['platinum', 'gold', 'silver', 'partner'] as const;
