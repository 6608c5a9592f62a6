import type { ComponentType } from 'react';
import { NavigationRoot } from './NavigationRoot';
import { Stack } from './navigators';
import { ScreenGuard } from './ScreenGuard';

interface RootStackProps {
  name: 'SignIn' | 'FirstLoad' | 'ProfileSetup';
  screen: ComponentType;
}

/** A stage before the tabs. They stand outside it, since every tap and redraw passes through each navigator above it. */
export const RootStack = ({ name, screen }: RootStackProps) => (
  <NavigationRoot key={name}>
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen
        name={name}
        component={screen}
        layout={({ children }) => <ScreenGuard>{children}</ScreenGuard>}
      />
    </Stack.Navigator>
  </NavigationRoot>
);
