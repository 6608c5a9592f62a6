import { StyleSheet } from 'react-native';
import { space } from '~/theme';
import { LongList } from './list/LongList';
import type { LongListProps } from './list/props';

/** A long list with a screen's padding. Each row brings the space below it. */
export const CardList = <Item,>(props: LongListProps<Item>) => (
  <LongList
    contentContainerStyle={styles.content}
    ListHeaderComponentStyle={styles.spaced}
    ListFooterComponentStyle={styles.spaced}
    {...props}
  />
);

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  spaced: { paddingBottom: space.md },
});
