import { useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useColours, useTextScale } from '~/theme';
import { useEntryStyles } from './entry';

const MULTILINE_HEIGHT = 120;

export interface TextBoxProps extends TextInputProps {
  /** Its name for a screen reader. */
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A bare text box, for text that is not part of a form, such as a note or a message. */
export function TextBox({ label, invalid, style, onFocus, onBlur, ...props }: TextBoxProps) {
  const styles = useEntryStyles();
  const textScale = useTextScale();
  const [isFocused, setFocused] = useState(false);
  return (
    <TextInput
      {...props}
      aria-label={label}
      placeholderTextColor={useColours().muted}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.box,
        styles.text,
        props.multiline && [styles.multiline, { minHeight: MULTILINE_HEIGHT * textScale }],
        invalid && styles.wrong,
        isFocused && styles.focused,
        style,
      ]}
    />
  );
}
