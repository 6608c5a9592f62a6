import { useController, type FieldValues } from 'react-hook-form';
import { useFormat } from '~/locales/useFormat';
import { Sheet } from '../Sheet';
import type { EntryProps } from './entry';
import { MonthGrid } from './MonthGrid';
import { SheetEntry } from './SheetEntry';

interface DayEntryProps<Values extends FieldValues, Output> extends EntryProps<Values, Output> {
  /** A day in the month to show while none is chosen. */
  near: string;
}

/** Chooses a `YYYY-MM-DD` day from a calendar. */
export function DayEntry<Values extends FieldValues, Output>(props: DayEntryProps<Values, Output>) {
  const { control, name, label, hint, near } = props;
  const format = useFormat();
  const { field, fieldState } = useController({ control, name });
  return (
    <SheetEntry
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      chosen={field.value ? format.day(field.value, 'withYear') : ''}
      icon="calendar-blank-outline"
    >
      {(close) => (
        <Sheet title={label} onClose={close}>
          <MonthGrid
            opensOn={field.value || near}
            chosen={field.value}
            onChoose={(day) => {
              field.onChange(day);
              close();
            }}
          />
        </Sheet>
      )}
    </SheetEntry>
  );
}
