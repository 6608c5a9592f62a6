import { useEffectEvent, useLayoutEffect, useState, type Key, type RefObject } from 'react';
import type { LongListProps } from './props';

/** Of the window, until the list has been measured. The rest is a header and the tab bar. */
const LIKELY_SHARE = 0.75;
/** A row too few costs a second draw, and three times as much as a row too many. */
const TO_SPARE = 1.1;

interface Rows {
  keyAt(index: number): Key;
  heightAt(index: number): number;
}

/** The rows whose guessed heights fill the room. Each takes the elements of the last subject's row in its place. */
function planRows<Item>(props: LongListProps<Item>, { keyAt, heightAt }: Rows, room: number) {
  const { data, subject, openAt = 0, getItemType } = props;
  const indexes: number[] = [];
  const types: unknown[] = [];
  const places = new Map<Key, string>();
  let guessed = 0;
  for (let index = openAt; index < data.length && guessed < room; index++) {
    const type = getItemType?.(data[index] as Item);
    places.set(keyAt(index), `place ${type} ${types.filter((other) => other === type).length}`);
    types.push(type);
    indexes.push(index);
    guessed += heightAt(index);
  }
  const reactKeyOf = (key: Key) => places.get(key) ?? `row ${key}`;
  return { subject, row: openAt, indexes, guessed, reactKeyOf };
}

/** A new subject's first frame has only the rows in view, however long the list is. */
export function useFirstFrame<Item>(
  scroller: RefObject<HTMLElement | null>,
  props: LongListProps<Item>,
  rows: Rows,
) {
  const [shown, setShown] = useState<ReturnType<typeof planRows>>();
  const [room, setRoom] = useState(() => innerHeight * LIKELY_SHARE);
  const isOver = shown !== undefined && shown.subject === props.subject;
  const plan = isOver ? shown : planRows(props, rows, room);

  const show = useEffectEvent((list: HTMLElement) => {
    const first = plan.row > 0 ? list.querySelector<HTMLElement>(`[data-index='${plan.row + 1}']`) : null;
    // A heading that is stuck gives the place where it sticks.
    list.scrollTop = 0;
    const top = first?.offsetTop ?? 0;
    if (top > 0) list.scrollTop = top;
    if (isOver) return;

    const view = list.clientHeight;
    const filled = (list.firstElementChild?.clientHeight ?? 0) - top;
    if (plan.row + plan.indexes.length >= props.data.length) return setShown(plan);
    if (filled < view) return setRoom(plan.guessed + view - filled);

    function end() {
      setShown(plan);
      // The next subject's rows are likely to differ from their guesses as these did.
      if (filled > 0) setRoom((plan.guessed / filled) * view * TO_SPARE);
    }
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => (timer = setTimeout(end)));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  });
  useLayoutEffect(() => {
    if (scroller.current) return show(scroller.current);
  }, [isOver, props.subject, plan.indexes.length, scroller]);

  return { ...plan, isOver };
}
