import type { Overview } from '@brassard/domain/staff/overview';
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
  const day = days.indexOf(time.programmeDay(now)) + 1;
  const status = [
    day > 0 && t('staff.status.day', { day, days: days.length }),
    t('staff.status.clock', { clock: time.clock(now) }),
  ];
  return (
    <CongressBanner
      status={status.filter(Boolean).join(' · ')}
      name={name}
      detail={[format.dayRange(firstDay, lastDay), venueName].filter(Boolean).join(' · ')}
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
