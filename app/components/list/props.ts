import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** What the app asks of a long list. Where FlashList has a name for it, that is the name. */
export interface LongListProps<Item> {
  data: readonly Item[];
  /** On a phone, `target` is `StickyHeader` for the copy of a heading that stays in view. */
  renderItem(row: { item: Item; index: number; target?: string }): ReactElement | null;
  keyExtractor?(item: Item): string;
  getItemType?(item: Item): string;
  /** A guess at a row's height. A browser counts the first rows to draw by it. */
  heightOf?(item: Item): number;
  /** Names what is listed, such as the search. When it changes, the list opens afresh. */
  subject?: unknown;
  /** The row at which a new subject opens. */
  openAt?: number;
  stickyHeaderIndices?: number[];
  /** Rows that come or go above those in view do not shift them. */
  holdsPlace?: boolean;
  onEndReached?(): void;
  ListHeaderComponent?: ReactElement | null;
  ListHeaderComponentStyle?: StyleProp<ViewStyle>;
  ListFooterComponent?: ReactElement | null;
  ListFooterComponentStyle?: StyleProp<ViewStyle>;
  ListEmptyComponent?: ReactElement | null;
  contentContainerStyle?: StyleProp<ViewStyle>;
  tabIndex?: 0;
}
