import { unreadIn, type Chat } from '@brassard/domain/network/chats';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';
import { nameOf } from '~/components/network/personWords';
import { showToast } from '~/components/toast';
import { useOnChange } from '~/hooks/useOnChange';
import { i18n } from '~/locales/i18n';
import { useListedChats } from '~/store/api/network/chats';

/** Its text stays out, since someone may be looking at the badge. */
export const tellOfMessage = ({ person }: Chat, view: () => void): void =>
  showToast({
    tone: 'plum',
    title: i18n.t('network.chat.arrived', { name: nameOf(person) }),
    action: { label: i18n.t('inbox.view'), onPress: view },
  });

/** Tells of a message that arrives while its chat is out of sight. */
export function useMessageToasts(open: (path: string) => void): void {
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
    tellOfMessage(chat, () => open(`chats/${chat.id}`));
  });
}
