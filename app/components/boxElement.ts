import { createElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** A view that only arranges and paints. One that measures itself or follows a finger is a `View`. */
export type BoxProps = Pick<
  ViewProps,
  'children' | 'style' | 'id' | 'role' | 'accessible' | Extract<keyof ViewProps, `aria-${string}`>
>;

export const boxElement = (props: BoxProps): ReactElement => createElement(View, props);
