import { remembered } from '@brassard/domain/remembered';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { unstable_createElement as createDomElement } from 'react-native-web';
import type { TextElementProps } from './textElement';

/** One element. react-native-web's `Text` is five components and a dozen hooks, and a row of a list has ten texts. */
export function textElement({
  style,
  numberOfLines,
  selectable,
  onPress,
  allowFontScaling: _scales,
  adjustsFontSizeToFit: _shrinks,
  maxFontSizeMultiplier: _growth,
  ...props
}: TextElementProps): ReactElement {
  return createDomElement('span', {
    ...props,
    onClick: onPress,
    style: [
      styles.text,
      numberOfLines === 1 ? styles.oneLine : numberOfLines ? clampedTo(numberOfLines) : null,
      selectable && styles.selectable,
      onPress && styles.pressable,
      style,
    ],
  });
}

const css = <Name extends string>(rules: Record<Name, object>) => StyleSheet.create(rules);

const ELLIPSIS = { maxWidth: '100%', textOverflow: 'ellipsis' };
const styles = css({
  text: {
    boxSizing: 'border-box',
    // A heading's element brings these of its own.
    margin: 0,
    fontWeight: 'normal',
    textAlign: 'start',
    // Each text runs in the direction of its own script.
    unicodeBidi: 'plaintext',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
  oneLine: { ...ELLIPSIS, overflow: 'hidden', whiteSpace: 'nowrap', wordWrap: 'normal' },
  selectable: { userSelect: 'text' },
  pressable: { cursor: 'pointer' },
});
const clampedTo = remembered(
  (WebkitLineClamp: number) =>
    css({
      lines: {
        ...ELLIPSIS,
        overflow: 'clip',
        display: '-webkit-box',
        WebkitBoxOrient: 'vertical',
        WebkitLineClamp,
      },
    }).lines,
);
