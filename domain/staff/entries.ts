import * as z from 'zod';

/** A pick list stands for "none" with an empty value. */
export const pickedId = z.string().transform((id) => id || null);

/** A list typed one item to a line. It is checked as a whole, because one box shows its error. */
export const typedLines = (list: z.ZodType<string[]>) =>
  z
    .string()
    .transform((text) => text.split(/[\n;]/).flatMap((line) => line.trim() || []))
    .refine((lines) => list.safeParse(lines).success);
