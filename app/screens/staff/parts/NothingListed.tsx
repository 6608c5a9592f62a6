import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/EmptyState';
import type { Action } from '~/components/form/ActionButton';
import { useGo } from '~/navigation/hooks';

export function NoMatch({ action }: { action?: Action }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('staff.noMatch.title')}
      message={t('staff.noMatch.message')}
      action={action}
    />
  );
}

export function NotImported({ kind }: { kind: 'sessions' | 'exhibitors' }) {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <EmptyState
      icon="file-upload-outline"
      title={t('staff.notImported.title')}
      message={t(`staff.notImported.${kind}`)}
      action={{ label: t(`staff.setup.steps.${kind}`), onPress: () => go('StaffImport', { kind }) }}
    />
  );
}
