import type { Area } from '../account';

export const cmeArea: Area = {};
