import { useEffect, useRef } from 'react';

export function useFocusReturn(isInFront: boolean) {
  const control = useRef<HTMLElement>(null);
  useEffect(() => {
    if (isInFront && document.activeElement === document.body)
      control.current?.focus({ preventScroll: true });
  }, [isInFront]);

  return {
    onFocus() {
      // Returning to a field would raise a phone's keyboard.
      control.current = document.querySelector(':focus-visible:not(input, textarea)');
    },
  };
}
