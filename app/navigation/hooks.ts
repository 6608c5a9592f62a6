import { CommonActions, StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ScreenName, ScreenParams } from './params';
import { isTabName, tabRoute } from './tabs';

export type Go = <Name extends ScreenName>(
  name: Name,
  ...params: undefined extends ScreenParams[Name]
    ? [params?: ScreenParams[Name]]
    : [params: ScreenParams[Name]]
) => void;

/**
 * Opens a screen on top of this one or, for a tab's first screen, goes to that tab.
 * Either way, Back returns here.
 */
export function useGo(): Go {
  const navigation = useNavigation();
  return useCallback<Go>(
    (name, ...[params]) => {
      // Fresh params make the map fly to the same place again.
      const inTab = { screen: name, params: params && { ...params }, pop: true };
      if (isTabName(name)) return navigation.dispatch(CommonActions.navigate(tabRoute(name), inTab));
      // By the second of two quick taps this screen is covered, and navigating then opens no twin.
      navigation.dispatch(
        navigation.isFocused() ? StackActions.push(name, params) : CommonActions.navigate(name, params),
      );
    },
    [navigation],
  );
}

/** Opens a screen in place of this one, as after a form is sent. */
export function useGoInstead(): Go {
  const navigation = useNavigation();
  const go = useGo();
  return useCallback<Go>(
    (name, ...params) => {
      if (!isTabName(name)) return navigation.dispatch(StackActions.replace(name, params[0]));
      navigation.dispatch(StackActions.pop());
      go<ScreenName>(name, params[0]);
    },
    [navigation, go],
  );
}

/** A link from outside can hold anything, so a screen treats these as text that may name nothing. */
export const useParams = <Name extends ScreenName>() => useRoute().params as ScreenParams[Name];
