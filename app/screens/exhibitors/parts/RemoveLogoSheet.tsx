import type { NamedFirm } from '@brassard/domain/exhibitors/visits';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '~/components/ConfirmSheet';
import { useSetLogo } from '~/store/api/exhibitors';
import { ErrorCallout } from '../../errors';

export function RemoveLogoSheet({
  firm,
  as,
  onClose,
}: {
  firm: NamedFirm;
  as: 'rep' | 'staff';
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useSetLogo(as);
  return (
    <ConfirmSheet
      title={t('exhibitors.logo.removeQuestion')}
      message={t('exhibitors.logo.removeMessage', { name: firm.name })}
      confirmLabel={t('exhibitors.logo.remove')}
      busy={isPending}
      onConfirm={() => mutate({ id: firm.id }, { onSuccess: onClose })}
      onClose={onClose}
    >
      <ErrorCallout error={error} />
    </ConfirmSheet>
  );
}
