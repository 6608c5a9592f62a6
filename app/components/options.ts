export interface Option<Value = string> {
  value: Value;
  label: string;
  detail?: string;
  /** How many results this choice of a filter gives. */
  count?: number;
}

export const toggled = <Value>(values: readonly Value[], value: Value): Value[] =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
