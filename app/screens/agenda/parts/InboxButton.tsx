import { useTranslation } from 'react-i18next';
import { IconButton } from '~/components/IconButton';
import { useGo } from '~/navigation/hooks';
import { useUnseenCount } from '../../inbox/useUnseenCount';

export function InboxButton() {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <IconButton
      icon="bell-outline"
      label={t('inbox.title')}
      count={useUnseenCount()}
      onPress={() => go('Inbox')}
    />
  );
}
