import { useTranslation } from 'react-i18next';
import { StatTile } from '~/components/StatTile';
import { useGo } from '~/navigation/hooks';
import { useUnreadChatCount } from '~/store/api/network/chats';

export function UnreadChatsTile() {
  const { t } = useTranslation();
  const go = useGo();
  const count = useUnreadChatCount();
  return (
    <StatTile
      tone="plum"
      icon="message-text-outline"
      value={String(count)}
      label={t('network.chat.unreadChats', { count })}
      onPress={() => go('Network', { section: 'chats' })}
    />
  );
}
