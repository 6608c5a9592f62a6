import { Children, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { space } from '~/theme';
import { TextColumn } from './largeText';
import { Row } from './Stack';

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
          <TextColumn gap="lg" least={minWidth} style={styles.column}>
            {child}
          </TextColumn>
        ),
    )}
  </Row>
);

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  column: { maxWidth: '100%' },
});
