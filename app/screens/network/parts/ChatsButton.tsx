import { useTranslation } from 'react-i18next';
import { IconButton } from '~/components/IconButton';
import { useGo } from '~/navigation/hooks';
import { useUnreadChatCount } from '~/store/api/network/chats';

export function ChatsButton() {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <IconButton
      icon="message-text-outline"
      label={t('network.sections.chats')}
      count={useUnreadChatCount()}
      onPress={() => go('Network', { section: 'chats' })}
    />
  );
}
