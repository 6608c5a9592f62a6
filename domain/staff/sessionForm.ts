import * as z from 'zod';
import { MAX_CONGRESS_DAYS } from '../congress/schemas';
import { daySchema } from '../fields';
import { toIso, toMillis } from '../time/clock';
import { DAY, MINUTE } from '../time/durations';
import type { VenueTime } from '../time/venueTime';
import { pickedId, typedLines } from './entries';
import { sessionFieldsSchema, type SessionFields } from './programme';

const { title, description, speakerNames, isWorkshop, cmeHours, capacity } = sessionFieldsSchema.shape;

const typed = z.string().trim();
const digits = typed.regex(/^\d*$/);

/** A phone's number pad has no colon, so "930" and "9.30" both mean 09:30. */
const TYPED_CLOCK = /^([01]?\d|2[0-3])[:.,h]?([0-5]\d)$/;

const timingSchema = z.object({
  day: daySchema,
  clock: typed.regex(TYPED_CLOCK).transform((text) => text.replace(TYPED_CLOCK, '$1:$2').padStart(5, '0')),
  minutes: digits
    .min(1)
    .transform(Number)
    .pipe(
      z
        .int()
        .positive()
        .max((MAX_CONGRESS_DAYS * DAY) / MINUTE),
    ),
});

function spanOf({ day, clock, minutes }: z.output<typeof timingSchema>, time: VenueTime) {
  const start = time.instantAt(day, clock);
  return { start: toIso(start), end: toIso(start + minutes * MINUTE) };
}

const entriesSchema = timingSchema.extend({
  title,
  description,
  isWorkshop,
  trackId: pickedId,
  stageId: pickedId,
  speakerNames: typedLines(speakerNames),
  cmeHours: typed.transform((text) => Number(text.replace(',', '.'))).pipe(cmeHours),
  capacity: digits.transform((text) => (text ? Number(text) : null)).pipe(capacity),
});
export type SessionEntries = z.input<typeof entriesSchema>;
export type SessionDraft = Omit<SessionFields, 'cancelled'>;

/** Staff give a start and a length, so that moving a session takes one edit. */
export const sessionFormSchema = (time: VenueTime) =>
  entriesSchema
    // A clock change skips an hour.
    .refine(({ day, clock }) => time.clock(time.instantAt(day, clock)) === clock, {
      path: ['clock'],
      when: ({ issues }) => issues.length === 0,
    })
    .transform(({ day, clock, minutes, ...rest }): SessionDraft => ({
      ...rest,
      ...spanOf({ day, clock, minutes }, time),
    }));

/** Undefined while the timing is half typed. */
export function typedSpan(entries: Partial<SessionEntries>, time: VenueTime) {
  const { data } = timingSchema.safeParse(entries);
  return data && spanOf(data, time);
}

export const entriesOf = (session: SessionDraft, time: VenueTime): SessionEntries => ({
  title: session.title,
  description: session.description,
  isWorkshop: session.isWorkshop,
  day: time.calendarDay(session.start),
  clock: time.clock(session.start),
  minutes: String(Math.ceil((toMillis(session.end) - toMillis(session.start)) / MINUTE)),
  trackId: session.trackId ?? '',
  stageId: session.stageId ?? '',
  speakerNames: session.speakerNames.join('\n'),
  cmeHours: String(session.cmeHours || ''),
  capacity: String(session.capacity ?? ''),
});

export const blankEntries = (day: string): SessionEntries => ({
  title: '',
  description: '',
  isWorkshop: false,
  day,
  clock: '',
  minutes: '60',
  trackId: '',
  stageId: '',
  speakerNames: '',
  cmeHours: '',
  capacity: '',
});
