import * as z from 'zod';

export const idSchema = z.guid().toLowerCase();

/** ISO 8601 with an offset. The server always answers in UTC with milliseconds, so its instants sort as text. */
export const instantSchema = z
  .string()
  // ISO 8601 lets the seconds be left out, and zod does not.
  .overwrite((text) => (text[16] === ':' ? text : text.replace(/T\d\d:\d\d/, '$&:00')))
  .check(z.iso.datetime({ offset: true }));

/** `YYYY-MM-DD` on the venue's calendar. */
export const daySchema = z.iso.date();

export const optionalText = (maxLength: number) => z.string().trim().max(maxLength);
export const requiredText = (maxLength: number) => optionalText(maxLength).min(1);

export const LANGUAGES = ['en', 'fr'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const errorSchema = z.looseObject({ code: z.string(), message: z.string() });
export type ErrorBody = z.infer<typeof errorSchema>;
