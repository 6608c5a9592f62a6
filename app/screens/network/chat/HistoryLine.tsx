import type { ChatLine } from '@brassard/domain/network/chatLines';
import type { ShownMessage } from '@brassard/domain/network/chats';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bubble } from '~/components/network/Bubble';
import { Row } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { useCongress } from '~/store/api/congress';
import { useChatActions } from '~/store/api/network/chats';
import { useAccount } from '~/store/context';
import { space, themedStyles } from '~/theme';
import { MeetingCard } from '../meetings/MeetingCard';
import { useWhen } from '../../useWhen';

interface MessageLineProps {
  message: ShownMessage;
  endsRun: boolean;
  onOptions(message: ShownMessage): void;
}

const MessageLine = memo(function MessageLine({ message, endsRun, onOptions }: MessageLineProps) {
  const { time } = useCongress();
  const { retry } = useChatActions(message.threadId);
  return (
    <Bubble
      message={message}
      isOwn={message.senderId === useAccount().delegate.id}
      time={endsRun ? time.clock(message.sentAt) : undefined}
      onOptions={() => onOptions(message)}
      onRetry={() => 'writeId' in message && retry(message)}
    />
  );
});

function DayHeading({ day }: { day: string }) {
  return (
    <Txt
      role="heading"
      aria-level={2}
      size="caption"
      weight="bold"
      colour="muted"
      centred
      style={useStyles().marker}
    >
      {useWhen().day(day)}
    </Txt>
  );
}

export function HistoryLine({ line, onOptions }: { line: ChatLine } & Pick<MessageLineProps, 'onOptions'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  switch (line.kind) {
    case 'message':
      return <MessageLine message={line.message} endsRun={line.endsRun} onOptions={onOptions} />;
    case 'day':
      return <DayHeading day={line.day} />;
    case 'meeting':
      return (
        <View style={styles.meeting}>
          <MeetingCard meeting={line.meeting} withoutPerson />
        </View>
      );
    case 'unread':
      return (
        <Row style={styles.marker}>
          <View style={styles.rule} />
          <Txt size="caption" weight="bold" colour="green">
            {t('network.chat.newMessages')}
          </Txt>
          <View style={styles.rule} />
        </Row>
      );
  }
}

const useStyles = themedStyles((colours) => ({
  marker: { paddingTop: space.xs, paddingBottom: space.md },
  meeting: { paddingBottom: space.md },
  rule: { flex: 1, height: 1, backgroundColor: colours.line },
}));
