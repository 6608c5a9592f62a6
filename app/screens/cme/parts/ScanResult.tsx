import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { Outcome } from '~/components/cme/Outcome';
import { ActionButton } from '~/components/form/ActionButton';
import { Screen } from '~/components/Screen';
import { StatTile, StatTiles } from '~/components/StatTile';
import { useFormat } from '~/locales/useFormat';
import { useCme, useFollowedScan, type SentScan } from '~/store/api/cme';
import { describeScan, outcomeOf, workshopOf, type OutcomeName } from './describeScan';
import { useWhen } from '../../useWhen';
import { AnotherRun } from './AnotherRun';
import { WorkshopSummary } from './WorkshopSummary';

const WORTH_ANOTHER_TRY: OutcomeName[] = ['tooEarly', 'full', 'codeReplaced', 'notOurs', 'failed'];
const MISSED: OutcomeName[] = ['full', 'closed', 'cancelled'];

export function ScanResult({ sent, onAgain }: { sent: SentScan | null; onAgain(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { inSentence } = useWhen();
  const { goBack } = useNavigation();
  const cme = useCme().data;
  const latest = useFollowedScan(sent);
  const outcome = outcomeOf(latest);
  const workshop = latest && outcome !== 'notOurs' ? workshopOf(latest) : null;
  const answer = latest?.verdict.outcome === 'sent' ? latest.verdict.answer : undefined;
  const sessionId = answer?.sessionId ?? latest?.scan.workshop?.id;
  const hours = outcome === 'confirmed' || outcome === 'pending' ? (workshop?.cmeHours ?? 0) : 0;
  const [rival] = cme?.attendances.find(({ id }) => id === sent?.scan.id)?.overlapsWith ?? [];
  const mayRetry = WORTH_ANOTHER_TRY.includes(outcome);

  const footer = (
    <>
      {mayRetry && <ActionButton label={t('cme.tryAgain')} onPress={onAgain} />}
      <ActionButton label={t('common.done')} look={mayRetry ? 'plain' : 'filled'} onPress={goBack} />
    </>
  );
  return (
    <Screen title={t('cme.checkIn')} footer={footer}>
      <Outcome {...describeScan(latest, t, inSentence)}>
        {workshop && <WorkshopSummary workshop={workshop} />}
        {sessionId && MISSED.includes(outcome) ? <AnotherRun sessionId={sessionId} /> : null}
        {hours > 0 && (
          <StatTiles>
            <StatTile
              value={`+${format.number(hours)}`}
              label={t(outcome === 'pending' ? 'cme.hoursPending' : 'cme.hoursEarned', { count: hours })}
              tone={outcome === 'pending' ? 'amber' : 'green'}
            />
            {cme && <StatTile value={format.number(cme.totalHours)} label={t('cme.yourTotal')} tone="plum" />}
          </StatTiles>
        )}
        {cme && rival && (
          <Callout
            tone="amber"
            title={t('cme.overlaps', { title: rival.title })}
            message={t('cme.overlap.message', { hours: cme.certificateHours })}
          />
        )}
        {latest?.verdict.outcome === 'queued' && outcome !== 'pending' && (
          <Callout icon="cloud-clock-outline" message={t('cme.keptAnyway')} />
        )}
      </Outcome>
    </Screen>
  );
}
