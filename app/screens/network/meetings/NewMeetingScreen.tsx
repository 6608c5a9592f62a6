import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { EmptyState } from '~/components/EmptyState';
import { ActionButton } from '~/components/form/ActionButton';
import { LeaveGuard } from '~/components/form/LeaveGuard';
import { Screen } from '~/components/Screen';
import { Column } from '~/components/Stack';
import { useParams } from '~/navigation/hooks';
import { useCongress } from '~/store/api/congress';
import { useMeetings, useReturnedRequests } from '~/store/api/network/meetings';
import { Loaded } from '../../Loaded';
import { useSeeMatches } from '../people/useSeeMatches';
import { MeetingEntries } from './MeetingEntries';
import { useInvitees, type Invitee } from './useInvitees';
import { useMeetingForm, type Prefill } from './useMeetingForm';

function usePrefill(invitees: Invitee[]): Prefill {
  const { t } = useTranslation();
  const congress = useCongress();
  const { invitee, exhibitor, returned, like } = useParams<'NewMeeting'>() ?? {};
  const refused = useReturnedRequests().find(({ id }) => id === returned);
  const earlier = useMeetings().data?.find(({ id }) => id === like);
  if (refused) return { ...refused.payload, replaces: refused.id };
  if (earlier) {
    const { person, inviteeId, durationMin, place, hallId, note } = earlier;
    return { inviteeId: person.id, durationMin, place, hallId, note: inviteeId === person.id ? note : '' };
  }

  const { person, firm } =
    invitees.find((one) => (exhibitor ? one.firm?.id === exhibitor : one.person.id === invitee)) ?? {};
  if (!exhibitor || !firm) return { inviteeId: person?.id };
  const booth = [
    firm.boothCode && t('network.form.booth', { code: firm.boothCode }),
    congress.hall(firm.hallId)?.name,
  ];
  return { inviteeId: person?.id, place: booth.filter(Boolean).join(', '), hallId: firm.hallId };
}

function Form({ invitees }: { invitees: Invitee[] }) {
  const { t } = useTranslation();
  const seeMatches = useSeeMatches();
  const form = useMeetingForm(invitees, usePrefill(invitees));
  // Decided once, so that a form being filled in never gives way to a notice.
  const [obstacle] = useState(form.days.length === 0 ? 'noTimes' : invitees.length === 0 && 'nobody');

  if (obstacle) {
    return (
      <Screen title={t('network.meetings.new')}>
        {obstacle === 'noTimes' ? (
          <EmptyState
            icon="calendar-remove-outline"
            title={t('network.form.noTimes')}
            message={t('network.form.noTimesHint')}
          />
        ) : (
          <EmptyState
            icon="account-multiple-plus-outline"
            title={t('network.form.nobody')}
            message={t('network.meetings.noneHint')}
            action={seeMatches}
          />
        )}
      </Screen>
    );
  }
  const footer = (
    <Column gap="sm">
      {form.refusal ? <Callout tone="red" title={form.refusal} /> : null}
      <ActionButton label={t('network.form.send')} busy={form.isSubmitting} onPress={form.submit} />
    </Column>
  );
  return (
    <Screen title={t('network.meetings.new')} footer={footer}>
      <MeetingEntries form={form} invitees={invitees} />
      <LeaveGuard control={form.control} />
    </Screen>
  );
}

export function NewMeetingScreen() {
  const { t } = useTranslation();
  const invitees = useInvitees();
  if (invitees.data) return <Form invitees={invitees.data} />;
  return (
    <Screen title={t('network.meetings.new')}>
      <Loaded from={invitees}>{() => null}</Loaded>
    </Screen>
  );
}
