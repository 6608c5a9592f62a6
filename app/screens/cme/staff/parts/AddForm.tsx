import { isFull } from '@brassard/domain/cme/checkIn';
import type { Workshop } from '@brassard/domain/cme/staffSchemas';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { ActionButton } from '~/components/form/ActionButton';
import { showToast } from '~/components/toast';
import { ErrorCallout } from '~/screens/errors';
import { haptics } from '~/services/haptics';
import { useAddAttendance, useCmeRecord } from '~/store/api/cmeStaff';
import type { Reason } from './useReason';

interface AddFormProps {
  workshop: Workshop;
  registrantId: string;
  /** The screen holds it, so that it outlasts a change of person. */
  reason: Reason;
  onAdded(): void;
}

export function AddForm({ workshop, registrantId, reason, onAdded }: AddFormProps) {
  const { t } = useTranslation();
  const adding = useAddAttendance();
  const earlier = useCmeRecord(registrantId).data?.find(({ sessionId }) => sessionId === workshop.id);

  function onSuccess({ name }: { name: string }) {
    haptics.success();
    showToast({ title: t('cme.staff.added', { name }) });
    reason.clear();
    onAdded();
  }

  const add = () =>
    reason.submit((change) =>
      adding.mutate({ ...change, sessionId: workshop.id, registrantId }, { onSuccess }),
    );

  if (earlier?.status === 'confirmed')
    return <Callout icon="check-all" title={t('cme.outcomes.already.title')} />;
  return (
    <>
      {earlier?.staffNote ? (
        <Callout tone="amber" message={t('cme.rejectedByStaff', { note: earlier.staffNote })} />
      ) : null}
      {isFull(workshop, workshop.confirmedCount) && (
        <Callout tone="amber" message={t('cme.staff.pastCapacity')} />
      )}
      {reason.entry}
      <ErrorCallout error={adding.error} />
      <ActionButton
        label={t('cme.staff.add')}
        icon="account-check-outline"
        busy={adding.isPending}
        onPress={add}
      />
    </>
  );
}
