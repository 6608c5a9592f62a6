import * as z from 'zod';
import { daySchema, idSchema, instantSchema, requiredText } from '../fields';
import { tidyDoorCode } from './doorCodes';

export const rejectionSchema = z.enum(['tooEarly', 'closed', 'full', 'cancelled', 'codeReplaced', 'byStaff']);
export type Rejection = z.infer<typeof rejectionSchema>;

export const scanSchema = z.object({
  id: idSchema,
  code: requiredText(40).overwrite(tidyDoorCode),
  /** The phone's time, sent only with a scan that waited in its outbox. */
  scannedAt: instantSchema.nullish(),
});
export type Scan = z.infer<typeof scanSchema>;

export const attendanceSchema = z.object({
  id: idSchema,
  /** Null for someone who has no account. */
  delegateId: idSchema.nullable(),
  sessionId: idSchema,
  title: z.string(),
  start: instantSchema,
  end: instantSchema,
  checkInWindowMin: z.int(),
  scannedAt: instantSchema,
  source: z.enum(['live', 'queued', 'staff']),
  /** Only a phone holds pending ones: the server decides each scan as it arrives. */
  status: z.enum(['pending', 'confirmed', 'rejected']),
  /** What the workshop is worth, whatever the status. */
  cmeHours: z.number(),
  cmeHoursAwarded: z.number(),
  rejection: rejectionSchema.nullable(),
  /** The rejection in words, in the caller's language. */
  reason: z.string().nullable(),
  /** What staff wrote when they rejected it. */
  staffNote: z.string(),
  /** Confirmed attendances at the same time as this one, until staff settle them. */
  overlapsWith: z.array(z.object({ id: idSchema, title: z.string() })),
  onCertificate: z.boolean(),
});
export type Attendance = z.infer<typeof attendanceSchema>;

export const cmeSummarySchema = z.object({
  totalHours: z.number(),
  pendingHours: z.number(),
  /** The total without the earlier scan of each overlap. */
  certificateHours: z.number(),
  days: z.array(z.object({ day: daySchema, hours: z.number(), pendingHours: z.number() })),
});
export type CmeSummary = z.infer<typeof cmeSummarySchema>;
