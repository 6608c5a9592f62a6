import { MAX_MESSAGE_LENGTH } from '@brassard/domain/network/limits';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { useFormat } from '~/locales/useFormat';
import { radius, size, space, textSize, themedStyles } from '~/theme';
import { TextBox } from '../form/TextBox';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';
import { Txt } from '../Txt';

const COUNT_FROM = MAX_MESSAGE_LENGTH - 200;

interface ComposerProps {
  text: string;
  onChange(text: string): void;
  onSend(body: string): unknown;
}

export function Composer({ text, onChange, onSend }: ComposerProps) {
  const { t } = useTranslation();
  const { number } = useFormat();
  const styles = useStyles();
  const field = useRef<TextInput>(null);
  const { length } = text.trim();
  const body = length <= MAX_MESSAGE_LENGTH ? text.trim() : '';

  function send(): void {
    if (body) onSend(body);
    field.current?.focus();
  }

  /** In a browser Enter sends, unless it makes a new line with Shift or picks a word in an input method. */
  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing }: Partial<KeyboardEvent> = event.nativeEvent as { key: string };
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <>
      {length >= COUNT_FROM && (
        <Txt size="caption" weight="semibold" colour={body ? 'muted' : 'red'} style={styles.count}>
          {!body && `${t('rules.tooLong', { limit: MAX_MESSAGE_LENGTH })} `}
          {`${number(length)} / ${number(MAX_MESSAGE_LENGTH)}`}
        </Txt>
      )}
      <Row style={styles.row}>
        <Column grow>
          {/* An unseen copy of the text sets the height, since a browser's field does not grow by itself. */}
          <View aria-hidden style={styles.gauge}>
            <Txt>{`${text} `}</Txt>
          </View>
          <TextBox
            ref={field}
            multiline
            label={t('network.chat.field')}
            placeholder={t('network.chat.field')}
            value={text}
            onChangeText={onChange}
            onKeyPress={Platform.OS === 'web' ? sendOnEnter : undefined}
            style={[StyleSheet.absoluteFill, styles.field]}
          />
        </Column>
        <IconButton
          icon="send"
          colour="onTone"
          label={t('network.chat.send')}
          disabled={!body}
          onPress={send}
          style={styles.send}
        />
      </Row>
    </>
  );
}

const BOX = { minHeight: size.field, borderWidth: 1, paddingHorizontal: space.lg, paddingVertical: space.md };

const useStyles = themedStyles((colours) => ({
  count: { textAlign: 'right' },
  row: { alignItems: 'flex-end' },
  gauge: { ...BOX, maxHeight: 146, overflow: 'hidden', opacity: 0 },
  field: { ...BOX, ...textSize('body'), paddingTop: space.md, borderRadius: radius.hero },
  send: { width: size.field, height: size.field, borderRadius: radius.round, backgroundColor: colours.plum },
}));
