import {
  memo,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type FocusEvent,
  type KeyboardEvent,
} from 'react';
import { View } from 'react-native';
import './longList.css';
import type { LongListProps } from './props';
import { useRowsInView } from './useRowsInView';

/** The next page is asked for this many rows before the end. */
const ROWS_AHEAD = 5;

type RowProps<Item> = Pick<LongListProps<Item>, 'renderItem'> & { item: Item; index: number };
const drawRow = <Item,>({ renderItem, ...row }: RowProps<Item>) => renderItem(row);
const Row = memo(drawRow) as typeof drawRow;

/** The browser lays its rows out, in their order, so they show after one draw. FlashList has to measure them first. */
export function LongList<Item>(props: LongListProps<Item>) {
  const { data, renderItem, ListHeaderComponent: header, ListFooterComponent: footer } = props;
  const scroller = useRef<HTMLDivElement>(null);
  const [focused, setFocused] = useState<number>();
  const { rows, spaceBelow, measure, jumps } = useRowsInView(scroller, props, focused);

  const isNearEnd = (rows.at(-1)?.index ?? -Infinity) >= data.length - ROWS_AHEAD;
  const onEndReached = useEffectEvent(() => props.onEndReached?.());
  useEffect(() => {
    if (isNearEnd) onEndReached();
  }, [isNearEnd, data.length]);

  function followKeyboard({ target }: FocusEvent) {
    const row = target.matches(':focus-visible') ? target.closest<HTMLElement>('.list-row') : null;
    setFocused(row ? Number(row.dataset.index) : undefined);
  }

  /** The browser's own glide to an end would stop at the first row that has to be measured. */
  function jumpToEnd(event: KeyboardEvent) {
    const jump = (event.key === 'Home' || event.key === 'End') && jumps?.[event.key];
    // A row's sheet is elsewhere in the page, but its keys come here too.
    if (!jump || !document.activeElement?.matches('.list, .list :not(input, textarea)')) return;
    event.preventDefault();
    jump();
  }

  return (
    <div
      ref={scroller}
      tabIndex={props.tabIndex}
      onFocus={followKeyboard}
      onKeyDown={jumpToEnd}
      className="list"
    >
      <View style={props.contentContainerStyle}>
        <div ref={measure} data-index={0} className="list-row">
          {header && <View style={props.ListHeaderComponentStyle}>{header}</View>}
        </div>
        {rows.map(({ key, item, index, spaceAbove, isSticky }) => (
          <div
            key={key}
            ref={measure}
            data-index={index + 1}
            className={isSticky ? 'list-row list-heading' : 'list-row'}
            style={{ marginTop: spaceAbove }}
          >
            <Row {...{ renderItem, item, index }} />
          </div>
        ))}
        <div style={{ height: spaceBelow }} />
        {data.length === 0 && props.ListEmptyComponent}
        {footer && <View style={props.ListFooterComponentStyle}>{footer}</View>}
      </View>
    </div>
  );
}
