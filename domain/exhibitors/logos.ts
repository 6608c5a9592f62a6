import * as z from 'zod';

export const MAX_LOGO_MEGABYTES = 5;
export const MAX_LOGO_BYTES = MAX_LOGO_MEGABYTES * 2 ** 20;
export const LOGOS_IN_A_BATCH = 40;
export const LOGO_FOLDER = '/logos/';

/** A logo's path comes from its bytes, so a copy on a phone is never out of date. */
export const logoPathSchema = z.string().startsWith(LOGO_FOLDER);

export const logoChangeSchema = z.object({ logoPath: logoPathSchema.nullable() });

export const logoSchema = z.object({ path: logoPathSchema, base64: z.string() });
export type Logo = z.infer<typeof logoSchema>;
