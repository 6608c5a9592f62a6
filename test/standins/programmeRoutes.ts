import { agendaItemSchema, sessionNoteInputSchema, type AgendaItem } from '@brassard/domain/agenda/schemas';
import type { OrganiserTexts } from '@brassard/domain/congress/schemas';
import { visitChangeSchema } from '@brassard/domain/exhibitors/schemas';
import { withVisitChange } from '@brassard/domain/exhibitors/visits';
import { toIso } from '@brassard/domain/time/clock';
import type { VenueState } from '@brassard/domain/venue/schemas';
import { withId } from './records';
import { changed, type Call, type Routes } from './route';

const NO_TEXTS: OrganiserTexts = {
  helpText: '',
  contact: '',
  privacyNotice: '',
  terms: '',
  certificateWording: '',
};
const BUNDLED_VENUE: VenueState = { version: null, provisional: true, decidedAt: null, boothLinks: [] };

function setStars({ caller, tell }: Call, stars: AgendaItem[]): AgendaItem[] {
  caller.stars = stars;
  tell([caller.id], changed('agenda'));
  return stars;
}

export const programmeRoutes: Routes = {
  'GET /congress': ({ records }) => records.congress,
  'GET /congress/texts': () => NO_TEXTS,
  'GET /venue': () => BUNDLED_VENUE,
  'GET /inbox': () => [],
  // These have no `/changes` here. A phone that is refused those fetches the whole list.
  'GET /sessions': ({ records }) => records.sessions,
  'GET /exhibitors': ({ records }) => records.exhibitors,

  'GET /agenda': ({ caller }) => caller.stars,
  'PUT /agenda/:id'(call) {
    const { records, caller, id, now } = call;
    const sessionId = withId(records.sessions, id).id;
    if (caller.stars.some((star) => star.sessionId === id)) return caller.stars;
    return setStars(call, [
      ...caller.stars,
      { delegateId: caller.id, sessionId, addedAt: toIso(now), keptClashes: [] },
    ]);
  },
  'PATCH /agenda/:id'(call) {
    const kept = agendaItemSchema.pick({ keptClashes: true }).parse(call.body);
    const stars = call.caller.stars.map((star) => (star.sessionId === call.id ? { ...star, ...kept } : star));
    return setStars(call, stars);
  },
  'DELETE /agenda/:id'(call) {
    const others = call.caller.stars.filter(({ sessionId }) => sessionId !== call.id);
    return setStars(call, others);
  },

  'GET /agenda/notes': ({ caller }) => caller.notes,
  'PUT /agenda/notes/:id'({ records, caller, id, body, now }) {
    const { text } = sessionNoteInputSchema.parse(body);
    const sessionId = withId(records.sessions, id).id;
    caller.notes = caller.notes.filter((note) => note.sessionId !== id);
    if (text.trim()) caller.notes.push({ sessionId, text, updatedAt: toIso(now) });
  },

  'GET /visits': ({ caller }) => caller.visits,
  'PATCH /visits/:id'({ records, caller, id, body }) {
    caller.visits = withVisitChange(
      caller.visits,
      withId(records.exhibitors, id),
      visitChangeSchema.parse(body),
    );
    return caller.visits.find(({ exhibitorId }) => exhibitorId === id);
  },
};
