import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '~/theme';
import { Excerpt } from '../largeText';
import { Row } from '../Stack';
import { Tag, type TagProps } from '../Tag';
import { Txt } from '../Txt';
import { ConsoleList, type ConsoleListProps } from './ConsoleList';
import { ConsoleRow } from './ConsoleRow';
import { HoverRow } from './HoverRow';
import { useIsWide } from './useIsWide';

export interface RecordColumn<Item> {
  heading: string;
  /** Its share of the table's width. The tags get 3. */
  share: number;
  text(item: Item): string;
  /** What a phone's card says in its place, having no headings and little room. */
  onCard?: false | ((item: Item) => string);
}

export interface Listing<Item> {
  /** The first one names the record. */
  columns: [RecordColumn<Item>, ...RecordColumn<Item>[]];
  tags?(item: Item): (TagProps | false)[];
  picture?(item: Item, size: number): ReactNode;
  onOpen(item: Item): unknown;
  /** Scrolls away with the records. */
  header?: ReactElement;
}

type RecordListProps<Item> = Listing<Item> &
  Pick<ConsoleListProps<Item>, 'data' | 'subject' | 'ListEmptyComponent' | 'onEndReached'>;

function RecordCard<Item>({ item, columns, tags, picture, onOpen }: Listing<Item> & { item: Item }) {
  const [name, ...facts] = columns;
  return (
    <ConsoleRow
      leading={picture?.(item, 40)}
      title={name.text(item)}
      facts={facts.map(({ text, onCard = text }) => (onCard ? onCard(item) : ''))}
      tags={tags?.(item)}
      onPress={() => onOpen(item)}
    />
  );
}

function TableRow<Item>({ item, columns, tags, picture, onOpen }: Listing<Item> & { item: Item }) {
  const styles = useStyles();
  const [name, ...facts] = columns;
  return (
    <HoverRow onPress={() => onOpen(item)} style={styles.line}>
      <Row gap="md" style={{ flex: name.share }}>
        {picture?.(item, 32)}
        <Excerpt size="small" weight="bold" lines={3} style={styles.name}>
          {name.text(item)}
        </Excerpt>
      </Row>
      {facts.map(({ heading, share, text }) => (
        <Excerpt key={heading} size="small" colour="muted" lines={3} style={{ flex: share }}>
          {text(item)}
        </Excerpt>
      ))}
      {tags && (
        <Row wrap gap="xs" style={styles.tags}>
          {tags(item).map((tag) => tag && <Tag key={tag.label} {...tag} />)}
        </Row>
      )}
    </HoverRow>
  );
}

function Headings<Item>({ columns, tags }: Listing<Item>) {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="md" style={[styles.line, styles.headings]}>
      {columns.map(({ heading, share }) => (
        <Txt key={heading} size="caption" weight="bold" colour="muted" style={{ flex: share }}>
          {heading}
        </Txt>
      ))}
      {tags && <View style={styles.tags} />}
    </Row>
  );
}

/** Cards on a phone, and a table on a laptop. */
export function RecordList<Item extends { id: string }>(props: RecordListProps<Item>) {
  const { columns, tags, picture, onOpen, header, ...list } = props;
  const listing = { columns, tags, picture, onOpen };
  const styles = useStyles();
  if (!useIsWide())
    return (
      <ConsoleList
        {...list}
        ListHeaderComponent={header}
        row={(item) => <RecordCard {...listing} item={item} />}
      />
    );
  return (
    <View style={styles.table}>
      <ConsoleList
        {...list}
        flush
        ListHeaderComponent={
          <>
            {header}
            <Headings {...listing} />
          </>
        }
        ListHeaderComponentStyle={null}
        row={(item) => <TableRow {...listing} item={item} />}
      />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  table: {
    flex: 1,
    margin: space.lg,
    marginTop: space.sm,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  line: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colours.line,
  },
  headings: { paddingVertical: space.md, backgroundColor: colours.mutedTint },
  name: { flex: 1 },
  tags: { flex: 3 },
}));
