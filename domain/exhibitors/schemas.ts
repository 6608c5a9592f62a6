import * as z from 'zod';
import { countrySchema } from '../account/schemas';
import { idSchema, optionalText, requiredText } from '../fields';

export const sponsorTierSchema = z.enum(['platinum', 'gold', 'silver', 'partner', 'none']);
export type SponsorTier = z.infer<typeof sponsorTierSchema>;

/** A code is unique only within its hall, and is empty for a firm that has a hall but no stand yet. */
export const boothSchema = z.object({ code: optionalText(60), hallId: idSchema.nullable() });
export type Booth = z.infer<typeof boothSchema>;

export const exhibitorSchema = z.object({
  id: idSchema,
  name: requiredText(200),
  description: optionalText(5000),
  website: optionalText(500),
  country: countrySchema,
  categories: z.array(requiredText(120)).max(50),
  booths: z.array(boothSchema),
  /** `boothCode` and `hallId` repeat the first booth. */
  boothCode: z.string(),
  hallId: idSchema.nullable(),
  sponsorTier: sponsorTierSchema,
  logoPath: z.string().nullable(),
});
export type Exhibitor = z.infer<typeof exhibitorSchema>;
