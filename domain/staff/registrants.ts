import * as z from 'zod';
import { CATEGORIES, emailSchema, organisationSchema, personNameSchema } from '../account/schemas';
import { idSchema, optionalText, requiredText } from '../fields';

const MAX_BADGE_NUMBER_LENGTH = 60;
export const REGISTRANTS_IN_A_PAGE = 50;

export const registrationSchema = z.object({
  email: emailSchema,
  name: personNameSchema,
  organisation: organisationSchema,
  category: z.enum(CATEGORIES),
  badgeNumber: requiredText(MAX_BADGE_NUMBER_LENGTH),
});
export type Registration = z.infer<typeof registrationSchema>;

/** A badge number left empty is made by the server. */
export const walkInSchema = registrationSchema.extend({ badgeNumber: optionalText(MAX_BADGE_NUMBER_LENGTH) });

const standingSchema = z.object({
  exhibitorId: idSchema.nullable(),
  isStaff: z.boolean(),
  withdrawn: z.boolean(),
});

export const registrantEditSchema = registrationSchema.extend(standingSchema.shape).partial();
export type RegistrantEdit = z.infer<typeof registrantEditSchema>;

/** A registration as staff see it. It holds nothing of the person's profile or plans. */
export const registrantSchema = standingSchema.extend({
  id: idSchema,
  email: z.string(),
  name: z.string(),
  organisation: z.string(),
  category: z.enum(CATEGORIES),
  badgeNumber: z.string(),
  hasSignedIn: z.boolean(),
});
export type Registrant = z.infer<typeof registrantSchema>;

export const REGISTRANT_GROUPS = ['everyone', 'console', 'notSignedIn', 'withdrawn'] as const;
export type RegistrantGroup = (typeof REGISTRANT_GROUPS)[number];

export const registrantSearchSchema = z.object({
  q: optionalText(254).default(''),
  group: z.enum(REGISTRANT_GROUPS).default('everyone'),
  exhibitorId: idSchema.optional(),
  offset: z.coerce.number<number>().int().min(0).default(0),
});
export type RegistrantSearch = z.infer<typeof registrantSearchSchema>;
