import type { ChangedFrame, Frame } from '@brassard/domain/sync/documents';
import type { Db } from '../database/connect';
import { prepared } from '../database/prepared';

export const CHANNEL = 'brassard';

/** What server processes tell each other, by topic. An area adds its own topics by merging into this. */
export interface BusEvents {
  /** A document that everyone holds has changed. */
  documentChanged: string;
  /** Carries the token's hash. */
  tokenEnded: string;
  frame: { delegateIds: string[]; frame: Frame };
  /** No phone is told, but one that reconnects fetches these documents. */
  changedQuietly: { delegateId: string; documents: string[] };
  /** Names a place in the order of events. */
  mark: string;
}

const notify = prepared(
  `select count(pg_notify('${CHANNEL}', event::text)) from json_array_elements(:events) as event`,
);

/** Reaches every process, this one too, once the transaction commits. Each event must stay under 8,000 bytes. */
export async function publish<Topic extends keyof BusEvents>(
  db: Db,
  topic: Topic,
  ...events: BusEvents[Topic][]
): Promise<void> {
  if (events.length === 0) return;
  await notify(db, { events: JSON.stringify(events.map((event) => [topic, event])) });
}

const IDS_IN_AN_EVENT = 150;

/** Sends a short frame to every open phone of these delegates. */
export function sendFrame<Sent extends Frame>(db: Db, delegateIds: string[], frame: Sent): Promise<void> {
  const events = [];
  for (let start = 0; start < delegateIds.length; start += IDS_IN_AN_EVENT) {
    events.push({ delegateIds: delegateIds.slice(start, start + IDS_IN_AN_EVENT), frame });
  }
  return publish(db, 'frame', ...events);
}

export const isChange = (frame: Frame): frame is ChangedFrame => frame.type === 'changed';

/** Each phone that is told of a change widens the window over which all of them fetch it. */
export const SPREAD_MS_PER_PHONE = 1;
const PHONES_AT_ONCE = 100;

/** Makes these delegates' open phones fetch the named documents again. */
export const tellChanged = (db: Db, delegateIds: string[], ...documents: string[]): Promise<void> =>
  sendFrame<ChangedFrame>(db, delegateIds, {
    type: 'changed',
    documents,
    spreadMs: Math.max(0, delegateIds.length - PHONES_AT_ONCE) * SPREAD_MS_PER_PHONE,
  });
