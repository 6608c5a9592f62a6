import { useEffectEvent, useLayoutEffect, useState, type Key, type RefObject } from 'react';
import type { LongListProps } from './props';

/** Of the window, until the list has been measured. The rest is a header and the tab bar. */
const LIKELY_SHARE = 0.75;

interface Rows {
  keyAt(index: number): Key;
  heightAt(index: number): number;
}

/** The rows that fill the view from `openAt` on. Each takes the elements of the last subject's row in its place. */
function planOpening<Item>(props: LongListProps<Item>, { keyAt, heightAt }: Rows, height: number) {
  const { data, subject, openAt = 0, getItemType } = props;
  const indexes: number[] = [];
  const types: unknown[] = [];
  const places = new Map<Key, string>();
  for (let index = openAt, filled = 0; index < data.length && filled < height; index++) {
    const type = getItemType?.(data[index] as Item);
    places.set(keyAt(index), `place ${type} ${types.filter((other) => other === type).length}`);
    types.push(type);
    indexes.push(index);
    filled += heightAt(index);
  }
  return { subject, row: openAt, height, indexes, reactKeyOf: (key: Key) => places.get(key) ?? `row ${key}` };
}

/** A new subject's first frame has only the rows in view, however long the list is. */
export function useFirstFrame<Item>(
  scroller: RefObject<HTMLElement | null>,
  props: LongListProps<Item>,
  rows: Rows,
) {
  const [shown, setShown] = useState<ReturnType<typeof planOpening>>();
  const isOver = shown !== undefined && shown.subject === props.subject;
  const plan = isOver ? shown : planOpening(props, rows, shown?.height ?? innerHeight * LIKELY_SHARE);

  const show = useEffectEvent((list: HTMLElement) => {
    const first = plan.row > 0 ? list.querySelector<HTMLElement>(`[data-index='${plan.row + 1}']`) : null;
    // A heading that is stuck gives the place where it sticks.
    list.scrollTop = 0;
    if (first) list.scrollTop = first.offsetTop;
    if (isOver) return;

    const end = () => setShown({ ...plan, height: list.clientHeight });
    if (list.scrollHeight <= list.scrollTop + list.clientHeight) return end();

    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => (timer = setTimeout(end)));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  });
  useLayoutEffect(() => {
    if (scroller.current) return show(scroller.current);
  }, [isOver, props.subject, scroller]);

  return { ...plan, isOver };
}
