import * as z from 'zod';
import { idSchema, instantSchema, optionalText } from '../fields';
import { importKindSchema } from '../imports/schemas';
import { REPORT_OUTCOMES } from '../network/schemas';
import { STAFF_ACTIONS } from './actions';

export const LOG_ENTRIES_IN_A_PAGE = 50;

const loggedValueSchema = z.union([z.string(), z.number(), z.boolean(), z.null(), z.array(z.string())]);
export type LoggedValue = z.infer<typeof loggedValueSchema>;

/** Holds names in place of ids, so that it still reads well after what it names has gone. */
const fieldChangeSchema = z.object({
  field: z.string(),
  from: loggedValueSchema,
  to: loggedValueSchema,
});
export type FieldChange = z.infer<typeof fieldChangeSchema>;

/** What the console can put into words. An entry may hold more. */
const detailsSchema = z
  .looseObject({
    changes: z.array(fieldChangeSchema),
    /** Texts that changed, and are too long to keep. */
    fields: z.array(z.string()),
    email: z.string(),
    reason: z.string(),
    place: z.string().nullable(),
    outcome: z.enum(REPORT_OUTCOMES),
    kind: importKindSchema,
    created: z.int(),
    updated: z.int(),
    removed: z.int(),
  })
  .partial();

export const logEntrySchema = z.object({
  id: z.int(),
  staffName: z.string(),
  action: z.enum(STAFF_ACTIONS),
  subject: z.string(),
  details: detailsSchema,
  at: instantSchema,
});
export type LogEntry = z.infer<typeof logEntrySchema>;

export const logQuerySchema = z.object({
  q: optionalText(254).default(''),
  staffId: idSchema.optional(),
  /** The id of the last entry already seen. */
  before: z.coerce.number<number>().int().positive().optional(),
});

export const logAuthorSchema = z.object({ id: idSchema, name: z.string() });
export type LogAuthor = z.infer<typeof logAuthorSchema>;
