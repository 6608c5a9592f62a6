import { useController, type FieldValues } from 'react-hook-form';
import { useFormat } from '~/locales/useFormat';
import { EntryFrame, type EntryProps } from './entry';
import { TextBox, type TextBoxProps } from './TextBox';

interface TextEntryProps<Values extends FieldValues, Output>
  extends EntryProps<Values, Output>, Omit<TextBoxProps, 'value' | 'onChangeText'> {
  /** Shows a count against this limit. Longer text is kept, and the form says that it is too long. */
  countUpTo?: number;
}

export function TextEntry<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  countUpTo,
  ...input
}: TextEntryProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { number } = useFormat();
  const text = String(field.value ?? '');
  return (
    <EntryFrame
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      aside={countUpTo ? `${number(text.length)} / ${number(countUpTo)}` : undefined}
    >
      <TextBox
        {...input}
        ref={field.ref}
        label={label}
        invalid={fieldState.invalid}
        value={text}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
      />
    </EntryFrame>
  );
}
