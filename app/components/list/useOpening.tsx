import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type Ref,
  type RefObject,
} from 'react';
import {
  ScrollView,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewProps,
} from 'react-native';

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;
type ScrollListener = ScrollViewProps['onScroll'];

/** FlashList's own two rows at a time take a round of layout each. */
const ROWS_AT_A_TIME = 12;

/** Gives access to the listener through which FlashList learns where it is. */
function Scroller({ listener, ...props }: ScrollViewProps & { listener?: Ref<ScrollListener> }) {
  useImperativeHandle(listener, () => props.onScroll, [props.onScroll]);
  return <ScrollView scrollEventThrottle={1} {...props} />;
}

function offsetOf<Item>(list: FlashListRef<Item>, row: number): number {
  const top = row > 0 && list.getLayout(row)?.y;
  if (!top) return 0;
  const last = list.getChildContainerDimensions().height - list.getWindowSize().height;
  return Math.max(0, Math.min(top, last) + list.getFirstItemOffset());
}

/**
 * Opens each new subject at its row. FlashList hears of a jump a frame late, and would first draw the new
 * subject's rows at the old place. So the list is moved and told so, and only then gets the rows.
 */
export function useOpening<Item>(
  list: RefObject<FlashListRef<Item> | null>,
  subject: unknown,
  openAt: number,
) {
  const listener = useRef<ScrollListener>(undefined);
  const opening = useRef<{ toldOffset?: number }>(undefined);
  const [initialScrollIndex] = useState(openAt || undefined);
  const [isAtTop, setAtTop] = useState(openAt === 0);
  const [opened, setOpened] = useState({ subject });
  const isNew = opened.subject !== subject;
  const mustMove = isNew && !(isAtTop && openAt === 0);
  if (isNew && !mustMove) setOpened({ subject });

  const tellOffset = (y = list.current?.getAbsoluteLastScrollOffset() ?? 0) =>
    listener.current?.({ nativeEvent: { contentOffset: { x: 0, y } } } as ScrollEvent);

  function move() {
    if (!list.current || !opening.current) return;
    const y = offsetOf(list.current, openAt);
    list.current.scrollToOffset({ offset: y, animated: false });
    if (y === opening.current.toldOffset) return;
    opening.current.toldOffset = y;
    tellOffset(y);
  }
  const moveToLatest = useEffectEvent(move);
  const holdForAFrame = useEffectEvent(() => {
    opening.current = {};
    requestAnimationFrame(() => {
      // A phone may have scrolled before its list was long enough.
      moveToLatest();
      opening.current = undefined;
    });
  });

  useLayoutEffect(() => {
    if (initialScrollIndex) holdForAFrame();
  }, [initialScrollIndex]);
  useLayoutEffect(() => {
    if (!mustMove) return;
    holdForAFrame();
    moveToLatest();
    setOpened({ subject });
  }, [mustMove, subject]);

  const props = {
    initialScrollIndex,
    renderScrollComponent: Scroller,
    overrideProps: useMemo(() => ({ listener, initialDrawBatchSize: ROWS_AT_A_TIME }), []),
    onScroll: ({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y <= 0),
    // Until the new rows are measured, the row's place is an estimate.
    onCommitLayoutEffect: move,
  } satisfies Partial<FlashListProps<Item>>;
  return { mustMove, tellOffset, props };
}
