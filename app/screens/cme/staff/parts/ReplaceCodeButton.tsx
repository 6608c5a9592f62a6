import type { Workshop } from '@brassard/domain/cme/staffSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '~/components/ConfirmSheet';
import { ActionButton } from '~/components/form/ActionButton';
import { showToast } from '~/components/toast';
import { ErrorCallout } from '~/screens/errors';
import { useReplaceDoorCode } from '~/store/api/cmeStaff';

export function ReplaceCodeButton({ workshop }: { workshop: Workshop }) {
  const { t } = useTranslation();
  const replacing = useReplaceDoorCode();
  // The code as it was when staff asked, so that a colleague's new one is not replaced in turn.
  const [leaked, setLeaked] = useState<Workshop>();

  function close() {
    setLeaked(undefined);
    replacing.reset();
  }

  function onSuccess() {
    close();
    showToast({ title: t('cme.staff.replace.done') });
  }

  return (
    <>
      <ActionButton
        label={t('cme.staff.replace.action')}
        icon="autorenew"
        look="outlined"
        compact
        grow
        onPress={() => setLeaked(workshop)}
      />
      {leaked && (
        <ConfirmSheet
          title={t('cme.staff.replace.title')}
          message={t('cme.staff.replace.message')}
          confirmLabel={t('cme.staff.replace.confirm')}
          busy={replacing.isPending}
          onConfirm={() => replacing.mutate(leaked, { onSuccess })}
          onClose={close}
        >
          <ErrorCallout error={replacing.error} />
        </ConfirmSheet>
      )}
    </>
  );
}
