import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { useSubject } from './useSubject';

const Tab = createBottomTabNavigator();
const Nothing = () => null;

function openByLink(link) {
  const navigation = createNavigationContainerRef();
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const { result } = renderHook(useSubject, {
    wrapper: ({ children }) => (
      <NavigationContainer ref={navigation}>
        <Tab.Navigator backBehavior="fullHistory" tabBar={Nothing} screenOptions={{ headerShown: false }}>
          <Tab.Screen name="More" component={Nothing} />
          <Tab.Screen name="Map">{() => children}</Tab.Screen>
        </Tab.Navigator>
      </NavigationContainer>
    ),
  });
  const follow = () => act(() => navigation.navigate('Map', { ...link }));
  follow();
  const pressBack = () =>
    act(() => void (Platform.OS === 'android' ? listen.mock.lastCall[1]() : result.current.back()));
  return { result, follow, pressBack, screenName: () => navigation.getCurrentRoute().name };
}

beforeEach(() => jest.useFakeTimers());

test('Back leaves the directions, and then returns to where the link was', () => {
  const { result, pressBack, screenName } = openByLink({ exhibitor: 'halden' });
  act(() => result.current.open({ kind: 'route', toId: 'booth:c12' }));

  pressBack();
  expect([screenName(), result.current.subject]).toEqual([
    'Map',
    { kind: 'link', link: { exhibitor: 'halden' } },
  ]);
  pressBack();
  expect([screenName(), result.current.subject]).toEqual(['More', { kind: 'level' }]);
});

test('the same link twice running is followed twice, from the usual start', () => {
  const { result, follow } = openByLink({ session: 'airway' });
  act(() => result.current.startAt('hall:foyer'));
  act(() => result.current.swap({ kind: 'day' }));

  follow();
  expect(result.current).toMatchObject({ subject: { link: { session: 'airway' } }, startId: null });
});
