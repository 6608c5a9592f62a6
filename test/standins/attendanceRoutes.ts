import { REFUSAL_STATUS, refusalOf, rejectionOf, type ScanRefusal } from '@brassard/domain/cme/checkIn';
import { summariseHours } from '@brassard/domain/cme/hours';
import { assess, standing, type KeptAttendance } from '@brassard/domain/cme/record';
import { attendanceSchema, scanSchema, type Attendance, type Scan } from '@brassard/domain/cme/schemas';
import { toIso } from '@brassard/domain/time/clock';
import { reasonFor } from '../../server/cme/attendanceQueries';
import { translator } from '../../server/locales';
import { Refusal } from '../../server/refusal';
import { withId, type Account } from './records';
import { changed, type Call, type Routes } from './route';

const refused = (refusal: ScanRefusal) => new Refusal(REFUSAL_STATUS[refusal], `cme.errors.${refusal}`);

const triesOf = ({ caller, language }: Call): Attendance[] =>
  assess(caller.attendances).map((one) =>
    attendanceSchema.parse({ ...one, reason: reasonFor(translator(language), one) }),
  );

function judge({ records, caller, now }: Call, { id, code, scannedAt }: Scan): KeptAttendance {
  const workshop = records.sessions.find((session) => session.id === records.doorCodes[code]);
  if (!workshop) throw refused('unknown_code');

  const rejectionsOf = ({ attendances }: Account) =>
    attendances.filter(({ sessionId }) => sessionId === workshop.id).map(({ rejection }) => rejection);
  const confirmedCount = records.accounts.filter((account) => rejectionsOf(account).includes(null)).length;
  const facts = { now, scannedAt, confirmedCount, earlier: rejectionsOf(caller) };
  const refusal = refusalOf(facts);
  if (refusal) throw refused(refusal);

  return {
    ...workshop,
    id,
    delegateId: caller.id,
    sessionId: workshop.id,
    source: scannedAt ? 'queued' : 'live',
    scannedAt: toIso(scannedAt ?? now),
    receivedAt: toIso(now),
    rejection: rejectionOf({ ...workshop, inForceFrom: null, replacedAt: null, cancelledAt: null }, facts),
    staffNote: '',
    allowedWith: [],
  };
}

export const attendanceRoutes: Routes = {
  'GET /attendance': (call) => standing(triesOf(call)),
  'GET /cme': (call) => summariseHours(standing(triesOf(call)), call.records.congress),
  'POST /attendance'(call) {
    const { caller, tell } = call;
    const scan = scanSchema.parse(call.body);
    if (!caller.attendances.some(({ id }) => id === scan.id)) {
      caller.attendances.push(judge(call, scan));
      tell([caller.id], changed('attendance'));
    }
    return withId(triesOf(call), scan.id);
  },
};
