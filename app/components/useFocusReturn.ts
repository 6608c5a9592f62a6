import type { ViewProps } from 'react-native';

/** Props for a page, with which Back returns the keyboard to where it was. A phone sees to this itself. */
export const useFocusReturn: (isInFront: boolean) => Pick<ViewProps, 'onFocus'> = () => ({});
