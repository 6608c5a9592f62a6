import { WALLETS } from '@brassard/domain/badge/wallets';
import { UNPLACED_KINDS, type Finding, type Overview } from '@brassard/domain/staff/overview';
import { PROGRAMME_FAULTS } from '@brassard/domain/staff/programme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { Card } from '~/components/Card';
import { ListGroup, ListRow, type ListRowProps } from '~/components/ListRow';
import { SectionHeading } from '~/components/SectionHeading';
import { Sheet } from '~/components/Sheet';
import { Column } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { useGo } from '~/navigation/hooks';
import { shortened } from '@brassard/domain/text/shortened';
import { useWhen } from '~/screens/useWhen';

/** For trouble that only whoever runs the server can mend. */
interface Advice {
  title: string;
  message: string;
  /** What to pass on to them. */
  evidence: string;
}

const LONGEST_EXAMPLE = 40;

const listed = ({ count, examples }: Finding) =>
  examples.map((name) => shortened(name, LONGEST_EXAMPLE)).join(' · ') +
  (count > examples.length ? ' …' : '');

/** The most urgent first. */
function useConcerns(overview: Overview, advise: (advice: Advice) => void): ListRowProps[] {
  const { t } = useTranslation();
  const go = useGo();
  const { moment } = useWhen();
  const { incidents, openReports, programmeFaults, unplaced, wallets, done } = overview;
  const concerns: ListRowProps[] = [];
  const explained = (advice: Advice) => ({ title: advice.title, onPress: () => advise(advice) });

  for (const { kind, detail, at } of incidents) {
    concerns.push({
      ...explained({
        title: t(`staff.attention.${kind}.title`),
        message: t(`staff.attention.${kind}.advice`),
        evidence: detail,
      }),
      icon: kind === 'mailFailing' ? 'email-alert-outline' : 'shield-alert-outline',
      tone: 'red',
      detail: t('staff.attention.lastSeen', { moment: moment(at) }),
    });
  }
  if (openReports > 0) {
    const title = t('staff.attention.reports', { count: openReports });
    concerns.push({ icon: 'flag-outline', tone: 'amber', title, onPress: () => go('StaffReports') });
  }
  for (const fault of PROGRAMME_FAULTS.filter((name) => programmeFaults[name].count > 0)) {
    concerns.push({
      icon: 'calendar-alert',
      tone: 'amber',
      title: t(`staff.attention.${fault}`, { count: programmeFaults[fault].count }),
      detail: listed(programmeFaults[fault]),
      onPress: () => go('StaffSessions', { show: fault }),
    });
  }
  for (const kind of UNPLACED_KINDS.filter((name) => unplaced[name].count > 0)) {
    concerns.push({
      icon: 'map-marker-question-outline',
      tone: 'amber',
      title: t(`staff.attention.${kind}`, { count: unplaced[kind].count }),
      detail: listed(unplaced[kind]),
      onPress: () => go(done.floorPlan ? 'StaffPlaceLinks' : 'StaffFloorPlan'),
    });
  }
  for (const wallet of WALLETS) {
    const { state, settings } = wallets[wallet];
    if (state === 'ready' || !done.registrants) continue;
    const title = t(`staff.attention.wallet.${state}`, { wallet: t(`staff.attention.wallet.${wallet}`) });
    concerns.push({
      ...explained({ title, message: t('staff.attention.wallet.advice'), evidence: settings.join('\n') }),
      icon: 'wallet-outline',
      tone: state === 'missing' ? 'navy' : 'red',
    });
  }
  return concerns;
}

export function Attention({ overview }: { overview: Overview }) {
  const { t } = useTranslation();
  const [advice, setAdvice] = useState<Advice>();
  const concerns = useConcerns(overview, setAdvice);
  if (concerns.length === 0) {
    return (
      Object.values(overview.done).every(Boolean) && (
        <Callout tone="green" title={t('staff.attention.nothing')} />
      )
    );
  }

  return (
    <Column gap="sm">
      <SectionHeading title={t('staff.attention.title')} />
      <ListGroup>
        {concerns.map((concern) => (
          <ListRow key={concern.title} {...concern} />
        ))}
      </ListGroup>
      {advice && (
        <Sheet title={advice.title} onClose={() => setAdvice(undefined)}>
          <Txt colour="muted">{advice.message}</Txt>
          <Card tone="muted">
            <Txt size="small" weight="semibold" selectable>
              {advice.evidence}
            </Txt>
          </Card>
        </Sheet>
      )}
    </Column>
  );
}
