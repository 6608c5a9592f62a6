import type { ScreenTable } from '~/navigation/screenTable';
import type { AgendaParams } from './params';

export const agendaScreens: Partial<ScreenTable<AgendaParams>> = {};
