import { unreadIn } from '@brassard/domain/network/chats';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { nameOf } from '~/components/network/personWords';
import { showToast } from '~/components/toast';
import { useOnChange } from '~/hooks/useOnChange';
import { useListedChats } from '~/store/api/network/chats';

/** Tells of a message that arrives out of sight. Its text stays out, since someone may be looking at the badge. */
export function useMessageToasts(open: (path: string) => void): void {
  const { t } = useTranslation();
  const container = use(NavigationContainerRefContext);
  const chats = useListedChats().data;

  useOnChange(chats, (before) => {
    if (!before || !chats || !container?.isReady()) return;
    const inView: { id?: string; section?: string } = container.getCurrentRoute()?.params ?? {};
    const known = new Map(before.map(({ id, messages }) => [id, messages.at(-1)?.position]));
    const chat = chats.find(
      (one) => one.id !== inView.id && (unreadIn(one).at(-1)?.position ?? 0) > (known.get(one.id) ?? 0),
    );
    if (!chat || inView.section === 'chats') return;
    showToast({
      tone: 'plum',
      title: t('network.chat.arrived', { name: nameOf(chat.person) }),
      action: { label: t('inbox.view'), onPress: () => open(`chats/${chat.id}`) },
    });
  });
}
