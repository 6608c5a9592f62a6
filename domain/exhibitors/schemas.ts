import * as z from 'zod';
import { countrySchema } from '../account/schemas';
import { idSchema, optionalText, requiredText } from '../fields';
import { websiteSchema } from './websiteSchema';
import { SPONSOR_TIERS } from './tiers';
import { MAX_VISIT_NOTE_LENGTH } from './limits';

export const MAX_DESCRIPTION_LENGTH = 5000;
const MAX_CATEGORIES = 50;
export const sponsorTierSchema = z.enum([...SPONSOR_TIERS, 'none']);
export type SponsorTier = z.infer<typeof sponsorTierSchema>;

/** A code is unique only within its hall, and is empty for a firm that has a hall but no stand yet. */
export const boothSchema = z.object({ code: optionalText(60), hallId: idSchema.nullable() });
export type Booth = z.infer<typeof boothSchema>;

/** A rep who has signed in. One who is not discoverable has no name, and shows as "the booth team". */
export const repSchema = z.object({ id: idSchema, name: z.string().nullable() });
export type Rep = z.infer<typeof repSchema>;

export const categorySchema = requiredText(120);

export const exhibitorSchema = z.object({
  id: idSchema,
  name: requiredText(200),
  description: optionalText(MAX_DESCRIPTION_LENGTH),
  website: websiteSchema,
  country: countrySchema,
  categories: z
    .array(categorySchema)
    .max(MAX_CATEGORIES)
    .overwrite((categories) => [...new Set(categories)]),
  booths: z.array(boothSchema),
  /** `boothCode` and `hallId` repeat the first booth. */
  boothCode: z.string(),
  hallId: idSchema.nullable(),
  sponsorTier: sponsorTierSchema,
  logoPath: z.string().nullable(),
  /** Those with a name come first. */
  reps: z.array(repSchema),
});
export type Exhibitor = z.infer<typeof exhibitorSchema>;

/** What a rep may edit, besides the logo. */
export const boothTextsSchema = exhibitorSchema.pick({ description: true, website: true, categories: true });
export type BoothTexts = z.infer<typeof boothTextsSchema>;

const visitMarksSchema = z.object({
  saved: z.boolean(),
  visited: z.boolean(),
  /** Not trimmed: a note is saved while it is being typed. */
  note: z.string().max(MAX_VISIT_NOTE_LENGTH),
});

/** Names only what changed, so that a mark made on one phone cannot undo a note written on another. */
export const visitChangeSchema = visitMarksSchema.partial();
export type VisitChange = z.infer<typeof visitChangeSchema>;

/** A delegate's private marks on a firm. Nobody else ever receives them. */
export const visitSchema = visitMarksSchema.extend({
  exhibitorId: idSchema,
  /** Lets a note outlive a firm that staff remove from the directory. */
  exhibitorName: z.string(),
});
export type Visit = z.infer<typeof visitSchema>;
