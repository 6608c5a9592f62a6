import { memo, useState, type ReactElement } from 'react';
import { CoveredEdge } from '~/components/CoveredEdge';
import { HasTabBar } from '~/components/ScreenFooter';
import { allScreens, screenNamed } from './allScreens';
import { Stack, Tab } from './navigators';
import { ScreenGuard, StaffOnly } from './ScreenGuard';
import { stackRecords } from './stackRecords';
import { TabBar } from './TabBar';
import { isTabName, StartTab, TAB_NAMES, tabRoute, type TabName } from './tabs';

function frame({ route, children }: { route: { name: string }; children: ReactElement }) {
  const entry = screenNamed(route.name);
  return (
    <CoveredEdge edge="bottom" when={!entry?.hidesTabs}>
      <HasTabBar value={!entry?.hidesTabs}>
        <ScreenGuard staysLive={route.name === 'Map'}>
          {entry?.path.startsWith('staff') ? <StaffOnly>{children}</StaffOnly> : children}
        </ScreenGuard>
      </HasTabBar>
    </CoveredEdge>
  );
}

const TabStack = memo(({ tab }: { tab: TabName }) => (
  <Stack.Navigator
    initialRouteName={tab}
    screenOptions={{ headerShown: false }}
    screenLayout={frame}
    UNSTABLE_router={stackRecords}
  >
    {allScreens
      .filter(({ name }) => name === tab || !isTabName(name))
      .map(({ name, screen }) => (
        <Stack.Screen key={name} name={name} getComponent={screen} />
      ))}
  </Stack.Navigator>
));

export function TabNavigator() {
  const [started, start] = useState<TabName>();
  return (
    <StartTab value={start}>
      <Tab.Navigator
        backBehavior="fullHistory"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TAB_NAMES.map((tab) => (
          <Tab.Screen key={tab} name={tabRoute(tab)} options={{ lazy: tab !== started }}>
            {() => <TabStack tab={tab} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </StartTab>
  );
}
