import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { space } from '~/theme';
import { Icon } from '../Icon';
import { Excerpt } from '../largeText';
import { OptionSheet } from '../OptionSheet';
import { Tappable } from '../Tappable';
import type { Option } from '../options';
import { EntryFrame, useEntryStyles, type EntryProps } from './entry';

export interface ChoiceEntryProps<Values extends FieldValues, Output> extends EntryProps<Values, Output> {
  options: readonly Option<string | number>[];
}

/** Chooses from a sheet: several when the form's value is a list, and one otherwise. */
export function PickerEntry<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: ChoiceEntryProps<Values, Output>) {
  const { t } = useTranslation();
  const styles = useEntryStyles();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setOpen] = useState(false);
  const multiple = Array.isArray(field.value);
  const selected: (string | number)[] = [field.value].flat();
  const chosen = options
    .filter(({ value }) => selected.includes(value))
    .map((option) => option.label)
    .join(', ');
  const shown = chosen || t('common.choose');

  return (
    <EntryFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Tappable
        aria-label={`${label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={[styles.box, styles.row, fieldState.invalid && styles.wrong]}
      >
        <Excerpt
          colour={chosen ? 'ink' : 'muted'}
          lines={3}
          style={[styles.fill, { marginVertical: space.sm }]}
        >
          {shown}
        </Excerpt>
        <Icon name="chevron-down" colour="muted" />
      </Tappable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          selected={selected}
          multiple={multiple}
          onChange={(values) => field.onChange(multiple ? values : values[0])}
          onClose={() => setOpen(false)}
        />
      )}
    </EntryFrame>
  );
}
