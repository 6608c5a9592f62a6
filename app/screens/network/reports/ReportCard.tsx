import { REPORT_OUTCOMES, type Report, type ReportOutcome } from '@brassard/domain/network/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '~/components/Card';
import { ActionButton } from '~/components/form/ActionButton';
import { MenuSheet, type Choice } from '~/components/MenuSheet';
import { Monogram } from '~/components/Monogram';
import { Quote } from '~/components/network/Quote';
import { Column, Row } from '~/components/Stack';
import { Tag } from '~/components/Tag';
import { Txt } from '~/components/Txt';
import { useHandleReport } from '~/store/api/network/reports';
import { space } from '~/theme';
import { ErrorCallout } from '../../errors';
import { useWhen } from '../../useWhen';

const LOOKS: Record<ReportOutcome, Pick<Choice, 'icon' | 'tone'>> = {
  dismissed: { icon: 'check', tone: 'green' },
  messageRemoved: { icon: 'message-off-outline', tone: 'amber' },
  profileCleared: { icon: 'eye-off-outline', tone: 'amber' },
  withdrawn: { icon: 'account-cancel-outline', tone: 'red' },
};

function Decision({ report: { id, reported, message } }: { report: Report }) {
  const { t } = useTranslation();
  const handle = useHandleReport(id);
  const [isOpen, setOpen] = useState(false);

  function choiceOf(outcome: ReportOutcome): Choice | false {
    if (outcome === 'messageRemoved' && !message?.body) return false;
    const detail = t(`network.staff.outcomes.${outcome}.hint`);
    return {
      ...LOOKS[outcome],
      title: t(`network.staff.outcomes.${outcome}.action`),
      detail,
      question: outcome === 'dismissed' ? undefined : { title: reported.name, message: detail },
      onChoose: () => handle.mutate(outcome),
    };
  }

  return (
    <>
      <ErrorCallout error={handle.error} />
      <ActionButton
        label={t('network.staff.decide')}
        compact
        busy={handle.isPending}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={reported.name}
          choices={REPORT_OUTCOMES.map(choiceOf)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function ReportCard({ report }: { report: Report }) {
  const { t } = useTranslation();
  const when = useWhen();
  const { reported, reporter, message, outcome } = report;
  return (
    <Card style={{ gap: space.md }}>
      <Row gap="md">
        <Monogram name={reported.name} />
        <Column grow>
          <Txt weight="bold">{reported.name}</Txt>
          <Txt size="small" colour="muted" selectable>
            {reported.email}
          </Txt>
        </Column>
      </Row>
      <Row wrap gap="xs">
        <Tag tone="red" icon="flag-outline" label={t(`network.report.reasons.${report.reason}`)} />
        {reported.reportCount > 1 && (
          <Tag tone="amber" label={t('network.staff.count', { count: reported.reportCount })} />
        )}
        {reported.shownName !== reported.name && (
          <Tag tone="navy" label={t('network.staff.shownAs', { name: reported.shownName })} />
        )}
        {outcome && (
          <Tag
            {...LOOKS[outcome]}
            label={t(`network.staff.outcomes.${outcome}.done`, { name: report.handledBy })}
          />
        )}
      </Row>
      {message && (
        <Quote label={t('network.staff.message')} text={message.body || t('network.staff.messageGone')} />
      )}
      <Quote label={t('network.staff.note')} text={report.note} />
      <Quote label={t('network.staff.bio')} text={reported.bio} />
      <Txt size="caption" colour="muted" selectable>
        {`${t('network.staff.reportedBy', reporter)}\n${when.moment(report.createdAt)}`}
      </Txt>
      {!outcome && <Decision key={report.id} report={report} />}
    </Card>
  );
}
