import { MINUTE, SECOND } from '../time/durations';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME = 10 * MINUTE;
export const RESEND_DELAY = 60 * SECOND;
export const MAX_WRONG_TRIES = 5;
export const LOCK_DURATION = 15 * MINUTE;
