import { unstable_createElement as createDomElement } from 'react-native-web';
import { oncePerClick } from './doubleTap';
import type { TappableProps } from './Tappable';
import './box.css';

/** The browser's own button, which answers the keyboard and dims with no render. */
export const Tappable = ({
  role = 'button',
  disabled,
  onPress,
  repeats,
  onLongPress: _onPhones,
  accessibilityHint: _hint,
  ...props
}: TappableProps) =>
  createDomElement('button', {
    ...props,
    role,
    'aria-disabled': disabled,
    // Safari's Tab key passes over a button that has none.
    tabIndex: 0,
    ...(onPress && (repeats ? { onClick: () => void onPress() } : oncePerClick(onPress))),
  });
