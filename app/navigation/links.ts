import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { Linking, Platform } from 'react-native';
import { allScreens, screenNamed } from './allScreens';
import { tabRoute } from './tabs';

const WEB_BASE = '/app';

/** A link names one screen, whichever tab shows it. */
const flat = (screens: typeof allScreens) => ({
  screens: Object.fromEntries(screens.map(({ name, path }) => [name, path])),
});

function routeAt(link: string) {
  const path = link.replace(/^\/?app(?=\/|\?|$)/, '');
  // Every candidate costs a pattern to compile, at the start when time is dearest.
  const candidates = allScreens.filter((screen) => path.includes(screen.path.replace(/\/.*/, '')));
  try {
    return getStateFromPath(path, flat(candidates))?.routes[0];
  } catch {
    // A link that was cut short in a message can end inside a percent escape.
    return undefined;
  }
}

/** The screen, with its tab's first screen under it to go back to. An unknown link opens Home. */
function stateFromPath(path: string) {
  const { name, params } = routeAt(path) ?? { name: 'Home' };
  const tab = screenNamed(name)?.tab ?? 'Home';
  const routes = [...(name === tab ? [] : [{ name: tab }]), { name, params }];
  const stack = { index: routes.length - 1, routes };
  return { routes: [{ name: tabRoute(tab), state: stack }] };
}

/** A browser's address still names the last screen after sign-out, and the next sign-in would open it. */
export function forgetAddress(): void {
  if (Platform.OS === 'web') history.replaceState(null, '', `${WEB_BASE}/`);
}

export const linking = (serverUrl: string): LinkingOptions<ParamListBase> => ({
  prefixes: ['brassard://', `${serverUrl}${WEB_BASE}`],
  // The latest link, not the first: one that came during sign-in opens after it.
  getInitialURL() {
    const url = getLinkingURL();
    clearInitialURL();
    return url;
  },
  subscribe(open) {
    const listener = Linking.addEventListener('url', ({ url }) => {
      // Expo keeps this link too, and the next sign-in would open it again.
      clearInitialURL();
      open(url);
    });
    return () => listener.remove();
  },
  getStateFromPath: stateFromPath,
  getPathFromState(state) {
    const { name, params } = findFocusedRoute(state) ?? { name: 'Home' };
    // A tab that has never left its first screen has no stack in the state.
    const route = screenNamed(name)
      ? { name, params }
      : { name: screenNamed(name.replace(/Tab$/, ''))?.name ?? 'Home' };
    return (
      WEB_BASE +
      getPathFromState({ routes: [route] }, flat(allScreens.filter((screen) => screen.name === route.name)))
    );
  },
  // While the app is open, a link adds to where the person is, so that Back returns there.
  getActionFromState(state) {
    const { name, params } = findFocusedRoute(state) ?? { name: 'Home' };
    const tab = screenNamed(name)?.tab ?? 'Home';
    const inTab = { screen: name, params, pop: name === tab, initial: name === tab };
    return { type: 'NAVIGATE', payload: { name: tabRoute(tab), params: inTab } };
  },
});
