import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Row } from '../Stack';
import { Txt } from '../Txt';
import { useEntryStyles } from './entry';

const LENGTH = 6;

const KINDS = {
  digits: { unwanted: /\D/g, input: { inputMode: 'numeric', autoComplete: 'one-time-code' } },
  characters: { unwanted: /[^A-Z0-9]/g, input: { autoCapitalize: 'characters', autoComplete: 'off' } },
} as const;

interface CodeBoxesProps {
  label: string;
  kind: keyof typeof KINDS;
  value: string;
  onChange(code: string): void;
  /** Called as the last box is filled, and on Enter. */
  onComplete(code: string): void;
  invalid?: boolean;
}

/** Six boxes drawn under one invisible field, so that pasting, autofill and screen readers all work. */
export function CodeBoxes({ label, kind, value, onChange, onComplete, invalid }: CodeBoxesProps) {
  const entry = useEntryStyles();
  const [isFocused, setFocused] = useState(false);

  function type(text: string) {
    const code = text.normalize('NFKC').toUpperCase().replace(KINDS[kind].unwanted, '').slice(0, LENGTH);
    onChange(code);
    if (code.length === LENGTH && code !== value) onComplete(code);
  }

  return (
    <View style={styles.frame}>
      <Row aria-hidden>
        {Array.from({ length: LENGTH }, (_, index) => {
          const isNext = isFocused && index === Math.min(value.length, LENGTH - 1);
          return (
            <View
              key={index}
              style={[entry.box, styles.box, invalid && entry.wrong, isNext && entry.focused]}
            >
              <Txt size="title" weight="bold">
                {value[index]}
              </Txt>
            </View>
          );
        })}
      </Row>
      <TextInput
        {...KINDS[kind].input}
        aria-label={label}
        value={value}
        onChangeText={type}
        onSubmitEditing={() => value.length === LENGTH && onComplete(value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus
        autoCorrect={false}
        caretHidden
        style={[StyleSheet.absoluteFill, entry.text, styles.field]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: 420 },
  box: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: 56,
    paddingHorizontal: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // iOS gives no touches, and so no Paste, to a view that is wholly transparent.
  field: { opacity: 0.02, color: 'transparent' },
});
