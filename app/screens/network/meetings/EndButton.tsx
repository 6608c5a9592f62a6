import type { Meeting } from '@brassard/domain/network/schemas';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '~/components/ConfirmSheet';
import { ActionButton } from '~/components/form/ActionButton';
import { useAnswerMeeting, useDeleteMeeting } from '~/store/api/network/meetings';

const STATUSES = { decline: 'declined', cancel: 'cancelled' } as const;

interface EndButtonProps extends Pick<ComponentProps<typeof ActionButton>, 'look' | 'tone' | 'compact'> {
  meeting: Meeting;
  how: keyof typeof STATUSES | 'delete';
  onEnded?(): void;
}

/** Declines, cancels or deletes a meeting, after asking. */
export function EndButton({ meeting, how, onEnded, ...button }: EndButtonProps) {
  const { t } = useTranslation();
  const answer = useAnswerMeeting();
  const remove = useDeleteMeeting();
  const [isAsking, setAsking] = useState(false);
  const label = t(`network.meetings.end.${how}.action`);

  async function end(): Promise<void> {
    setAsking(false);
    const named = { id: meeting.id, personId: meeting.person.id };
    const { outcome } = await (how === 'delete'
      ? remove(named)
      : answer({ ...named, status: STATUSES[how] }));
    if (outcome !== 'unsaved') onEnded?.();
  }

  return (
    <>
      <ActionButton look="outlined" {...button} label={label} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={t(`network.meetings.end.${how}.title`)}
          message={t(`network.meetings.end.${how}.hint`)}
          confirmLabel={label}
          cancelLabel={t('network.meetings.keep')}
          onConfirm={end}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
