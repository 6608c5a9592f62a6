import { MAX_REASON_LENGTH, reasonSchema } from '@brassard/domain/cme/staffSchemas';
import { useTranslation } from 'react-i18next';
import { LeaveGuard } from '~/components/form/LeaveGuard';
import { TextEntry } from '~/components/form/TextEntry';
import { useSchemaForm } from '~/components/form/useSchemaForm';
import { useServices } from '~/store/context';

export type Reason = ReturnType<typeof useReason>;

/** The reason that every change to an attendance needs. */
export function useReason(hint: string, suggested = '') {
  const { t } = useTranslation();
  const { newId } = useServices();
  const { control, handleSubmit, reset } = useSchemaForm(reasonSchema, { reason: suggested });
  return {
    entry: (
      <>
        <TextEntry
          control={control}
          name="reason"
          label={t('cme.staff.reason')}
          hint={hint}
          countUpTo={MAX_REASON_LENGTH}
        />
        <LeaveGuard control={control} />
      </>
    ),
    /** Calls `send` only with a valid reason. */
    submit: (send: (change: { id: string; reason: string }) => void) =>
      handleSubmit(({ reason }) => send({ id: newId(), reason }))(),
    clear: () => reset(),
  };
}
