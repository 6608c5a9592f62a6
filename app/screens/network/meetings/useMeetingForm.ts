import { possibleStarts } from '@brassard/domain/network/meetings';
import { MEETING_DURATIONS, meetingRequestSchema, type Meeting } from '@brassard/domain/network/schemas';
import { daySchema, requiredText } from '@brassard/domain/fields';
import { fold } from '@brassard/domain/text/fold';
import { toIso } from '@brassard/domain/time/clock';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { useSchemaForm } from '~/components/form/useSchemaForm';
import { showToast } from '~/components/toast';
import { useGoInstead } from '~/navigation/hooks';
import { haptics } from '~/services/haptics';
import { useCongress } from '~/store/api/congress';
import { FOR_A_VERDICT, useRequestMeeting } from '~/store/api/network/meetings';
import { useAccount } from '~/store/context';
import { useNow } from '~/store/useNow';
import type { Invitee } from './useInvitees';

const formSchema = meetingRequestSchema
  .pick({ inviteeId: true, durationMin: true, place: true, note: true })
  .extend({ day: daySchema, clock: requiredText(5) });

/** What the form starts with. `replaces` is the outbox's refused request that it was filled from. */
export type Prefill = Partial<Meeting> & { replaces?: string };

export type MeetingForm = ReturnType<typeof useMeetingForm>;

export function useMeetingForm(invitees: Invitee[], prefill: Prefill) {
  const { t } = useTranslation();
  const goInstead = useGoInstead();
  const { delegate, services, outbox } = useAccount();
  const congress = useCongress();
  const { time } = congress;
  const now = useNow();
  const requestMeeting = useRequestMeeting();

  const days = congress.days.filter(
    (day) => possibleStarts(day, MEETING_DURATIONS[0], congress, now).length > 0,
  );
  const form = useSchemaForm(formSchema, {
    inviteeId: prefill.inviteeId ?? '',
    day: days.find((day) => prefill.start && day === time.calendarDay(prefill.start)) ?? days[0] ?? '',
    clock: prefill.start ? time.clock(prefill.start) : '',
    durationMin: prefill.durationMin ?? 30,
    place: prefill.place ?? '',
    note: prefill.note ?? '',
  });
  const [inviteeId, day, clock, durationMin] = useWatch({
    control: form.control,
    name: ['inviteeId', 'day', 'clock', 'durationMin'],
  });
  const starts = possibleStarts(day, durationMin, congress, now).map(toIso);
  const start = starts.find((instant) => time.clock(instant) === clock);

  const hallOf = (place: string) =>
    place === prefill.place
      ? prefill.hallId
      : congress.halls.find(({ name }) => fold(name) === fold(place))?.id;

  async function send({ place, note }: z.output<typeof formSchema>): Promise<void> {
    const invitee = invitees.find(({ person }) => person.id === inviteeId);
    // The chosen time may have passed, or the connection ended, while the form was open.
    if (!invitee || !start)
      return form.setError(invitee ? 'clock' : 'inviteeId', { message: t('rules.required') });

    const verdict = await requestMeeting(
      {
        ...{ id: services.newId(), inviteeId, start, durationMin, place, note },
        hallId: hallOf(place) ?? null,
        organiserId: delegate.id,
        status: 'requested',
        requestedAt: toIso(services.clock.now()),
        person: invitee.person,
        exhibitorName: invitee.firm?.name ?? null,
      },
      FOR_A_VERDICT,
    );
    if (verdict.outcome === 'unsaved') return;
    if (verdict.outcome === 'refused') {
      haptics.error();
      return form.setError('root', { type: choice, message: verdict.refusal.message });
    }
    if (prefill.replaces) await outbox.discard(prefill.replaces);
    showToast(
      verdict.outcome === 'sent'
        ? { title: t('network.form.sent') }
        : { tone: 'amber', title: t('network.requestSaved'), detail: t('network.queued') },
    );
    goInstead('Network', { section: 'meetings' });
  }

  // A refusal is about one person at one time, and goes as soon as either changes.
  const choice = `${inviteeId} ${start} ${durationMin}`;
  const { errors, isSubmitting } = form.formState;

  return {
    ...{ days, starts, start, isSubmitting },
    control: form.control,
    query: { inviteeId, day, durationMin },
    refusal: errors.root?.type === choice ? errors.root.message : undefined,
    fill: (name: 'clock' | 'place', value: string) =>
      form.setValue(name, value, { shouldDirty: true, shouldValidate: true }),
    submit: form.handleSubmit(send),
  };
}
