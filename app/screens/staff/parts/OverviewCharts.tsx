import type { Overview } from '@brassard/domain/staff/overview';
import { dotted } from '@brassard/domain/text/dotted';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '~/components/SectionHeading';
import { SideBySide } from '~/components/SideBySide';
import { Column } from '~/components/Stack';
import { BarChart, ChartCard, ColumnChart } from '~/components/staff/charts';
import { useFormat } from '~/locales/useFormat';
import { useGo } from '~/navigation/hooks';
import { useWhen } from '~/screens/useWhen';
import { useCongress } from '~/store/api/congress';
import { useAllSessions } from '~/store/api/staffConsole';

const MOST_COLUMNS = 7;

export function DailyCharts({ overview: { counts, signIns, cmeHours } }: { overview: Overview }) {
  const { t } = useTranslation();
  const format = useFormat();
  const totalHours = cmeHours.reduce((sum, { hours }) => sum + hours, 0);
  const isLong = cmeHours.length > MOST_COLUMNS;
  const HoursChart = isLong ? BarChart : ColumnChart;

  return (
    <Column gap="md">
      <SectionHeading title={t('staff.charts.title')} />
      <SideBySide minWidth={280} gap="md">
        <ChartCard title={t('staff.charts.signIns')} summary={t('staff.charts.signedIn', counts)}>
          <ColumnChart
            tone="navy"
            figures={signIns.map(({ day, count }) => ({
              key: day,
              label: format.day(day, 'weekday'),
              value: count,
            }))}
          />
        </ChartCard>
        <ChartCard
          title={t('staff.charts.cmeHours')}
          summary={t('staff.charts.confirmed', { count: totalHours })}
        >
          <HoursChart
            tone="green"
            figures={cmeHours.map(({ day, hours }) => ({
              key: day,
              label: format.day(day, isLong ? 'short' : 'weekday'),
              value: hours,
            }))}
          />
        </ChartCard>
      </SideBySide>
    </Column>
  );
}

export function MostStarred({ mostStarred }: Pick<Overview, 'mostStarred'>) {
  const { t } = useTranslation();
  const { moment } = useWhen();
  const { stage } = useCongress();
  const go = useGo();
  const sessions = useAllSessions().data;

  function whenAndWhere(id: string) {
    const session = sessions?.find((one) => one.id === id);
    return session && dotted(moment(session.start), stage(session.stageId)?.name);
  }

  return (
    <ChartCard
      title={t('staff.charts.mostStarred')}
      summary={t(mostStarred.length > 0 ? 'staff.charts.starsHint' : 'staff.charts.noStars')}
    >
      <BarChart
        tone="plum"
        figures={mostStarred.map(({ id, title, stars }) => ({
          key: id,
          label: title,
          detail: whenAndWhere(id),
          value: stars,
        }))}
        onOpen={(id) => go('StaffSession', { id })}
      />
    </ChartCard>
  );
}
