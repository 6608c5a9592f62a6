import { HOUR, MINUTE } from '@brassard/domain/time/durations';
import type { RateLimit } from '../database/rateLimit';

export const CONNECTION_REQUESTS: RateLimit = { name: 'connect', max: 300, windowMs: HOUR };
export const MEETING_REQUESTS: RateLimit = { name: 'meet', max: 120, windowMs: HOUR };
export const TIME_SUGGESTIONS: RateLimit = { name: 'suggest', max: 300, windowMs: HOUR };
export const PEOPLE_SEARCHES: RateLimit = { name: 'findPeople', max: 120, windowMs: MINUTE };
export const REPORTS: RateLimit = { name: 'report', max: 30, windowMs: HOUR };

/** Counted for each thread, in the statement that stores a message. */
export const MESSAGES_A_MINUTE = 1000;
