import type { Report, ReportDraft, ReportOutcome } from '@brassard/domain/network/schemas';
import { SECOND } from '@brassard/domain/time/durations';
import { useWrite } from '../../hooks';
import { useLive, useLiveAction } from '../../live';
import type { WriteKind } from '../../writes';
import { personRecord } from './documents';

export const fileReport: WriteKind<ReportDraft> = {
  kind: 'network.fileReport',
  records: ({ personId }) => [personRecord(personId)],
  send: (report, { client }) => client.post('/reports', report),
  effects: () => [],
  describe: (_report, t) => t('network.writes.fileReport'),
};

export const useFileReport = () => useWrite(fileReport);

export const useReports = () => useLive<Report[]>('/staff/reports', { refetchInterval: 30 * SECOND });

export const useHandleReport = (id: string) =>
  useLiveAction((client, outcome: ReportOutcome) => client.patch(`/staff/reports/${id}`, { outcome }));
