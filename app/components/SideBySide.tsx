import { Children, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { space } from '~/theme';
import { Column, Row } from './Stack';

interface SideBySideProps extends PropsWithChildren {
  /** With less room than this for each, they go under one another. */
  minWidth: number;
  gap?: keyof typeof space;
}

/** Gives each child an equal column. A fragment's children share one. */
export const SideBySide = ({ minWidth, gap = 'lg', children }: SideBySideProps) => (
  <Row wrap gap={gap} style={styles.row}>
    {Children.map(
      children,
      (child) =>
        child && (
          <Column gap="lg" style={[styles.column, { flexBasis: minWidth }]}>
            {child}
          </Column>
        ),
    )}
  </Row>
);

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  column: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});
