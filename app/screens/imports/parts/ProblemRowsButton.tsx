import { useTranslation } from 'react-i18next';
import { ActionButton } from '~/components/form/ActionButton';
import { toastError } from '~/screens/errors';
import { useDownloadProblems, type Upload } from '~/store/api/imports';

export function ProblemRowsButton({ upload, count }: { upload: Upload; count: number }) {
  const { t } = useTranslation();
  const download = useDownloadProblems();
  return (
    <ActionButton
      label={t('imports.download.problems', { count })}
      icon="tray-arrow-down"
      look="plain"
      compact
      busy={download.isPending}
      onPress={() => download.mutate(upload, { onError: toastError })}
    />
  );
}
