import * as z from 'zod';

export const MAX_LOGO_MEGABYTES = 5;
export const MAX_LOGO_BYTES = MAX_LOGO_MEGABYTES * 2 ** 20;
export const LOGOS_IN_A_BATCH = 40;

/** A logo's path comes from its bytes, so a copy on a phone is never out of date. */
export const logoPathSchema = z.string().regex(/^\/logos\/[0-9a-f]{24}\.webp$/);

export const logoChangeSchema = z.object({ logoPath: logoPathSchema.nullable() });
export type LogoChange = z.infer<typeof logoChangeSchema>;

export const logoSchema = z.object({ path: logoPathSchema, dataUri: z.string() });
export type Logo = z.infer<typeof logoSchema>;
