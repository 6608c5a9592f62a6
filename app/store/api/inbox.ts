import type { Area } from '../account';

export const inboxArea: Area = {};
