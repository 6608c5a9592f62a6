import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '~/locales/useFormat';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Tappable } from '../Tappable';
import { Txt } from '../Txt';
import { EntryFrame, useEntryStyles, type EntryProps } from './entry';
import { MonthGrid } from './MonthGrid';

interface DayEntryProps<Values extends FieldValues, Output> extends EntryProps<Values, Output> {
  /** A day in the month to show while none is chosen. */
  near: string;
}

/** Chooses a `YYYY-MM-DD` day from a calendar. */
export function DayEntry<Values extends FieldValues, Output>(props: DayEntryProps<Values, Output>) {
  const { control, name, label, hint, near } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useEntryStyles();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setOpen] = useState(false);
  const shown = field.value ? format.day(field.value, 'withYear') : t('common.choose');

  function choose(day: string) {
    field.onChange(day);
    setOpen(false);
  }

  return (
    <EntryFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Tappable
        aria-label={`${label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={[styles.box, styles.row, fieldState.invalid && styles.wrong]}
      >
        <Icon name="calendar-blank-outline" size={20} colour="plum" />
        <Txt colour={field.value ? 'ink' : 'muted'} style={styles.fill}>
          {shown}
        </Txt>
      </Tappable>
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <MonthGrid opensOn={field.value || near} chosen={field.value} onChoose={choose} />
        </Sheet>
      )}
    </EntryFrame>
  );
}
