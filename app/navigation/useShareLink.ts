import { useTranslation } from 'react-i18next';
import { showToast } from '~/components/toast';
import { shareLink } from '~/services/shareLink';
import { useServices } from '~/store/context';

/** Shares a screen's link, such as `sessions/<id>`. It opens the app where that is installed, and the web build elsewhere. */
export function useShareLink() {
  const { t } = useTranslation();
  const { serverUrl } = useServices();
  return async (title: string, path: string): Promise<void> => {
    if ((await shareLink(title, `${serverUrl}/app/${path}`)) === 'copied')
      showToast({ title: t('common.linkCopied') });
  };
}
