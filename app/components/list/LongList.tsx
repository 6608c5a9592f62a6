import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState } from 'react';
import type { LongListProps } from './props';
import { useFirstRows } from './useFirstRows';

/** About one card. FlashList's own default doubles the rows that each new day, filter or key has to draw. */
const DRAW_DISTANCE = 150;
/** FlashList's own two rows at a time take a round of layout each. */
const TWELVE_AT_A_TIME = { initialDrawBatchSize: 12 };
const HOLD_FIRST_ROW = { disabled: false };
const STAY_AT_OFFSET = { disabled: true };

/** A list of which only the rows near the view are drawn. */
export function LongList<Item>({
  subject,
  openAt = 0,
  holdsPlace,
  heightOf: _measuredHere,
  ...props
}: LongListProps<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  // Only a new FlashList opens further down without first drawing the rows on the way.
  const [opening, setOpening] = useState({ subject, openAt, listNumber: 0 });
  if (opening.subject !== subject)
    setOpening({ subject, openAt, listNumber: opening.listNumber + (openAt > 0 ? 1 : 0) });
  useLayoutEffect(() => {
    if (opening.openAt === 0) list.current?.scrollToTop({ animated: false });
  }, [opening]);

  return (
    <FlashList
      key={opening.listNumber}
      ref={list}
      initialScrollIndex={opening.openAt || undefined}
      drawDistance={DRAW_DISTANCE}
      overrideProps={TWELVE_AT_A_TIME}
      maintainVisibleContentPosition={holdsPlace ? HOLD_FIRST_ROW : STAY_AT_OFFSET}
      keyboardShouldPersistTaps="handled"
      {...props}
      {...useFirstRows(subject, opening.openAt, props)}
    />
  );
}
