import type { AttendanceChange } from '@brassard/domain/cme/staffSchemas';
import { useTranslation } from 'react-i18next';
import type { IconName } from '~/components/Icon';
import { ListGroup, ListRow } from '~/components/ListRow';
import { Loaded } from '~/screens/Loaded';
import { useAttendanceHistory } from '~/store/api/cmeStaff';
import { useWhen } from '../../../useWhen';

const ICONS: Record<AttendanceChange['action'], IconName> = {
  scan: 'qrcode-scan',
  add: 'account-plus-outline',
  reject: 'close',
  restore: 'restore',
  allowOverlap: 'check-all',
};

export function History({ attendanceId }: { attendanceId: string }) {
  const { t } = useTranslation();
  const { moment } = useWhen();
  return (
    <Loaded from={useAttendanceHistory(attendanceId)}>
      {(changes) => (
        <ListGroup>
          {[...changes].reverse().map(({ id, action, rejection, staffName, reason, at }) => (
            <ListRow
              key={id}
              icon={ICONS[action]}
              tone={rejection ? 'red' : 'green'}
              title={t(`cme.staff.changes.${action}`, { name: staffName })}
              detail={`${moment(at)} · ${reason || t(rejection ? `cme.outcomes.${rejection}.title` : 'cme.status.confirmed')}`}
            />
          ))}
        </ListGroup>
      )}
    </Loaded>
  );
}
