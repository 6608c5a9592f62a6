import { useState } from 'react';
import { ListRow, type ListRowProps } from './ListRow';
import type { Option } from './options';
import { OptionSheet } from './OptionSheet';

interface ChoiceRowProps<Value> extends Pick<ListRowProps, 'title' | 'icon' | 'tone'> {
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A setting that shows its value, and opens a sheet to change it. */
export function ChoiceRow<Value extends string>({ options, value, onChange, ...row }: ChoiceRowProps<Value>) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        {...row}
        detail={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={row.title}
          options={options}
          selected={[value]}
          onChange={([chosen = value]) => onChange(chosen)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
