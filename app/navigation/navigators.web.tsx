// The phones' routers without their views, which in a browser would load headers and animations that are never shown.
// Every screen lies over the others, and `ScreenGuard` hides those that are not in front.
import type { BottomTabNavigationEventMap, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import {
  createNavigatorFactory,
  StackActions,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
  type EventConsumer,
  type ParamListBase,
  type TabActionHelpers,
  type TabNavigationState,
  type TabRouterOptions,
} from '@react-navigation/native';
import { Fragment, useEffect, useState, type ComponentProps } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '~/components/Stack';
import type * as onPhones from './navigators';

function Tabs({ tabBar, ...options }: ComponentProps<typeof onPhones.Tab.Navigator>) {
  const { render, ...built } = useNavigationBuilder<
    TabNavigationState<ParamListBase>,
    TabRouterOptions,
    TabActionHelpers<ParamListBase>,
    BottomTabNavigationOptions,
    BottomTabNavigationEventMap
  >(TabRouter, options);
  const { state, descriptors } = built;
  const insets = useSafeAreaInsets();
  const [started, setStarted] = useState<string[]>([]);
  const drawn = state.routes
    .map(({ key }) => key)
    .filter(
      (key, index) =>
        index === state.index || started.includes(key) || descriptors[key]?.options.lazy === false,
    );
  if (drawn.length > started.length) setStarted(drawn);

  return render(
    <>
      <Column grow>
        {drawn.map((key) => (
          <Fragment key={key}>{descriptors[key]?.render()}</Fragment>
        ))}
      </Column>
      {tabBar?.({ ...built, insets })}
    </>,
  );
}

function Screens(options: ComponentProps<typeof onPhones.Stack.Navigator>) {
  const { state, descriptors, describe, navigation, render } = useNavigationBuilder(StackRouter, options);
  useEffect(
    () =>
      (navigation as Partial<EventConsumer<BottomTabNavigationEventMap>>).addListener?.('tabPress', () => {
        const { index, key } = navigation.getState();
        if (navigation.isFocused() && index > 0)
          navigation.dispatch({ ...StackActions.popToTop(), target: key });
      }),
    [navigation],
  );

  return render(
    [...state.routes, ...state.preloadedRoutes].map((route) => (
      <Fragment key={route.key}>{(descriptors[route.key] ?? describe(route, true)).render()}</Fragment>
    )),
  );
}

export const Tab = createNavigatorFactory(Tabs)() as typeof onPhones.Tab;
export const Stack = createNavigatorFactory(Screens)() as typeof onPhones.Stack;
