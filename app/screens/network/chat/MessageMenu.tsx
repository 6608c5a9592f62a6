import type { ShownMessage } from '@brassard/domain/network/chats';
import { useTranslation } from 'react-i18next';
import { linksIn, openLink } from '~/components/links';
import { MenuSheet, type Choice } from '~/components/MenuSheet';
import { showToast } from '~/components/toast';
import { useGo } from '~/navigation/hooks';
import { copyText } from '~/services/clipboard';
import { useMe } from '~/store/api/account';
import { useChatActions } from '~/store/api/network/chats';
import { useWhen } from '../../useWhen';

export function MessageMenu({ message, onClose }: { message: ShownMessage; onClose(): void }) {
  const { t } = useTranslation();
  const go = useGo();
  const when = useWhen();
  const { remove } = useChatActions(message.threadId);
  const isOwn = useMe().id === message.senderId;

  async function copy(): Promise<void> {
    if (await copyText(message.body)) showToast({ title: t('network.chat.copied') });
  }

  return (
    <MenuSheet
      title={when.moment(message.sentAt)}
      onClose={onClose}
      choices={[
        { icon: 'content-copy', title: t('network.chat.copy'), onChoose: copy },
        ...linksIn(message.body).map((link): Choice => ({
          icon: 'open-in-new',
          tone: 'navy',
          title: t('network.chat.open', { link }),
          onChoose: () => openLink(link),
        })),
        isOwn
          ? {
              icon: 'delete-outline',
              tone: 'red',
              title: t('network.chat.delete'),
              question: { title: t('network.chat.deleteTitle'), message: t('network.chat.deleteHint') },
              onChoose: () => remove(message),
            }
          : {
              icon: 'flag-outline',
              tone: 'red',
              title: t('network.chat.report'),
              onChoose: () => go('ReportPerson', { id: message.senderId, message: message.id }),
            },
      ]}
    />
  );
}
