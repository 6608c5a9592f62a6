import type { ReactElement } from 'react';
import { unstable_createElement as createDomElement } from 'react-native-web';
import './box.css';
import type { BoxProps } from './boxElement';

const BOX = { $$css: true, box: 'box' };

/** One element. react-native-web's `View` is a component with a dozen hooks, and a row of a list has several. */
export const boxElement = ({ style, accessible: _onPhones, ...props }: BoxProps): ReactElement =>
  createDomElement('div', { ...props, style: [BOX, style] });
