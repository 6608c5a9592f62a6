import type { Meeting } from '@brassard/domain/network/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { Card } from '~/components/Card';
import { ConfirmSheet } from '~/components/ConfirmSheet';
import { ActionButton } from '~/components/form/ActionButton';
import { Quote } from '~/components/network/Quote';
import { Row } from '~/components/Stack';
import { useGo } from '~/navigation/hooks';
import { useAccount } from '~/store/context';
import type { Write } from '~/store/writes';
import { space } from '~/theme';
import { MeetingSummary } from './MeetingSummary';

/** A request that proved impossible once it reached the server, with the reason and all its text. */
export function ReturnedCard({ write: { id, payload: meeting, refusal } }: { write: Write<Meeting> }) {
  const { t } = useTranslation();
  const go = useGo();
  const { outbox } = useAccount();
  const [isAsking, setAsking] = useState(false);
  return (
    <Card style={{ padding: space.md, gap: space.md }}>
      <MeetingSummary meeting={meeting} state="returned" />
      <Quote text={meeting.note} />
      <Callout tone="red" title={refusal?.message} />
      <Row wrap>
        <ActionButton label={t('common.discard')} look="outlined" compact onPress={() => setAsking(true)} />
        <ActionButton
          label={t('network.form.edit')}
          icon="pencil-outline"
          compact
          grow
          onPress={() => go('NewMeeting', { returned: id })}
        />
      </Row>
      {isAsking && (
        <ConfirmSheet
          title={t('network.form.discardTitle')}
          message={t('network.form.discardHint')}
          confirmLabel={t('common.discard')}
          onConfirm={() => outbox.discard(id)}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
