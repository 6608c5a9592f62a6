import { clashesWith } from '@brassard/domain/agenda/clashes';
import type { AgendaEntry } from '@brassard/domain/agenda/myAgenda';
import { meetingSpan } from '@brassard/domain/network/meetings';
import type { Meeting } from '@brassard/domain/network/schemas';
import { useAgendaSelection } from '~/store/api/agenda';

export type Slot = Pick<Meeting, 'id' | 'start' | 'durationMin'>;

/** The delegate's own starred sessions and accepted meetings at that time. */
export const useClashes = (slot: Slot | undefined): AgendaEntry[] =>
  useAgendaSelection(({ entries }) =>
    slot ? clashesWith({ id: slot.id, ...meetingSpan(slot) }, entries) : [],
  );
