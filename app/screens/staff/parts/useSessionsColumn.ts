import { groupBy } from '@brassard/domain/groupBy';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordColumn } from '~/components/staff/RecordList';
import { useAllSessions } from '~/store/api/staffConsole';

/** How many sessions each track or stage has. */
export function useSessionsColumn(field: 'trackId' | 'stageId'): RecordColumn<{ id: string }> {
  const { t } = useTranslation();
  const sessions = useAllSessions().data;
  const groups = useMemo(
    () => groupBy(sessions?.filter(({ cancelled }) => !cancelled) ?? [], (session) => session[field]),
    [sessions, field],
  );
  return {
    heading: t('staff.menu.sessions'),
    share: 2,
    text: ({ id }) => t('staff.sessions.count', { count: groups.get(id)?.length ?? 0 }),
  };
}
