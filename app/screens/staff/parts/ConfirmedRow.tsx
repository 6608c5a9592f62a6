import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '~/components/ConfirmSheet';
import type { IconName } from '~/components/Icon';
import { ListRow } from '~/components/ListRow';
import { showToast } from '~/components/toast';
import { ErrorCallout } from '~/screens/errors';

const LOOKS = {
  cancelSession: { icon: 'calendar-remove-outline', tone: 'red' },
  restoreSession: { icon: 'restore', tone: 'plum' },
  giveRights: { icon: 'shield-key-outline', tone: 'plum' },
  takeRights: { icon: 'shield-off-outline', tone: 'red' },
  withdraw: { icon: 'account-cancel-outline', tone: 'red' },
  reinstate: { icon: 'restore', tone: 'plum' },
} as const satisfies Record<string, { icon: IconName; tone: string }>;

interface ConfirmedRowProps {
  step: keyof typeof LOOKS;
  /** The session or person that the question names. */
  name: string;
  onConfirm(): Promise<unknown>;
}

/** A weighty step, which says what it will do before it does it. */
export function ConfirmedRow({ step, name, onConfirm }: ConfirmedRowProps) {
  const { t } = useTranslation();
  // The question keeps its own step, so a colleague's edit cannot turn it into its opposite while it is open.
  const [asked, setAsked] = useState<
    Pick<ConfirmedRowProps, 'step' | 'onConfirm'> & { busy?: boolean; error?: unknown }
  >();

  async function confirm() {
    if (!asked) return;
    setAsked({ ...asked, busy: true, error: undefined });
    try {
      await asked.onConfirm();
      setAsked(undefined);
      showToast({ title: t(`staff.steps.${asked.step}.done`) });
    } catch (error) {
      setAsked({ ...asked, error });
    }
  }

  return (
    <>
      <ListRow
        {...LOOKS[step]}
        title={t(`staff.steps.${step}.action`)}
        onPress={() => setAsked({ step, onConfirm })}
      />
      {asked && (
        <ConfirmSheet
          title={t(`staff.steps.${asked.step}.question`)}
          message={t(`staff.steps.${asked.step}.message`, { name })}
          confirmLabel={t(`staff.steps.${asked.step}.action`)}
          cancelLabel={t('staff.leaveAsIs')}
          tone={LOOKS[asked.step].tone}
          busy={asked.busy}
          onConfirm={confirm}
          onClose={() => setAsked(undefined)}
        >
          <ErrorCallout error={asked.error} />
        </ConfirmSheet>
      )}
    </>
  );
}
