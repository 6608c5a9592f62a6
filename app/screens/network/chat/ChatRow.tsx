import { latestOf, stateOf, unreadIn, type Chat } from '@brassard/domain/network/chats';
import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '~/components/Card';
import { CountDot } from '~/components/CountDot';
import { Icon } from '~/components/Icon';
import { Excerpt, Ornament } from '~/components/largeText';
import { STATE_ICONS } from '~/components/network/Bubble';
import { Avatar } from '~/components/network/PersonLine';
import { nameOf } from '~/components/network/personWords';
import { Column, Row } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { useGo } from '~/navigation/hooks';
import { useDraft } from '~/store/api/network/chats';
import { space } from '~/theme';
import { useWhen } from '../../useWhen';

function previewOf(chat: Chat, draft: string, t: TFunction): string {
  const latest = latestOf(chat);
  if (draft) return t('network.chat.draft', { body: draft });
  if (!latest) return t('network.chat.sayHello');
  const body = latest.deleted ? t('network.chat.deleted') : latest.body;
  return latest.senderId === chat.person.id ? body : t('network.chat.you', { body });
}

export const ChatRow = memo(function ChatRow({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const go = useGo();
  const when = useWhen();
  const [typed] = useDraft(chat.id);
  const latest = latestOf(chat);
  const count = unreadIn(chat).length;
  const draft = count > 0 ? '' : typed.trim();
  const name = nameOf(chat.person);
  const preview = previewOf(chat, draft, t).replace(/\s+/g, ' ');
  const time = latest && when.brief(latest.sentAt);
  const state = latest && !draft && !latest.deleted && latest.senderId !== chat.person.id && stateOf(latest);
  const spoken = [
    count > 0 ? t('common.withCount', { label: name, count }) : name,
    preview,
    time,
    state && t(`network.chat.states.${state}`),
  ];

  return (
    <Card
      aria-label={spoken.filter(Boolean).join('. ')}
      onPress={() => go('Chat', { id: chat.id })}
      style={styles.card}
    >
      <Ornament>
        <Avatar person={chat.person} size={48} />
      </Ornament>
      <Column grow>
        <Row>
          <Excerpt weight={count > 0 ? 'bold' : 'semibold'} lines={2} style={styles.fill}>
            {name}
          </Excerpt>
          <Txt size="caption" weight="semibold" colour={count > 0 ? 'green' : 'muted'}>
            {time}
          </Txt>
        </Row>
        <Row>
          <Excerpt
            size="small"
            colour={count > 0 ? 'ink' : draft ? 'plum' : 'muted'}
            lines={2}
            style={styles.fill}
          >
            {preview}
          </Excerpt>
          {state && <Icon {...STATE_ICONS[state]} size={16} />}
          {count > 0 && <CountDot count={count} />}
        </Row>
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  fill: { flex: 1, textAlign: 'left' },
});
