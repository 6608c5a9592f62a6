import { buildMyAgenda, meetingEntry, type MyAgenda } from '@brassard/domain/agenda/myAgenda';
import { indexProgramme, type Programme } from '@brassard/domain/agenda/programme';
import type { AgendaItem, KeptClashes, Session } from '@brassard/domain/agenda/schemas';
import { createSearch } from '@brassard/domain/search/createSearch';
import { toIso } from '@brassard/domain/time/clock';
import memoizeOne from 'memoize-one';
import { useMemo } from 'react';
import type { Account, Area } from '../account';
import { useAccount } from '../context';
import { recordsDocument } from '../documents';
import { useDocument, useSelected } from '../hooks';
import { readCongress, useCongress } from './congress';
import { readAcceptedMeetings, type AcceptedMeeting } from './network/meetings';
import { saveSessionNote, sessionNotesDocument } from './sessionNotes';
import { addStar, keepClashes, removeStar, starsDocument } from './stars';

export const sessionsDocument = recordsDocument<Session>('sessions');

export const agendaArea: Area = {
  documents: [sessionsDocument, starsDocument, sessionNotesDocument],
  writes: [addStar, removeStar, keepClashes, saveSessionNote],
};

const NOTHING_PLANNED: MyAgenda = { entries: [], clashes: [] };
const indexed = memoizeOne(indexProgramme);
const built = memoizeOne(
  (programme?: Programme, stars: AgendaItem[] = [], meetings: AcceptedMeeting[] = []) =>
    programme ? buildMyAgenda(programme, stars, meetings.map(meetingEntry)) : NOTHING_PLANNED,
);

export const searchOfSessions = memoizeOne((sessions: Session[]) =>
  createSearch(sessions, [
    ({ title }) => title,
    ({ speakerNames }) => speakerNames.join(' '),
    ({ description }) => description,
  ]),
);

export function readProgramme(account: Account): Programme | undefined {
  const [sessions, congress] = [account.read(sessionsDocument), readCongress(account)];
  return sessions && congress && indexed(sessions, congress);
}

export const readMyAgenda = (account: Account): MyAgenda =>
  built(readProgramme(account), account.read(starsDocument), readAcceptedMeetings(account));

/** Pass it to `Loaded`, or take its `data`. */
export function useProgramme() {
  const sessions = useDocument(sessionsDocument);
  const congress = useCongress();
  return useMemo(
    () => ({ ...sessions, data: sessions.data && indexed(sessions.data, congress) }),
    [sessions, congress],
  );
}

export function useAgendaSelection<Selected>(select: (agenda: MyAgenda) => Selected): Selected {
  const account = useAccount();
  return useSelected(() => readMyAgenda(account), select);
}

/** Empty until the programme has been read. */
export const useMyAgenda = (): MyAgenda => useAgendaSelection((agenda) => agenda);

export const useIsStarred = (sessionId: string): boolean =>
  useAgendaSelection(({ entries }) => entries.some(({ id }) => id === sessionId));

type Named = Pick<Session, 'id' | 'title'>;

/** Each says whether the phone could save the change. */
export function starWrites({ outbox, delegate, services }: Account) {
  const about = ({ id, title }: Named) => ({ sessionId: id, title });
  const wasSaved = ({ outcome }: { outcome: string }) => outcome !== 'unsaved';
  return {
    star: (session: Named) =>
      outbox
        .submit(addStar, { ...about(session), delegateId: delegate.id, addedAt: toIso(services.clock.now()) })
        .then(wasSaved),
    unstar: (session: Named) => outbox.submit(removeStar, about(session)).then(wasSaved),
    keep: (session: Named, keptClashes: KeptClashes) =>
      outbox.submit(keepClashes, { ...about(session), keptClashes }).then(wasSaved),
  };
}
