import { MINUTE } from '@brassard/domain/time/durations';
import { Fragment, useState, type PropsWithChildren } from 'react';
import { useIsInView } from '~/hooks/useIsInView';

const LONG_ABSENCE = 30 * MINUTE;

/** Opens today afresh, at now, for someone who has not looked at it for as long as a session lasts. */
export function BackAtNow({ now, isToday, children }: PropsWithChildren<{ now: number; isToday: boolean }>) {
  const isInView = useIsInView();
  const [seen, setSeen] = useState({ at: now, openedAt: now });
  if (isInView && now !== seen.at)
    setSeen({ at: now, openedAt: isToday && now - seen.at >= LONG_ABSENCE ? now : seen.openedAt });
  return <Fragment key={seen.openedAt}>{children}</Fragment>;
}
