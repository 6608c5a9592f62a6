import * as z from 'zod';
import { profileSchema } from '../account/schemas';
import { daySchema, idSchema, instantSchema, optionalText, requiredText } from '../fields';
import {
  MAX_PEOPLE_QUERY_LENGTH,
  MAX_MESSAGES_IN_A_PAGE,
  MESSAGES_IN_A_PAGE,
  MAX_MESSAGE_LENGTH,
  MAX_MEETING_NOTE_LENGTH,
  MAX_REPORT_NOTE_LENGTH,
} from './limits';

/** All that one delegate ever learns of another. */
export const personSchema = z.object({
  id: idSchema,
  /** Null for someone who is not discoverable and has neither approached nor accepted the viewer. */
  name: z.string().nullable(),
  organisation: z.string(),
  /** Null for anyone who is not discoverable. */
  profile: profileSchema
    .pick({ country: true, role: true, interests: true, goals: true, bio: true })
    .nullable(),
});
export type Person = z.infer<typeof personSchema>;

export const peopleSearchSchema = z.object({ q: requiredText(MAX_PEOPLE_QUERY_LENGTH) });

/** How two people's goals fit, from the viewer's side. */
const GOAL_PAIRINGS = ['partners', 'youProcure', 'theyProcure', 'youRecruit', 'theyRecruit'] as const;
export type GoalPairing = (typeof GOAL_PAIRINGS)[number];

const matchGroundsSchema = z.object({
  score: z.int().min(0).max(100),
  sharedInterests: z.array(idSchema),
  goalPairing: z.enum(GOAL_PAIRINGS).nullable(),
  rolesDiffer: z.boolean(),
});
export type MatchGrounds = z.infer<typeof matchGroundsSchema>;

export const matchSchema = matchGroundsSchema.extend({
  delegateId: idSchema,
  otherId: idSchema,
  person: personSchema,
  /** The grounds in words, in the caller's language. */
  reasons: z.array(z.string()),
  hidden: z.boolean(),
  computedAt: instantSchema,
});
export type Match = z.infer<typeof matchSchema>;

/** Someone hidden only leaves the matches. Someone blocked cannot reach the delegate at all. */
export const avoidanceSchema = z.object({ kind: z.enum(['hidden', 'blocked']), person: personSchema });
export type Avoidance = z.infer<typeof avoidanceSchema>;

export const answerSchema = z.object({ status: z.enum(['accepted', 'declined', 'cancelled']) });
export type Answer = z.infer<typeof answerSchema>['status'];

export const connectionRequestSchema = z.object({ id: idSchema, toId: idSchema });
export type ConnectionRequest = z.infer<typeof connectionRequestSchema>;

export const connectionSchema = connectionRequestSchema.extend({
  fromId: idSchema,
  status: z.enum(['pending', ...answerSchema.shape.status.options]),
  updatedAt: instantSchema,
  /** The other one of the two. */
  person: personSchema,
});
export type Connection = z.infer<typeof connectionSchema>;

export const messageDraftSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  // PostgreSQL cannot store a NUL.
  body: requiredText(MAX_MESSAGE_LENGTH).refine((body) => !body.includes('\0')),
});
export type MessageDraft = z.infer<typeof messageDraftSchema>;

/** A message's place in its thread: 1, 2, 3 and so on, with no gaps. */
export const positionSchema = z.int32().positive();

export const historyQuerySchema = z.object({
  before: z.coerce.number().pipe(positionSchema).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_MESSAGES_IN_A_PAGE).default(MESSAGES_IN_A_PAGE),
});

export const messageSchema = messageDraftSchema.extend({
  senderId: idSchema,
  position: positionSchema,
  /** Empty once deleted. */
  body: z.string(),
  deleted: z.boolean(),
  sentAt: instantSchema,
  deliveredAt: instantSchema.nullable(),
  readAt: instantSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export const threadSchema = z.object({
  id: idSchema,
  memberIds: z.array(idSchema).length(2),
  person: personSchema,
  /** False once the two may no longer chat. The history stays. */
  open: z.boolean(),
  /** Rises whenever a message is added, delivered, read or deleted. */
  revision: z.int(),
  lastMessageAt: instantSchema.nullable(),
  lastMessage: messageSchema.nullable(),
  unreadCount: z.int(),
});
export type Thread = z.infer<typeof threadSchema>;

export const MEETING_DURATIONS = [15, 30, 45, 60] as const;

export const meetingRequestSchema = z.object({
  id: idSchema,
  inviteeId: idSchema,
  start: instantSchema,
  durationMin: z.literal(MEETING_DURATIONS),
  /** Free text, or the name of the hall that `hallId` gives. */
  place: requiredText(200),
  hallId: idSchema.nullable().default(null),
  note: optionalText(MAX_MEETING_NOTE_LENGTH).default(''),
});
export type MeetingRequest = z.infer<typeof meetingRequestSchema>;

export const meetingSchema = meetingRequestSchema.extend({
  organiserId: idSchema,
  requestedAt: instantSchema,
  place: z.string(),
  status: z.enum(['requested', ...answerSchema.shape.status.options]),
  /** The other one of the two. */
  person: personSchema,
  /** The firm that the invitee represents, if any. */
  exhibitorName: z.string().nullable(),
});
export type Meeting = z.infer<typeof meetingSchema>;

export const suggestionQuerySchema = z.object({
  inviteeId: idSchema,
  day: daySchema,
  durationMin: z.coerce.number().pipe(meetingRequestSchema.shape.durationMin),
});
export type SuggestionQuery = z.infer<typeof suggestionQuerySchema>;

export const REPORT_REASONS = ['harassment', 'spam', 'impersonation', 'security', 'other'] as const;

export const reportDraftSchema = z.object({
  id: idSchema,
  personId: idSchema,
  /** A message that this person sent to the reporter. It is the only one that staff can read. */
  messageId: idSchema.nullable().default(null),
  reason: z.enum(REPORT_REASONS),
  note: optionalText(MAX_REPORT_NOTE_LENGTH),
});
export type ReportDraft = z.infer<typeof reportDraftSchema>;

export const REPORT_OUTCOMES = ['dismissed', 'messageRemoved', 'profileCleared', 'withdrawn'] as const;
export type ReportOutcome = (typeof REPORT_OUTCOMES)[number];

const registeredPersonSchema = z.object({ name: z.string(), email: z.string() });

/** A report as staff receive it. */
export const reportSchema = reportDraftSchema.pick({ id: true, reason: true, note: true }).extend({
  reporter: registeredPersonSchema,
  reported: registeredPersonSchema.extend({
    /** The name in their profile, which need not be the registered one. */
    shownName: z.string(),
    /** Empty unless the profile is discoverable. */
    bio: z.string(),
    reportCount: z.int(),
  }),
  message: messageSchema.pick({ body: true, deleted: true }).nullable(),
  createdAt: instantSchema,
  outcome: z.enum(REPORT_OUTCOMES).nullable(),
  handledBy: z.string().nullable(),
});
export type Report = z.infer<typeof reportSchema>;
