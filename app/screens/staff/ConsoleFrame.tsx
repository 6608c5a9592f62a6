import { CommonActions, useNavigation, useRoute, type NavigationState } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CoveredEdge } from '~/components/CoveredEdge';
import { Column } from '~/components/Stack';
import { useHasSideMenu } from '~/components/staff/useIsWide';
import { useCongress } from '~/store/api/congress';
import { useNow } from '~/store/useNow';
import { space } from '~/theme';
import { DeviceTimeNote, useMinutesAhead } from '../agenda/parts/DeviceTimeNote';
import { linkOf, OVERVIEW, type ConsoleLink } from './parts/consoleLinks';
import { SideMenu } from './parts/SideMenu';

/** Leaves only the overview under the new screen, so that a day at the desk piles nothing up. */
const switchTo = (link: ConsoleLink) => (state: NavigationState) => {
  const routes = [
    ...state.routes.filter((route) => !linkOf(route)),
    state.routes.find(({ name }) => name === OVERVIEW.screen) ?? { name: OVERVIEW.screen },
    ...(link === OVERVIEW ? [] : [{ name: link.screen, params: link.params }]),
  ];
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
};

/** Puts the console's menu beside a staff screen, in a window that has room for both, and under it whose time it shows. */
export function ConsoleFrame({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  const current = linkOf(useRoute());
  const isSetUp = useCongress().days.length > 0;
  const now = useNow();
  const isAbroad = useMinutesAhead(now) !== 0 && isSetUp;
  const marginBottom = useSafeAreaInsets().bottom;
  return (
    <View style={styles.frame}>
      {useHasSideMenu() && isSetUp && current && (
        <SideMenu current={current} onOpen={(link) => navigation.dispatch(switchTo(link))} />
      )}
      <Column grow>
        <CoveredEdge edge="bottom" when={isAbroad}>
          {children}
        </CoveredEdge>
        {isAbroad && (
          <DeviceTimeNote asDifference centred at={now} style={{ padding: space.xs, marginBottom }} />
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: 'row' } });
