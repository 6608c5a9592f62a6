import type { MeetingPlace, PlaceLinks } from '@brassard/domain/venue/links';
import { useVenue } from '~/store/api/venue';
import type { MapLink } from '../params';

/** There is none for a place in free text that is not on the plan. */
export function meetingLink(meeting: MeetingPlace, links: PlaceLinks | undefined): MapLink | undefined {
  const place = links?.meeting(meeting);
  if (place && place !== links?.hall(meeting.hallId)) return { place: place.id };
  return meeting.hallId ? { hall: meeting.hallId } : undefined;
}

export const useMeetingLink = (meeting: MeetingPlace) => meetingLink(meeting, useVenue().data?.links);
