import type { Area } from '../account';

export const agendaArea: Area = {};
