import * as z from 'zod';
import { idSchema, instantSchema, optionalText, requiredText } from '../fields';
import { MAX_KEPT_CLASHES, MAX_SESSION_NOTE_LENGTH } from './limits';

/** A session as delegates receive it: the door code is never part of it. */
export const sessionSchema = z.object({
  id: idSchema,
  title: requiredText(500),
  description: optionalText(20_000),
  start: instantSchema,
  end: instantSchema,
  trackId: idSchema.nullable(),
  stageId: idSchema.nullable(),
  speakerNames: z.array(requiredText(200)).max(100),
  isWorkshop: z.boolean(),
  cmeHours: z.number().min(0).max(8).multipleOf(0.25),
  capacity: z.int().positive().max(1_000_000).nullable(),
  checkInWindowMin: z.int(),
  series: requiredText(200).nullable(),
  /** A cancelled session shows only to those who starred it. */
  cancelled: z.boolean(),
});
export type Session = z.infer<typeof sessionSchema>;

/** Overlaps that the delegate has seen and chosen to live with. One that grows is raised again. */
export const keptClashesSchema = z
  .array(z.object({ withId: idSchema, minutes: z.int().positive() }))
  .max(MAX_KEPT_CLASHES);
export type KeptClashes = z.infer<typeof keptClashesSchema>;

export const agendaItemSchema = z.object({
  delegateId: idSchema,
  sessionId: idSchema,
  addedAt: instantSchema,
  keptClashes: keptClashesSchema,
});
export type AgendaItem = z.infer<typeof agendaItemSchema>;

/** Not trimmed, because a note is saved while it is being typed. A blank one is removed. */
export const sessionNoteInputSchema = z.object({ text: z.string().max(MAX_SESSION_NOTE_LENGTH) });

export const sessionNoteSchema = sessionNoteInputSchema.extend({
  sessionId: idSchema,
  updatedAt: instantSchema,
});
export type SessionNote = z.infer<typeof sessionNoteSchema>;
