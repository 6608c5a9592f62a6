import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type PropsWithChildren } from 'react';
import { useServices } from '~/store/context';
import { schemes, useScheme } from '~/theme';
import { linking } from './links';
import { ScreenGuard } from './ScreenGuard';

const Stack = createNativeStackNavigator();

interface RootStackProps extends PropsWithChildren {
  name: 'SignIn' | 'FirstLoad' | 'ProfileSetup' | 'Tabs';
  screen: ComponentType;
}

/** One stage of the app. Links are read only once the tabs show, so a link opened before sign-in waits for it. */
export function RootStack({ name, screen, children }: RootStackProps) {
  const scheme = useScheme();
  const { serverUrl } = useServices();
  const links = useMemo(() => (name === 'Tabs' ? linking(serverUrl) : undefined), [name, serverUrl]);
  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: schemes[scheme].page } };
  }, [scheme]);

  return (
    <NavigationContainer key={name} linking={links} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen
          name={name}
          component={screen}
          layout={name === 'Tabs' ? undefined : (props) => <ScreenGuard>{props.children}</ScreenGuard>}
        />
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
