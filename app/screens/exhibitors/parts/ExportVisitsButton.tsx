import type { ListedVisit } from '@brassard/domain/exhibitors/visits';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '~/components/form/ActionButton';
import { useFormat } from '~/locales/useFormat';
import { saveFile } from '~/services/saveFile';
import { useCongress } from '~/store/api/congress';
import { toastError } from '../../errors';
import { visitsCsv } from './visitsCsv';

/** The file is made on the phone, so it needs no connection and holds notes that are not yet sent. */
export function ExportVisitsButton({ listed }: { listed: ListedVisit[] }) {
  const { t } = useTranslation();
  const congress = useCongress();
  const format = useFormat();
  const exportList = () =>
    saveFile({
      name: t('exhibitors.export.fileName'),
      mimeType: 'text/csv',
      content: visitsCsv(listed, congress, format, t),
    }).catch(toastError);
  return (
    <ActionButton
      icon="tray-arrow-down"
      label={t('exhibitors.export.action')}
      look="outlined"
      compact
      onPress={exportList}
    />
  );
}
