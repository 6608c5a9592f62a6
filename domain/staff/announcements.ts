import * as z from 'zod';
import { idSchema, instantSchema, requiredText } from '../fields';

export const MAX_ANNOUNCEMENT_LENGTH = 2000;

export const announcementDraftSchema = z.object({
  title: requiredText(120),
  body: requiredText(MAX_ANNOUNCEMENT_LENGTH),
});
export type AnnouncementDraft = z.infer<typeof announcementDraftSchema>;

export const announcementSchema = announcementDraftSchema.extend({
  id: idSchema,
  staffName: z.string(),
  sentAt: instantSchema,
});
export type Announcement = z.infer<typeof announcementSchema>;
