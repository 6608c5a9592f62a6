import { createElement, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

/** What the app asks of text, and so all that the browser's `textElement` has to do. */
export type TextElementProps = Pick<
  TextProps,
  | 'children'
  | 'style'
  | 'numberOfLines'
  | 'selectable'
  | 'onPress'
  | 'allowFontScaling'
  | 'adjustsFontSizeToFit'
  | 'maxFontSizeMultiplier'
  | 'id'
  | 'role'
  | Extract<keyof TextProps, `aria-${string}`>
>;

export const textElement = (props: TextElementProps): ReactElement => createElement(Text, props);
