import { useFocusEffect } from '@react-navigation/native';
import { createContext, use, useCallback, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { raiseToasts } from './toast';

/** Whether the tab bar is under the screen. */
export const HasTabBar = createContext(false);

/** A screen's main action, which no toast may cover. */
export function ScreenFooter(props: ViewProps) {
  const hasTabBar = use(HasTabBar);
  const [height, setHeight] = useState(0);
  useFocusEffect(useCallback(() => raiseToasts({ height, hasTabBar }), [height, hasTabBar]));
  return <View {...props} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} />;
}
