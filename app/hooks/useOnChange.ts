import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls back after each change of a value, but not for its first. */
export function useOnChange<Value>(value: Value, onChange: (before: Value) => void): void {
  const previous = useRef(value);
  const tell = useEffectEvent(onChange);
  useEffect(() => {
    if (previous.current !== value) tell(previous.current);
    previous.current = value;
  }, [value]);
}
