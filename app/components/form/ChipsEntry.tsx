import { useController, type FieldValues } from 'react-hook-form';
import { Chip } from '../Chip';
import { toggled } from '../options';
import { Row } from '../Stack';
import { EntryFrame } from './entry';
import type { ChoiceEntryProps } from './PickerEntry';

/** Chooses among a few chips: up to `max` when the form's value is a list, and one otherwise. */
export function ChipsEntry<Values extends FieldValues, Output>(
  props: ChoiceEntryProps<Values, Output> & { max?: number },
) {
  const { control, name, label, hint, options, max = Infinity } = props;
  const { field, fieldState } = useController({ control, name });
  const multiple = Array.isArray(field.value);
  const selected: (string | number)[] = [field.value].flat();

  return (
    <EntryFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Row wrap role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={{ rowGap: 0 }}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            kind={multiple ? 'checkbox' : 'radio'}
            selected={selected.includes(option.value)}
            disabled={selected.length >= max && !selected.includes(option.value)}
            onPress={() => field.onChange(multiple ? toggled(selected, option.value) : option.value)}
          />
        ))}
      </Row>
    </EntryFrame>
  );
}
