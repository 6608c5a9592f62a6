import { randomUUID } from 'node:crypto';
import type { Workshop } from '@brassard/domain/cme/staffSchemas';
import { toIso, type Instant } from '@brassard/domain/time/clock';
import { at, type TestServer } from './testServer';

/** A staff member, workshops with their door codes, and scans of them. */
export async function startDoors({ as, make }: TestServer) {
  const staff = as(await make.delegate({ name: 'Sam Steward', isStaff: true }));

  return {
    staff,
    /** By default at 10:00 and worth 1.5 hours. */
    async workshop(fields: Parameters<typeof make.session>[0] = {}): Promise<Workshop> {
      const { id } = await make.session({ isWorkshop: true, cmeHours: 1.5, start: at('10:00'), ...fields });
      return (await staff.get(`/staff/workshops/${id}`)).json();
    },
    /** With `scannedAt` it is a queued scan. */
    scan: (
      person: { token: string },
      { checkInCode: code }: Pick<Workshop, 'checkInCode'>,
      { id = randomUUID(), scannedAt }: { id?: string; scannedAt?: Instant } = {},
    ) => as(person).post('/attendance', { id, code, scannedAt: scannedAt && toIso(scannedAt) }),
  };
}
