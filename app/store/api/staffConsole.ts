import type { CongressSetup, OrganiserTexts } from '@brassard/domain/congress/schemas';
import type { Announcement, AnnouncementDraft } from '@brassard/domain/staff/announcements';
import type { ExhibitorFields } from '@brassard/domain/staff/exhibitors';
import { LOG_ENTRIES_IN_A_PAGE, type LogAuthor, type LogEntry } from '@brassard/domain/staff/log';
import type { Overview } from '@brassard/domain/staff/overview';
import type { NewStage, SessionFields } from '@brassard/domain/staff/programme';
import {
  REGISTRANTS_IN_A_PAGE,
  type Registrant,
  type RegistrantEdit,
  type RegistrantSearch,
  type Registration,
} from '@brassard/domain/staff/registrants';
import { SECOND } from '@brassard/domain/time/durations';
import { useState } from 'react';
import type { Client } from '../client';
import { useAccount } from '../context';
import type { SavedDocument } from '../documents';
import { useDocument } from '../hooks';
import { useLive, useLiveAction } from '../live';
import { useLivePages } from '../livePages';
import { sessionsDocument } from './agenda';
import { congressDocument, useOrganiserTexts } from './congress';
import { exhibitorsDocument } from './exhibitors';

const OVERVIEW_REFRESH = 30 * SECOND;

export const useOverview = (isShown: boolean) =>
  useLive<Overview>('/staff/overview', { enabled: isShown, refetchInterval: OVERVIEW_REFRESH });

/** Cancelled ones too, in no order. */
export const useAllSessions = () => useDocument(sessionsDocument);
export const useStarCount = (id: string) =>
  useLive<{ count: number }>(`/staff/sessions/${id}/stars`).data?.count;
export const useAnnouncements = () => useLive<Announcement[]>('/staff/announcements');
export const useLogAuthors = () => useLive<LogAuthor[]>('/staff/log/authors');

export const useRegistrants = ({ q = '', ...filters }: Partial<Omit<RegistrantSearch, 'offset'>>) =>
  useLivePages<Registrant>('/staff/registrants', {
    q,
    filters,
    pageSize: REGISTRANTS_IN_A_PAGE,
    after: (rows) => ({ offset: rows.length }),
  });

/** Never a remembered copy, because a form opens with it. */
export function useRegistrant(id: string) {
  const { data, error, refetch, isFetchedAfterMount } = useLive<Registrant>(
    `/staff/registrants/${encodeURIComponent(id)}`,
  );
  return { data: isFetchedAfterMount ? data : undefined, error, refetch };
}

export const useStaffLog = (q: string, staffId: string | undefined) =>
  useLivePages<LogEntry>('/staff/log', {
    q,
    filters: { staffId },
    pageSize: LOG_ENTRIES_IN_A_PAGE,
    after: (entries) => ({ before: entries.at(-1)?.id }),
  });

/** Ends once this device's copy shows the change. Other phones hear of it from the server. */
function useChange<Input, Answer>(
  document: SavedDocument<unknown> | undefined,
  send: (client: Client, input: Input) => Promise<Answer>,
) {
  const { cache } = useAccount();
  return useLiveAction(async (client, input: Input) => {
    const answer = await send(client, input);
    if (document) await cache.refresh(document);
    return answer;
  });
}

const useEdit = <Edit>(path: string, document?: SavedDocument<unknown>) =>
  useChange(document, (client, { id, edit }: { id: string; edit: Edit }) =>
    client.patch(`${path}/${id}`, edit),
  );

/** A draft that is sent again after a lost reply keeps its id, so it is not added twice. */
function useAdd<Draft, Added = unknown>(path: string, document?: SavedDocument<unknown>) {
  const { services } = useAccount();
  const [unanswered] = useState(() => new Map<string, string>());
  return useChange(document, async (client, draft: Draft) => {
    const key = JSON.stringify(draft);
    const id = unanswered.get(key) ?? services.newId();
    unanswered.set(key, id);
    const added = await client.post<Added>(path, { ...draft, id });
    unanswered.delete(key);
    return added;
  });
}

export const useAddSession = () => useAdd<SessionFields>('/staff/sessions', sessionsDocument);
export const useAddStage = () => useAdd<Omit<NewStage, 'id'>>('/staff/stages', congressDocument);
export const useAddWalkIn = () => useAdd<Registration, Registrant>('/staff/registrants');
export const useAnnounce = () => useAdd<AnnouncementDraft>('/staff/announcements');

export const useEditSession = () => useEdit<Partial<SessionFields>>('/staff/sessions', sessionsDocument);
export const useEditTrack = () => useEdit<{ colour: string }>('/staff/tracks', congressDocument);
export const useEditStage = () => useEdit<{ hallId: string | null }>('/staff/stages', congressDocument);
export const useEditRegistrant = () => useEdit<RegistrantEdit>('/staff/registrants');
export const useEditExhibitor = () =>
  useEdit<Partial<ExhibitorFields>>('/staff/exhibitors', exhibitorsDocument);

export const useSetUpCongress = () =>
  useChange(congressDocument, (client, setup: CongressSetup) => client.put('/staff/congress', setup));

export function useEditTexts() {
  const { refetch } = useOrganiserTexts();
  return useLiveAction((client, edit: Partial<OrganiserTexts>) =>
    client.patch('/staff/texts', edit).then(refetch),
  );
}
