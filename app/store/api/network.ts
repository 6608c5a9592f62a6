import type { Area } from '../account';

export const networkArea: Area = {};
