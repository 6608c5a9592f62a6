import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { floating, radius, space, themedStyles } from '~/theme';
import { ActionButton } from '../form/ActionButton';
import { useIsTextLarge } from '../largeText';
import { LongList } from '../list/LongList';
import { DragPanel } from '../motion/DragPanel';
import { SheetHandle } from '../Sheet';

/** How much of its room the sheet takes at most. */
export const SHARES = { low: 0.52, raised: 0.68 };

/** The height that the sheet shares with the picture, or null where the sheet has a column to itself. */
export const SheetRoom = createContext<number | null>(null);

interface MapSheetProps<Item> {
  header: ReactNode;
  children?: ReactNode;
  /** Comes after the rows. */
  footer?: ReactElement;
  rows?: readonly Item[];
  /** `sheet.isLow` says that this is one of the few rows of the lowered sheet. */
  renderRow?: (item: Item, sheet: { isLow: boolean; lower(): void }) => ReactElement;
  /** How many rows show until the sheet is raised, and from which one. */
  peek?: number;
  peekFrom?: number;
  moreLabel?: string;
  onDismiss?: () => void;
}

/** A sheet that leaves the map usable. It shows its first rows, and all of them once raised. */
export function MapSheet<Item>(props: MapSheetProps<Item>) {
  const {
    header,
    children,
    footer,
    rows = [],
    renderRow,
    peek = 2,
    peekFrom = 0,
    moreLabel,
    onDismiss,
  } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const room = use(SheetRoom);
  const [wasRaised, setRaised] = useState(false);
  const isTextLarge = useIsTextLarge();
  const hasMore = rows.length > peek;
  const isRaised = wasRaised && hasMore;
  const lower = () => setRaised(false);

  // A large header would leave the rest no room, so it scrolls with it.
  const top = <View style={styles.header}>{!isTextLarge && header}</View>;
  const summary = (
    <View style={styles.summary}>
      {isTextLarge && header}
      {children}
    </View>
  );
  const list = (
    <LongList
      data={rows}
      renderItem={({ item }) => renderRow?.(item, { isLow: false, lower }) ?? null}
      ListHeaderComponent={summary}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
    />
  );
  if (room === null) {
    return (
      <View style={styles.column}>
        {top}
        {list}
      </View>
    );
  }

  return (
    <DragPanel
      grip={
        <>
          <SheetHandle />
          {top}
        </>
      }
      onSwipe={(direction) =>
        direction === 'up' || isRaised ? setRaised(direction === 'up') : onDismiss?.()
      }
      style={[styles.panel, isRaised ? { height: room * SHARES.raised } : { maxHeight: room * SHARES.low }]}
    >
      {isRaised ? (
        list
      ) : (
        <ScrollView contentContainerStyle={[styles.content, hasMore && styles.flush]}>
          {summary}
          {rows.slice(peekFrom, peekFrom + peek).map((item, index) => (
            <View key={index}>{renderRow?.(item, { isLow: true, lower })}</View>
          ))}
          {footer}
        </ScrollView>
      )}
      {hasMore && (
        <ActionButton
          look="plain"
          compact
          icon={isRaised ? 'chevron-down' : 'chevron-up'}
          label={isRaised ? t('map.showLess') : (moreLabel ?? t('map.showAll', { count: rows.length }))}
          onPress={() => setRaised(!isRaised)}
        />
      )}
    </DragPanel>
  );
}

const useStyles = themedStyles((colours) => ({
  panel: {
    ...floating,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colours.card,
  },
  column: { flex: 1 },
  header: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  summary: { gap: space.sm, paddingBottom: space.xs },
  content: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  flush: { paddingBottom: 0 },
}));
