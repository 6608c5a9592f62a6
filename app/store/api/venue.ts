import type { Area } from '../account';

export const venueArea: Area = {};
