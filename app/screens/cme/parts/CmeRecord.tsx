import type { Attendance, CmeSummary } from '@brassard/domain/cme/schemas';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { AttendanceCard } from '~/components/cme/AttendanceCard';
import { HoursByDay } from '~/components/cme/HoursByDay';
import { HoursHero } from '~/components/cme/HoursHero';
import { overlapTags, reasonOf, statusTag } from '~/components/cme/wording';
import { SectionHeading } from '~/components/SectionHeading';
import { Column } from '~/components/Stack';
import { DeviceTimeNote } from '../../agenda/parts/DeviceTimeNote';
import { useWhen } from '../../useWhen';

interface CmeRecordProps extends PropsWithChildren {
  summary: CmeSummary;
  attendances: Attendance[];
  onOpen(attendance: Attendance): void;
}

/** One person's hours, as they and staff see them. Its children head the list of workshops. */
export function CmeRecord({ summary, attendances, onOpen, children }: CmeRecordProps) {
  const { t } = useTranslation();
  const { now, moment } = useWhen();
  return (
    <>
      <HoursHero {...summary} />
      {attendances.some(({ overlapsWith }) => overlapsWith.length > 0) && (
        <Callout
          tone="amber"
          title={t('cme.overlap.title')}
          message={t('cme.overlap.message', { hours: summary.certificateHours })}
        />
      )}
      {summary.days.length > 0 && <HoursByDay days={summary.days} />}
      <Column gap="sm">
        <SectionHeading title={t('cme.workshops')} />
        <DeviceTimeNote asDifference at={now} />
        {children}
        {[...attendances].reverse().map((attendance) => (
          <AttendanceCard
            key={attendance.id}
            title={attendance.title}
            details={[
              moment(attendance.source === 'staff' ? attendance.start : attendance.scannedAt),
              reasonOf(t, attendance) || t('cme.status.confirmed'),
              attendance.status === 'confirmed' && !attendance.onCertificate && t('cme.notOnCertificate'),
            ]}
            status={statusTag(t, attendance.status, attendance.cmeHoursAwarded)}
            flags={overlapTags(t, attendance)}
            onPress={() => onOpen(attendance)}
          />
        ))}
      </Column>
    </>
  );
}
