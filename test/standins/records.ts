import type { Delegate } from '@brassard/domain/account/schemas';
import type { CodeState } from '@brassard/domain/account/signInRules';
import type { AgendaItem, Session, SessionNote } from '@brassard/domain/agenda/schemas';
import type { KeptAttendance } from '@brassard/domain/cme/record';
import type { Congress } from '@brassard/domain/congress/schemas';
import type { Exhibitor, Visit } from '@brassard/domain/exhibitors/schemas';
import type { ConnectionRecord } from '@brassard/domain/network/connections';
import type { MeetingRecord } from '@brassard/domain/network/meetings';
import type { Message, Thread } from '@brassard/domain/network/schemas';
import { notFound } from '../../server/refusal';

/** What staff would have set up and imported. */
export interface Seed {
  congress: Congress;
  sessions: Session[];
  /** Each code's workshop. */
  doorCodes: Record<string, string>;
  exhibitors: Exhibitor[];
  delegates: Delegate[];
}

export interface Account extends Delegate {
  signIn?: CodeState;
  stars: AgendaItem[];
  notes: SessionNote[];
  visits: Visit[];
  attendances: KeptAttendance[];
}

export type ThreadRecord = Pick<Thread, 'id' | 'memberIds' | 'revision'> & { messages: Message[] };

export interface Records extends Omit<Seed, 'delegates'> {
  accounts: Account[];
  tokens: Map<string, Account>;
  connections: ConnectionRecord[];
  meetings: MeetingRecord[];
  threads: ThreadRecord[];
}

export const recordsFrom = ({ delegates, ...published }: Seed): Records => ({
  ...published,
  accounts: delegates.map((one) => ({ ...one, stars: [], notes: [], visits: [], attendances: [] })),
  tokens: new Map(),
  connections: [],
  meetings: [],
  threads: [],
});

export function withId<Row extends { id: string }>(rows: Row[], id: string | undefined): Row {
  const row = rows.find((one) => one.id === id);
  if (!row) throw notFound();
  return row;
}
