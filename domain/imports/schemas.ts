import * as z from 'zod';

export const IMPORT_KINDS = ['registrants', 'sessions', 'exhibitors', 'sponsors'] as const;
export const importKindSchema = z.enum(IMPORT_KINDS);
export type ImportKind = z.infer<typeof importKindSchema>;

/** Holds for a file as sent, and for a workbook once unpacked. */
export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 2 ** 20;
export const MAX_IMPORT_ROWS = 100_000;
export const MAX_IMPORT_COLUMNS = 500;

/** The columns of a template and of an export. */
export const STANDARD_COLUMNS = {
  registrants: ['email', 'name', 'category', 'badge_number', 'organisation', 'country', 'exhibitor'],
  sessions: [
    'id',
    'title',
    'description',
    'start',
    'end',
    'track',
    'stage',
    'hall',
    'speakers',
    'is_workshop',
    'cme_hours',
    'capacity',
    'series',
  ],
  exhibitors: [
    'id',
    'name',
    'booth',
    'hall',
    'categories',
    'country',
    'description',
    'website',
    'sponsor_tier',
  ],
  sponsors: ['name', 'sponsor_tier', 'description', 'website'],
} as const;

/** Columns that hold a part of a standard one, or say whether their row counts. */
const OTHER_COLUMNS = {
  registrants: ['first_name', 'last_name', 'status'],
  sessions: ['date', 'end_date', 'time', 'duration', 'time_zone', 'status'],
  exhibitors: [],
  sponsors: [],
} as const;

export const columnsOf = (kind: ImportKind) => [...STANDARD_COLUMNS[kind], ...OTHER_COLUMNS[kind]];

export const columnSchema = z.enum(IMPORT_KINDS.flatMap(columnsOf));
export type Column = z.infer<typeof columnSchema>;

/** Each required column, followed by those that can stand in for it. */
export const REQUIRED_COLUMNS: Record<ImportKind, [Column, ...Column[]][]> = {
  registrants: [['email'], ['name', 'last_name']],
  sessions: [['title'], ['start', 'date'], ['end', 'end_date', 'duration', 'time']],
  exhibitors: [['name']],
  sponsors: [['name'], ['sponsor_tier']],
};

/** `removed` is the one value that no column holds: a record's presence in a file says it. */
const fieldSchema = z.enum([...columnSchema.options, 'removed']);
export type Field = z.infer<typeof fieldSchema>;

/** A row or a record as text in one spelling, so that equal values are equal strings. Instants are in UTC. */
export type Values = Partial<Record<Field, string>>;

/** What each of a file's columns holds, from the left. */
export type Mapping = (Column | null)[];

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const importOptionsSchema = z.object({
  preview: z.stringbool().default(false),
  removeMissing: z.stringbool().default(false),
  sheet: z.string().optional(),
  dateOrder: z.enum(DATE_ORDERS).optional(),
  /** What each of the file's columns holds, from the left, such as `email,,name`. An empty one is not read. */
  columns: z
    .string()
    .transform((list) => list.split(',').map((column) => column || null))
    .pipe(z.array(columnSchema.nullable()).max(MAX_IMPORT_COLUMNS))
    .optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

/** How a file was understood. It also comes with the refusal of a file that lacks a required column. */
export const layoutSchema = z.object({
  sheet: z.string().nullable(),
  sheets: z.array(z.string()),
  headerRow: z.int(),
  rows: z.int(),
  columns: z.array(z.object({ header: z.string(), sample: z.string(), column: columnSchema.nullable() })),
  missingColumns: z.array(columnSchema),
});
export type Layout = z.infer<typeof layoutSchema>;

/** `row` is the number that a spreadsheet shows, and `column` the heading as the file has it. */
const findingSchema = z.object({ row: z.int(), column: z.string(), value: z.string(), message: z.string() });
export type ReportedFinding = z.infer<typeof findingSchema>;

const differenceSchema = z.object({ field: fieldSchema, inApp: z.string(), inFile: z.string() });
export type FieldDifference = z.infer<typeof differenceSchema>;

const recordSchema = z.object({
  outcome: z.enum(['created', 'updated', 'unchanged', 'missing']),
  row: z.int().nullable(),
  values: z.partialRecord(fieldSchema, z.string()),
  changes: z.array(differenceSchema),
  /** Edits that stay, because their cell is as it was at the last import. */
  kept: z.array(differenceSchema),
  /** How many delegates are told of this change, or would be told of this removal. */
  told: z.int(),
});
export type ReportedRecord = z.infer<typeof recordSchema>;
export type Outcome = ReportedRecord['outcome'];

/** The counts are exact. The lists are cut short for a very large file. */
export const importReportSchema = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  /** Those of the unchanged whose rows still hold something new for later imports to go by, such as an `id`. */
  remembered: z.int(),
  /** Records that an earlier file of this kind brought and this one lacks. */
  missing: z.int(),
  /** A bad row could be any of the missing records, and a file without rows is a failed export. */
  canRemove: z.boolean(),
  removed: z.int(),
  problemRows: z.int(),
  told: z.int(),
  dateOrder: z.enum([...DATE_ORDERS, 'ambiguous']).nullable(),
  errors: z.array(findingSchema),
  notes: z.array(findingSchema),
  /** Only a preview lists them. */
  records: z.array(recordSchema),
  layout: layoutSchema,
});
export type ImportReport = z.infer<typeof importReportSchema>;
