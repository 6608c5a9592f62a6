import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { Frozen } from '../Frozen';
import type { LongListProps } from './props';
import { useFirstRows } from './useFirstRows';
import { useOpening } from './useOpening';

/** About one card. FlashList's own default doubles the rows that each new day, filter or key has to draw. */
const DRAW_DISTANCE = 150;
const HOLD_FIRST_ROW = { disabled: false };
const STAY_AT_OFFSET = { disabled: true };

/** A list of which only the rows near the view are drawn. */
export function LongList<Item>({
  subject,
  openAt = 0,
  holdsPlace,
  heightOf: _measured,
  ...props
}: LongListProps<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  const opening = useOpening(list, subject, openAt);
  const firstRows = useFirstRows(subject, openAt, props);

  return (
    <Frozen when={opening.mustMove}>
      <FlashList
        ref={list}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={holdsPlace ? HOLD_FIRST_ROW : STAY_AT_OFFSET}
        keyboardShouldPersistTaps="handled"
        // FlashList picks the sticky heading only on a scroll, and turning the screen moves the rows without one.
        onContentSizeChange={props.stickyHeaderIndices && (() => opening.tellOffset())}
        {...props}
        {...opening.props}
        {...firstRows}
      />
    </Frozen>
  );
}
