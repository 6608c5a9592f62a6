import type { Person } from '@brassard/domain/network/schemas';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '~/components/Card';
import { IconButton } from '~/components/IconButton';
import { PersonLine } from '~/components/network/PersonLine';
import { Row } from '~/components/Stack';
import { useGo } from '~/navigation/hooks';
import { useOpenChatIdWith } from '~/store/api/network/chats';
import { space, themedStyles } from '~/theme';
import { ConnectButtons } from './ConnectButtons';
import { useConnecting } from './useConnecting';

/** Someone in a list, with whatever can be done next. */
export const PersonCard = memo(function PersonCard({ person }: { person: Person }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const go = useGo();
  const { relation, connect } = useConnecting(person);
  const chatId = useOpenChatIdWith(person.id);
  const { id, name } = person;
  return (
    <Card style={styles.card}>
      <Row>
        <PersonLine person={person} onPress={() => go('Person', { id })} />
        {relation === 'none' && (
          <IconButton
            icon="account-plus-outline"
            colour="plum"
            label={t('network.connections.connectNamed', { name })}
            onPress={connect}
            style={styles.action}
          />
        )}
        {chatId ? (
          <IconButton
            icon="message-text-outline"
            colour="plum"
            label={t('network.person.messageNamed', { name })}
            onPress={() => go('Chat', { id: chatId })}
            style={styles.action}
          />
        ) : null}
      </Row>
      {(relation === 'incoming' || relation === 'outgoing') && (
        <Row wrap>
          <ConnectButtons key={id} person={person} compact />
        </Row>
      )}
    </Card>
  );
});

const useStyles = themedStyles((colours) => ({
  card: { padding: space.md },
  action: { backgroundColor: colours.plumTint },
}));
