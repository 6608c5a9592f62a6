import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type PropsWithChildren } from 'react';
import { useServices } from '~/store/context';
import { schemes, useScheme } from '~/theme';
import { linking } from './links';

/** Holds one stage of the app. Only the tabs follow links, so a link opened before sign-in waits for it. */
export function NavigationRoot({ followsLinks, children }: PropsWithChildren<{ followsLinks?: boolean }>) {
  const scheme = useScheme();
  const { serverUrl } = useServices();
  const links = useMemo(() => (followsLinks ? linking(serverUrl) : undefined), [followsLinks, serverUrl]);
  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: schemes[scheme].page } };
  }, [scheme]);

  return (
    <NavigationContainer linking={links} theme={theme} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}
