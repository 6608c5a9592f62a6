import { useMemo } from 'react';
import { useSettled } from '~/hooks/useSettled';
import type { LongListProps } from './props';

/** More than anyone can scroll past before the rest follows. */
const FIRST_ROWS = 40;
const UNSEEN = Symbol();

type Rows<Item> = Pick<LongListProps<Item>, 'data' | 'stickyHeaderIndices'>;

/** FlashList plans a place for every row before it draws one, so a new subject's first frames get only its first rows. */
export function useFirstRows<Item>(
  subject: unknown,
  openAt: number,
  { data, stickyHeaderIndices }: Rows<Item>,
) {
  const end = useSettled(subject, UNSEEN) === subject ? Infinity : openAt + FIRST_ROWS;
  return useMemo((): Rows<Item> | undefined => {
    if (data.length <= end) return undefined;
    return {
      data: data.slice(0, end),
      stickyHeaderIndices: stickyHeaderIndices?.filter((index) => index < end),
    };
  }, [data, stickyHeaderIndices, end]);
}
