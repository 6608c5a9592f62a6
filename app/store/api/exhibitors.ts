import type { Area } from '../account';

export const exhibitorsArea: Area = {};
