import * as z from 'zod';
import { idSchema, instantSchema } from '../fields';

const slotSchema = z.object({
  start: instantSchema,
  end: instantSchema,
  stageName: z.string().nullable(),
  cancelled: z.boolean(),
});
export type SessionSlot = z.infer<typeof slotSchema>;

/** Notices hold facts, not sentences, so each phone and each mail words them in its reader's language. */
const noticeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('sessionChanged'),
    sessionId: idSchema,
    title: z.string(),
    before: slotSchema,
    after: slotSchema,
  }),
  z.object({ kind: z.literal('announcement'), title: z.string(), body: z.string() }),
  z.object({ kind: z.literal('emailChanged'), staffName: z.string(), from: z.string(), to: z.string() }),
  z.object({
    kind: z.enum(['connectionRequested', 'connectionAccepted']),
    personId: idSchema,
    personName: z.string(),
  }),
  z.object({
    kind: z.enum(['meetingRequested', 'meetingAccepted', 'meetingDeclined', 'meetingCancelled']),
    meetingId: idSchema,
    personName: z.string(),
    start: instantSchema,
  }),
  z.object({
    kind: z.literal('attendanceDecided'),
    sessionId: idSchema.nullable(),
    title: z.string(),
    confirmed: z.boolean(),
    cmeHours: z.number(),
    /** Why it was rejected, in the recipient's language. */
    reason: z.string().nullable(),
  }),
]);
export type Notice = z.infer<typeof noticeSchema>;

export const inboxItemSchema = z.object({
  id: idSchema,
  notice: noticeSchema,
  createdAt: instantSchema,
  seenAt: instantSchema.nullable(),
});
export type InboxItem = z.infer<typeof inboxItemSchema>;

/** A phone holds this many of the newest items. */
export const INBOX_LENGTH = 200;
export const seenItemsSchema = z.object({ ids: z.array(idSchema).max(INBOX_LENGTH) });
