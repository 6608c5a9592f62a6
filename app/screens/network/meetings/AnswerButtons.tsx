import type { Meeting } from '@brassard/domain/network/schemas';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '~/components/form/ActionButton';
import { Row } from '~/components/Stack';
import { showToast } from '~/components/toast';
import { haptics } from '~/services/haptics';
import { FOR_A_VERDICT, useAnswerMeeting } from '~/store/api/network/meetings';
import { EndButton } from './EndButton';
import { useClashes } from './useClashes';

export function AnswerButtons({ meeting, compact }: { meeting: Meeting; compact?: boolean }) {
  const { t } = useTranslation();
  const answer = useAnswerMeeting();
  const isTaken = useClashes(meeting).some(({ kind }) => kind === 'meeting');

  function refuse(title: string): void {
    haptics.error();
    showToast({ tone: 'red', title });
  }

  async function accept(): Promise<void> {
    if (isTaken) return refuse(t('network.meetings.ownOverlap'));
    haptics.success();
    const verdict = await answer(
      { id: meeting.id, personId: meeting.person.id, status: 'accepted' },
      FOR_A_VERDICT,
    );
    if (verdict.outcome === 'unsaved') return;
    if (verdict.outcome === 'refused') return refuse(verdict.refusal.message);
    const detail = t(verdict.outcome === 'sent' ? 'network.meetings.acceptedHint' : 'network.queued');
    showToast({ title: t('network.meetings.accepted'), detail });
  }

  return (
    <Row wrap>
      <EndButton key={meeting.id} meeting={meeting} how="decline" compact={compact} />
      <ActionButton
        label={t('network.connections.accept')}
        icon="check"
        compact={compact}
        grow
        onPress={accept}
      />
    </Row>
  );
}
