import { startTransition, useEffect, useState } from 'react';

const PAUSE_MS = 250;

/** Follows a value once it has stood for a moment, so that costly work is not done at every key. */
export function useSettled<Value>(value: Value, initial = value): Value {
  const [settled, setSettled] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettled(value)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
