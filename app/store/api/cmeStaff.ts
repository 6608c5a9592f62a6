import type {
  Addition,
  AttendanceChange,
  BadgeHolder,
  CmeTotal,
  Decision,
  StaffAttendance,
  Workshop,
} from '@brassard/domain/cme/staffSchemas';
import { SECOND } from '@brassard/domain/time/durations';
import { useLive, useLiveAction } from '../live';

/** Counts follow the door only while their screen is in view. */
const following = (inView: boolean, seconds: number) => ({
  enabled: inView,
  refetchInterval: seconds * SECOND,
});

export const useWorkshops = (inView: boolean) =>
  useLive<Workshop[]>('/staff/workshops', following(inView, 20));

export const useWorkshop = (id: string, inView: boolean) =>
  useLive<Workshop>(`/staff/workshops/${encodeURIComponent(id)}`, following(inView, 2));

export const useAttendanceList = (id: string, inView: boolean) =>
  useLive<StaffAttendance[]>(`/staff/workshops/${encodeURIComponent(id)}/attendance`, following(inView, 5));

export const useAttendanceHistory = (id: string) =>
  useLive<AttendanceChange[]>(`/staff/attendance/${id}/changes`);

export const useCmeTotals = (inView: boolean) => useLive<CmeTotal[]>('/staff/cme', { enabled: inView });

export const useCmeRecord = (registrantId: string) =>
  useLive<StaffAttendance[]>(`/staff/cme/${encodeURIComponent(registrantId)}`);

export const useBadgeLookUp = () =>
  useLiveAction((client, number: string) => client.get<BadgeHolder>('/staff/badge', { query: { number } }));

export const useReplaceDoorCode = () =>
  useLiveAction((client, { id, checkInCode }: Workshop) =>
    client.post<Workshop>(`/staff/workshops/${id}/code`, { leakedCode: checkInCode }),
  );

export const useAddAttendance = () =>
  useLiveAction((client, addition: Addition) => client.post<StaffAttendance>('/staff/attendance', addition));

export const useDecideAttendance = (id: string) =>
  useLiveAction((client, decision: Decision) =>
    client.post<StaffAttendance>(`/staff/attendance/${id}/changes`, decision),
  );
