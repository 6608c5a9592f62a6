import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '~/components/ConfirmSheet';
import { ActionButton } from '~/components/form/ActionButton';
import { showToast } from '~/components/toast';
import { ErrorCallout } from '~/screens/errors';
import { useChoosePlan } from '~/store/api/venueStaff';

const LOOKS = {
  publish: { grow: true },
  confirm: { look: 'outlined', tone: 'amber', compact: true },
  revert: { look: 'plain', compact: true },
} as const;

interface ChoosePlanButtonProps {
  choice: keyof typeof LOOKS;
  /** The bundled plan, unless given. */
  version?: string;
  onChosen?(): void;
}

/** Changes the plan on every delegate's phone, after asking. */
export function ChoosePlanButton({ choice, version, onChosen }: ChoosePlanButtonProps) {
  const { t } = useTranslation();
  const choose = useChoosePlan();
  const [isAsking, setAsking] = useState(false);

  function close() {
    setAsking(false);
    choose.reset();
  }

  function finish() {
    close();
    showToast({ title: t(`venue.${choice}.done`) });
    onChosen?.();
  }

  return (
    <>
      <ActionButton {...LOOKS[choice]} label={t(`venue.${choice}.button`)} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={t(`venue.${choice}.title`)}
          message={t(`venue.${choice}.message`)}
          confirmLabel={t(`venue.${choice}.yes`)}
          tone="plum"
          busy={choose.isPending}
          // Success can take this button off the screen, and `mutate` would then drop its callback.
          onConfirm={() => choose.mutateAsync(version ?? null).then(finish, () => undefined)}
          onClose={close}
        >
          <ErrorCallout error={choose.error} />
        </ConfirmSheet>
      )}
    </>
  );
}
