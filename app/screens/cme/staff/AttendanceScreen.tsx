import { arrivedLate } from '@brassard/domain/cme/checkIn';
import type { StaffAttendance } from '@brassard/domain/cme/staffSchemas';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { overlapTags, statusTag } from '~/components/cme/wording';
import { EmptyState } from '~/components/EmptyState';
import { Screen } from '~/components/Screen';
import { SectionHeading } from '~/components/SectionHeading';
import { SideBySide } from '~/components/SideBySide';
import { Row } from '~/components/Stack';
import { Tag } from '~/components/Tag';
import { useGo, useParams } from '~/navigation/hooks';
import { Loaded } from '~/screens/Loaded';
import { useCmeRecord } from '~/store/api/cmeStaff';
import { useWhen } from '../../useWhen';
import { WorkshopSummary } from '../parts/WorkshopSummary';
import { AttendeeCard } from './parts/AttendeeCard';
import { DecisionForm } from './parts/DecisionForm';
import { History } from './parts/History';

export function AttendanceScreen() {
  const { t } = useTranslation();
  const { sessionId, registrantId } = useParams<'StaffAttendance'>();
  return (
    <Screen title={t('cme.staff.attendance')} width="wide">
      <Loaded from={useCmeRecord(registrantId)}>
        {(record) => {
          const attendance = record.find((one) => one.sessionId === sessionId);
          return attendance ? (
            <Review attendance={attendance} />
          ) : (
            <EmptyState icon="school-outline" title={t('cme.staff.noRecord')} />
          );
        }}
      </Loaded>
    </Screen>
  );
}

function Review({ attendance }: { attendance: StaffAttendance }) {
  const { t } = useTranslation();
  const go = useGo();
  const { inSentence } = useWhen();
  const { id, registrantId, status, scannedAt, receivedAt } = attendance;
  return (
    <SideBySide minWidth={400} gap="xl">
      <>
        <AttendeeCard person={attendance} onPress={() => go('StaffCmeRecord', { id: registrantId })} />
        <WorkshopSummary workshop={attendance}>
          <Row wrap gap="xs">
            {[statusTag(t, status), ...overlapTags(t, attendance)].map((tag, index) => (
              <Tag key={index} {...tag} />
            ))}
          </Row>
        </WorkshopSummary>
        {arrivedLate(attendance) && (
          <Callout
            icon="cloud-clock-outline"
            title={t('cme.staff.arrivedLate')}
            message={t('cme.staff.lateDetail', {
              scanned: inSentence(scannedAt),
              received: inSentence(receivedAt),
            })}
          />
        )}
        <DecisionForm attendance={attendance} />
      </>
      <>
        <SectionHeading title={t('cme.staff.history')} />
        <History attendanceId={id} />
      </>
    </SideBySide>
  );
}
