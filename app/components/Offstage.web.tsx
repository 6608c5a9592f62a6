import { useEffect, useRef } from 'react';
import { unstable_createElement as createDomElement } from 'react-native-web';
import type { OffstageProps } from './Offstage';
import './offstage.css';

/** Hides its page too, and gives the keyboard's focus back to the control that had it there. */
export function Offstage({ when, staysLive, ...props }: OffstageProps) {
  const control = useRef<HTMLElement>(null);
  useEffect(() => {
    const focused = document.activeElement;
    if (!when && (focused === document.body || focused?.closest('[data-page][aria-hidden]')))
      control.current?.focus({ preventScroll: true });
  }, [when]);

  return createDomElement('div', {
    ...props,
    'aria-hidden': when,
    dataSet: { page: staysLive ? 'live' : 'still' },
    onFocus() {
      // Returning to a field would raise a phone's keyboard.
      control.current = document.querySelector(':focus-visible:not(input, textarea)');
    },
  });
}
