import * as z from 'zod';
import { idSchema, instantSchema, languageSchema, optionalText, requiredText } from '../fields';

export const ROLES = [
  'clinician',
  'nurse',
  'researcher',
  'commander',
  'industry',
  'government',
  'student',
  'other',
] as const;
export type Role = (typeof ROLES)[number];

export const GOALS = ['learn', 'partner', 'procure', 'recruit', 'present'] as const;

export const CATEGORIES = ['delegate', 'speaker', 'exhibitor', 'staff', 'press'] as const;
export type Category = (typeof CATEGORIES)[number];

export const MAX_GOALS = 3;
export const MAX_BIO_LENGTH = 300;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .normalize()
  .min(1)
  .max(254)
  .check(z.email({ pattern: /^[^\s@",;:<>()[\]\\]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u }));
export const personNameSchema = requiredText(120);
export const organisationSchema = optionalText(160);
/** An ISO 3166 two-letter code, or empty for someone who would rather not say. */
export const countrySchema = z
  .string()
  .toUpperCase()
  .regex(/^([A-Z]{2})?$/);

export const profileSchema = z.object({
  name: personNameSchema,
  organisation: organisationSchema,
  country: countrySchema,
  role: z.enum(ROLES),
  interests: z.array(idSchema).max(1000),
  goals: z.array(z.enum(GOALS)).max(MAX_GOALS),
  bio: optionalText(MAX_BIO_LENGTH),
  discoverable: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

/** An interest is required as soon as there is a track to choose. */
export const profileSchemaFor = (trackCount: number) =>
  profileSchema.extend({ interests: profileSchema.shape.interests.min(Math.min(trackCount, 1)) });

export const preferencesSchema = z.object({ language: languageSchema, mailDigest: z.boolean() });
export type Preferences = z.infer<typeof preferencesSchema>;

/** A delegate's own record. Nobody else ever receives it. */
export const delegateSchema = z.object({
  ...profileSchema.shape,
  ...preferencesSchema.shape,
  id: idSchema,
  /** The registration that this account signs in with. */
  authUserId: idSchema,
  email: z.string(),
  category: z.enum(CATEGORIES),
  badgeNumber: z.string(),
  exhibitorId: idSchema.nullable(),
  isStaff: z.boolean(),
  profileComplete: z.boolean(),
  createdAt: instantSchema,
});
export type Delegate = z.infer<typeof delegateSchema>;

export const codeRequestSchema = z.object({ email: emailSchema });
export const verificationSchema = z.object({ email: emailSchema, code: requiredText(20) });
export const signedInSchema = z.object({ token: z.string(), delegate: delegateSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const revocationSchema = z.object({ stub: z.string() });
