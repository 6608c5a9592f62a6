import type { Programme } from '@brassard/domain/agenda/programme';
import type { Session } from '@brassard/domain/agenda/schemas';
import type { Action } from '~/components/form/ActionButton';

/** A screen reads these once and hands them down, so that its rows keep no timers of their own. */
export interface ProgrammeProps {
  programme: Programme;
  now: number;
}

export interface DayProps extends ProgrammeProps {
  day: string;
}

export interface SessionProps extends ProgrammeProps {
  session: Session;
}

export interface DayViewProps extends DayProps {
  asList: boolean;
  /** The way out of an empty view. */
  action: Action;
}
