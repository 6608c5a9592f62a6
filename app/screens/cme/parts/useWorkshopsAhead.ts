import type { Session } from '@brassard/domain/agenda/schemas';
import { doorState } from '@brassard/domain/cme/checkIn';
import { standingAt } from '@brassard/domain/cme/pending';
import { useMyAgenda } from '~/store/api/agenda';
import { useCme } from '~/store/api/cme';

/** Starred workshops whose door the delegate has yet to scan, and still can. */
export function useWorkshopsAhead(now: number): Session[] {
  const cme = useCme().data;
  return useMyAgenda()
    .entries.flatMap((entry) => (entry.kind === 'session' && !entry.cancelled ? entry.session : []))
    .filter((session) => session.isWorkshop && doorState(session, now) !== 'closed')
    .filter(({ id }) => !cme || !standingAt(id, cme));
}
