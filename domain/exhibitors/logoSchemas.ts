import * as z from 'zod';
import { LOGO_FOLDER } from './logos';

/** A logo's path comes from its bytes, so a copy on a phone is never out of date. */
export const logoPathSchema = z.string().startsWith(LOGO_FOLDER);

export const logoChangeSchema = z.object({ logoPath: logoPathSchema.nullable() });

export const logoSchema = z.object({ path: logoPathSchema, base64: z.string() });
export type Logo = z.infer<typeof logoSchema>;
