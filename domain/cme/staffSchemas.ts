import * as z from 'zod';
import { CATEGORIES } from '../account/schemas';
import { sessionSchema } from '../agenda/schemas';
import { idSchema, instantSchema, requiredText } from '../fields';
import { attendanceSchema, rejectionSchema } from './schemas';

export const MAX_REASON_LENGTH = 300;

export const workshopSchema = sessionSchema.extend({
  checkInCode: z.string(),
  /** What the door's QR holds. */
  doorLink: z.string(),
  stageName: z.string().nullable(),
  confirmedCount: z.int(),
});
export type Workshop = z.infer<typeof workshopSchema>;

/** Naming the leaked code makes a second sending harmless. */
export const codeReplacementSchema = z.object({ leakedCode: requiredText(40) });

/** A person as the registration list has them. */
const attendeeSchema = z.object({
  registrantId: idSchema,
  name: z.string(),
  organisation: z.string(),
  badgeNumber: z.string(),
});
export type Attendee = z.infer<typeof attendeeSchema>;

export const badgeQuerySchema = z.object({ number: requiredText(200) });

export const badgeHolderSchema = attendeeSchema.extend({
  /** The name on their phone's badge, which they can edit. */
  profileName: z.string(),
  category: z.enum(CATEGORIES),
  withdrawnAt: instantSchema.nullable(),
});
export type BadgeHolder = z.infer<typeof badgeHolderSchema>;

export const reasonSchema = z.object({ reason: requiredText(MAX_REASON_LENGTH) });

export const additionSchema = reasonSchema.extend({
  id: idSchema,
  sessionId: idSchema,
  registrantId: idSchema,
});
export type Addition = z.infer<typeof additionSchema>;

export const decisionSchema = reasonSchema.extend({
  id: idSchema,
  action: z.enum(['reject', 'restore', 'allowOverlap']),
});
export type Decision = z.infer<typeof decisionSchema>;

const attendanceChangeSchema = z.object({
  id: idSchema,
  action: z.enum(['scan', 'add', ...decisionSchema.shape.action.options]),
  /** Null when the change left it confirmed. */
  rejection: rejectionSchema.nullable(),
  /** Null for the delegate's own scan. */
  staffName: z.string().nullable(),
  reason: z.string(),
  at: instantSchema,
});
export type AttendanceChange = z.infer<typeof attendanceChangeSchema>;
export const historySchema = z.array(attendanceChangeSchema);

export const staffAttendanceSchema = attendanceSchema.extend({
  ...attendeeSchema.shape,
  receivedAt: instantSchema,
});
export type StaffAttendance = z.infer<typeof staffAttendanceSchema>;

export const cmeTotalSchema = attendeeSchema.omit({ registrantId: true }).extend({
  /** The registrant's. */
  id: idSchema,
  workshops: z.int(),
  totalHours: z.number(),
  certificateHours: z.number(),
  hasOverlap: z.boolean(),
  lateScans: z.int(),
});
export type CmeTotal = z.infer<typeof cmeTotalSchema>;
