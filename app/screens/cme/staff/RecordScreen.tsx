import { summariseHours } from '@brassard/domain/cme/hours';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/EmptyState';
import { Screen } from '~/components/Screen';
import { useGo, useParams } from '~/navigation/hooks';
import { Loaded } from '~/screens/Loaded';
import { useCmeRecord } from '~/store/api/cmeStaff';
import { useCongress } from '~/store/api/congress';
import { CmeRecord } from '../parts/CmeRecord';
import { DownloadButton } from '../parts/DownloadButton';
import { AttendeeCard } from './parts/AttendeeCard';

export function RecordScreen() {
  const { t } = useTranslation();
  const { id } = useParams<'StaffCmeRecord'>();
  const congress = useCongress();
  const go = useGo();
  const record = useCmeRecord(id);
  const certificate = record.data?.some(({ onCertificate }) => onCertificate) && (
    <DownloadButton label={t('cme.downloadCertificate')} compact path={`/staff/cme/${id}/certificate.pdf`} />
  );

  return (
    <Screen title={t('cme.staff.record')} footer={certificate}>
      <Loaded from={record}>
        {(attendances) =>
          attendances[0] ? (
            <>
              <AttendeeCard person={attendances[0]} />
              <CmeRecord
                summary={summariseHours(attendances, congress)}
                attendances={attendances}
                onOpen={({ sessionId }) => go('StaffAttendance', { sessionId, registrantId: id })}
              />
            </>
          ) : (
            <EmptyState icon="school-outline" title={t('cme.staff.noRecord')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
