import { useController, type FieldValues } from 'react-hook-form';
import type { EntryProps } from './entry';
import { SwitchRow } from './SwitchRow';

export function SwitchEntry<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: EntryProps<Values, Output>) {
  const { field } = useController({ control, name });
  return <SwitchRow title={label} detail={hint} value={Boolean(field.value)} onChange={field.onChange} />;
}
