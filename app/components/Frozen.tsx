import { memo, type PropsWithChildren } from 'react';

/** Keeps showing its last children for as long as `when` holds. */
export const Frozen = memo(
  ({ children }: PropsWithChildren<{ when: boolean }>) => children,
  (_, next) => next.when,
);
