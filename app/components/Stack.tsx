import { StyleSheet } from 'react-native';
import { space } from '~/theme';
import { boxElement, type BoxProps } from './boxElement';

interface StackProps extends BoxProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave, and lets long text wrap. */
  grow?: boolean;
}

export const Column = ({ gap, grow, style, ...props }: StackProps) =>
  boxElement({ ...props, style: [gap && gaps[gap], grow && styles.grow, style] });

/** Its children are centred on one line, unless it wraps. */
export const Row = ({ gap = 'sm', grow, wrap, style, ...props }: StackProps & { wrap?: boolean }) =>
  boxElement({ ...props, style: [styles.row, gaps[gap], grow && styles.grow, wrap && styles.wrap, style] });

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
});
