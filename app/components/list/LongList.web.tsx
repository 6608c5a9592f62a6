import { memo, useEffect, useEffectEvent, useRef } from 'react';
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
  const { rows, spaceBelow, measure, keyboard } = useRowsInView(scroller, props);

  const isNearEnd = (rows.at(-1)?.index ?? -Infinity) >= data.length - ROWS_AHEAD;
  const onEndReached = useEffectEvent(() => props.onEndReached?.());
  useEffect(() => {
    if (isNearEnd) onEndReached();
  }, [isNearEnd, data.length]);

  return (
    <div ref={scroller} tabIndex={props.tabIndex} {...keyboard} className="list">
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
