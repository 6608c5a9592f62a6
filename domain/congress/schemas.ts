import * as z from 'zod';
import { daySchema, idSchema, instantSchema, optionalText, requiredText } from '../fields';
import { DAY } from '../time/durations';
import { zoneNamed } from '../time/zones';

export const MAX_CONGRESS_DAYS = 31;

export const trackSchema = z.object({
  id: idSchema,
  name: z.string(),
  colour: z.string().regex(/^#[0-9a-f]{6}$/i),
});
export type Track = z.infer<typeof trackSchema>;

export const hallSchema = z.object({
  id: idSchema,
  name: z.string(),
  level: z.int(),
  floorPlanNodeId: z.string().nullable(),
});
export type Hall = z.infer<typeof hallSchema>;

export const stageSchema = z.object({
  id: idSchema,
  name: z.string(),
  hallId: idSchema.nullable(),
  floorPlanNodeId: z.string().nullable(),
});
export type Stage = z.infer<typeof stageSchema>;

export const congressSetupSchema = z
  .object({
    name: requiredText(160),
    venueName: optionalText(160).optional(),
    timeZone: requiredText(64).refine((zone) => zoneNamed(zone).isValid, { params: { rule: 'timeZone' } }),
    firstDay: daySchema,
    lastDay: daySchema,
  })
  .refine(({ firstDay, lastDay }) => firstDay <= lastDay, {
    path: ['lastDay'],
    params: { rule: 'endBeforeStart' },
  })
  .refine(
    ({ firstDay, lastDay }) => !(Date.parse(lastDay) - Date.parse(firstDay) >= MAX_CONGRESS_DAYS * DAY),
    {
      path: ['lastDay'],
      params: { rule: 'tooManyDays', limit: MAX_CONGRESS_DAYS },
    },
  );
export type CongressSetup = z.infer<typeof congressSetupSchema>;

/** The name is empty and the days are null until staff set the congress up. */
export const congressSummarySchema = z.object({
  name: z.string(),
  venueName: z.string(),
  timeZone: z.string(),
  firstDay: daySchema.nullable(),
  lastDay: daySchema.nullable(),
});
export type CongressSummary = z.infer<typeof congressSummarySchema>;

export const organiserTextsSchema = z.object({
  helpText: optionalText(10_000),
  contact: optionalText(500),
  privacyNotice: optionalText(50_000),
  terms: optionalText(50_000),
  certificateWording: optionalText(2000),
});
export type OrganiserTexts = z.infer<typeof organiserTextsSchema>;

export const congressSchema = congressSummarySchema.extend({
  tracks: z.array(trackSchema),
  stages: z.array(stageSchema),
  halls: z.array(hallSchema),
  utcOffsets: z.array(z.object({ start: instantSchema, end: instantSchema, minutes: z.number() })).optional(),
});
export type Congress = z.infer<typeof congressSchema>;
