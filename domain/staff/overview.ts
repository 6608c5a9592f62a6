import * as z from 'zod';
import { walletStatusSchema } from '../badge/schemas';
import { daySchema, idSchema, instantSchema } from '../fields';
import { PROGRAMME_FAULTS } from './programme';

/** From an empty database to a ready congress, in the order that the console suggests. */
export const SETUP_STEPS = [
  'congress',
  'registrants',
  'sessions',
  'exhibitors',
  'floorPlan',
  'texts',
] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export const UNPLACED_KINDS = ['halls', 'stages', 'booths'] as const;

/** Trouble that the server notices by itself. */
const incidentSchema = z.object({
  kind: z.enum(['mailFailing', 'signInFlood']),
  detail: z.string(),
  at: instantSchema,
});
export type Incident = z.infer<typeof incidentSchema>;
export type IncidentKind = Incident['kind'];

/** How many there are, with the names of the first few. */
const findingSchema = z.object({ count: z.int(), examples: z.array(z.string()) });
export type Finding = z.infer<typeof findingSchema>;

export const overviewSchema = z.object({
  done: z.record(z.enum(SETUP_STEPS), z.boolean()),
  counts: z.record(z.enum(['registrants', 'signedIn', 'sessions', 'exhibitors']), z.int()),
  incidents: z.array(incidentSchema),
  openReports: z.int(),
  programmeFaults: z.record(z.enum(PROGRAMME_FAULTS), findingSchema),
  unplaced: z.record(z.enum(UNPLACED_KINDS), findingSchema),
  wallets: walletStatusSchema,
  /** First sign-ins on each of the last days. */
  signIns: z.array(z.object({ day: daySchema, count: z.int() })),
  mostStarred: z.array(z.object({ id: idSchema, title: z.string(), stars: z.int() })),
  cmeHours: z.array(z.object({ day: daySchema, hours: z.number() })),
});
export type Overview = z.infer<typeof overviewSchema>;
