import { useTranslation } from 'react-i18next';
import { AttendanceCard } from '~/components/cme/AttendanceCard';
import { SectionHeading } from '~/components/SectionHeading';
import { Column } from '~/components/Stack';
import { useGo } from '~/navigation/hooks';
import { useCongress } from '~/store/api/congress';
import { useWhen } from '../../useWhen';
import { useWorkshopsAhead } from './useWorkshopsAhead';

/** What the workshops left in the delegate's agenda would add. */
export function HoursAhead() {
  const { t } = useTranslation();
  const go = useGo();
  const { stage } = useCongress();
  const { now, moment } = useWhen();
  const workshops = useWorkshopsAhead(now).filter(({ cmeHours }) => cmeHours > 0);
  if (workshops.length === 0) return null;
  const hours = workshops.reduce((sum, { cmeHours }) => sum + cmeHours, 0);
  return (
    <Column gap="sm">
      <SectionHeading title={t('cme.ahead', { hours })} />
      {workshops.map(({ id, title, start, stageId, cmeHours }) => (
        <AttendanceCard
          key={id}
          title={title}
          details={[moment(start), stage(stageId)?.name ?? null]}
          status={{ icon: 'star', label: t('cme.shortHours', { hours: cmeHours }) }}
          onPress={() => go('Session', { id })}
        />
      ))}
    </Column>
  );
}
