import { useController, type FieldValues } from 'react-hook-form';
import type { Option } from '../options';
import { OptionSheet } from '../OptionSheet';
import type { EntryProps } from './entry';
import { SheetEntry } from './SheetEntry';

export interface ChoiceEntryProps<Values extends FieldValues, Output> extends EntryProps<Values, Output> {
  options: readonly Option<string | number>[];
}

/** Chooses from a sheet: several when the form's value is a list, and one otherwise. */
export function PickerEntry<Values extends FieldValues, Output>(props: ChoiceEntryProps<Values, Output>) {
  const { control, name, label, hint, options } = props;
  const { field, fieldState } = useController({ control, name });
  const multiple = Array.isArray(field.value);
  const selected: (string | number)[] = [field.value].flat();
  const chosen = options.filter(({ value }) => selected.includes(value)).map((option) => option.label);
  return (
    <SheetEntry
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      chosen={chosen.join(', ')}
      icon="chevron-down"
    >
      {(close) => (
        <OptionSheet
          title={label}
          options={options}
          selected={selected}
          multiple={multiple}
          onChange={(values) => field.onChange(multiple ? values : values[0])}
          onClose={close}
        />
      )}
    </SheetEntry>
  );
}
