import { stateOf, type MessageState, type ShownMessage } from '@brassard/domain/network/chats';
import { dotted } from '@brassard/domain/text/dotted';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, size, space, themedStyles, useScheme, type Tone } from '~/theme';
import { ActionButton } from '../form/ActionButton';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Stack';
import { Tappable } from '../Tappable';
import { Txt } from '../Txt';

export const STATE_ICONS: Record<MessageState, { name: IconName; colour: Tone }> = {
  queued: { name: 'clock-outline', colour: 'muted' },
  failed: { name: 'alert-circle', colour: 'red' },
  sent: { name: 'check', colour: 'muted' },
  delivered: { name: 'check-all', colour: 'muted' },
  read: { name: 'check-all', colour: 'green' },
};

interface BubbleProps {
  message: ShownMessage;
  isOwn: boolean;
  /** Given for the last message of a run, which then shows its time and state. */
  time?: string;
  onOptions(): void;
  onRetry(): void;
}

export function Bubble({ message, isOwn, time, onOptions, onRetry }: BubbleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const state = isOwn && !message.deleted ? stateOf(message) : undefined;
  const refusal = 'refusal' in message ? message.refusal : undefined;
  const theirs = [styles.theirs, useScheme() === 'dark' && styles.theirsInDark];
  const shape = [styles.bubble, isOwn ? styles.own : theirs];
  const caption = ['position' in message && time, state && t(`network.chat.states.${state}`), refusal];

  return (
    <View style={[styles.place, isOwn && styles.right]}>
      {message.deleted ? (
        <Row gap="xs" style={[shape, styles.deleted]}>
          <Icon name="cancel" size={16} colour="muted" />
          <Txt colour="muted">{t('network.chat.deleted')}</Txt>
        </Row>
      ) : (
        <Tappable
          aria-label={isOwn ? t('network.chat.you', { body: message.body }) : undefined}
          onPress={onOptions}
          onLongPress={onOptions}
          style={shape}
        >
          <Txt colour={isOwn ? 'onBar' : 'ink'}>{message.body}</Txt>
        </Tappable>
      )}
      {time ? (
        <Row gap="xs" style={styles.caption}>
          <Txt size="caption" colour={state === 'failed' ? 'red' : 'muted'} style={styles.words}>
            {dotted(...caption)}
          </Txt>
          {state && <Icon {...STATE_ICONS[state]} size={16} />}
          {state === 'failed' && !refusal && (
            <ActionButton label={t('common.retry')} look="outlined" compact onPress={onRetry} />
          )}
        </Row>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  place: { alignItems: 'flex-start', gap: space.xs, paddingBottom: space.xs },
  right: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '82%',
    minWidth: size.target,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.hero,
  },
  own: { borderBottomRightRadius: space.xs, backgroundColor: colours.bar },
  theirs: { borderBottomLeftRadius: space.xs, backgroundColor: colours.plumTint },
  // In the dark, the plum tint is too close to one's own bubbles.
  theirsInDark: { backgroundColor: colours.mutedTint },
  deleted: { borderWidth: 1, borderColor: colours.line, backgroundColor: 'transparent' },
  caption: { maxWidth: '100%', paddingBottom: space.sm },
  words: { flexShrink: 1 },
}));
