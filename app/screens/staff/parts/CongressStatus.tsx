import { congressPhase } from '@brassard/domain/congress/phase';
import type { Overview } from '@brassard/domain/staff/overview';
import { dotted } from '@brassard/domain/text/dotted';
import { useTranslation } from 'react-i18next';
import { CongressBanner } from '~/components/staff/CongressBanner';
import { StatTile, StatTiles } from '~/components/StatTile';
import { useFormat } from '~/locales/useFormat';
import { useGo } from '~/navigation/hooks';
import { useCongress } from '~/store/api/congress';
import { useNow } from '~/store/useNow';

export function CongressStatus() {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, venueName, firstDay, lastDay, days, time } = useCongress();
  const now = useNow();
  if (!firstDay || !lastDay) {
    return (
      <CongressBanner status="Brassard" name={t('staff.welcome.title')} detail={t('staff.welcome.message')} />
    );
  }
  const phase = congressPhase(days, time.programmeDay(now));
  const status = dotted(
    phase.name === 'before' && t('staff.status.before', { count: phase.daysToGo }),
    phase.name === 'during' && t('staff.status.day', { day: phase.dayNumber, days: days.length }),
    phase.name === 'after' ? t('staff.status.after') : t('staff.status.clock', { clock: time.clock(now) }),
  );
  return (
    <CongressBanner
      status={status}
      name={name}
      detail={dotted(format.dayRange(firstDay, lastDay), venueName)}
    />
  );
}

export function CongressFigures({ counts }: Pick<Overview, 'counts'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const figure = (name: 'registrants' | 'sessions' | 'exhibitors') => ({
    value: format.number(counts[name]),
    label: t(`staff.counts.${name}`, { count: counts[name] }),
  });
  return (
    <StatTiles>
      <StatTile {...figure('registrants')} tone="navy" onPress={() => go('StaffRegistrants')} />
      <StatTile {...figure('sessions')} tone="plum" onPress={() => go('StaffSessions')} />
      <StatTile {...figure('exhibitors')} tone="green" onPress={() => go('StaffExhibitors')} />
    </StatTiles>
  );
}
