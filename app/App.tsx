import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { Platform, useColorScheme, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardRoom } from './components/KeyboardRoom';
import { ToastHost } from './components/toast';
import { currentLanguage, setLanguage } from './locales/i18n';
import { AppGuard } from './navigation/ScreenGuard';
import { Stages } from './navigation/Stages';
// Loaded while storage is being read, where any other module waits for its first use.
import './navigation/TabNavigator';
import { tellSystem, useSystemLanguage } from './services/appearance';
import { StoreContext } from './store/context';
import { useLocalValue } from './store/hooks';
import { languageChoice, themeChoice } from './store/preferences';
import type { Store } from './store/store';
import { SchemeContext, schemes } from './theme';
import { loadFonts } from './theme/loadFonts';

void preventAutoHideAsync();
const fontsLoaded = loadFonts();

/** A browser can still scroll what is merely hidden, and would shift the whole app to a toast that is sliding in. */
const CLIPPED = Platform.select<object>({ web: { overflow: 'clip' }, default: { overflow: 'hidden' } });

/** The app in the user's language and theme. */
function Themed() {
  const [theme] = useLocalValue(themeChoice);
  const [chosenLanguage] = useLocalValue(languageChoice);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const systemLanguage = useSystemLanguage() === 'fr' ? 'fr' : 'en';
  const scheme = theme === 'light' || theme === 'dark' ? theme : systemScheme;
  const language = chosenLanguage === 'system' ? systemLanguage : chosenLanguage;
  const [hasWords, setHasWords] = useState(language === currentLanguage());

  useEffect(() => {
    // If French cannot be downloaded, English is better than nothing.
    void Promise.allSettled([setLanguage(language)]).then(() => {
      setHasWords(true);
      hideSplash();
    });
  }, [language]);
  useEffect(
    () => tellSystem({ scheme, followsSystem: theme !== scheme, language }),
    [scheme, theme, language],
  );

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={[CLIPPED, { flex: 1, backgroundColor: schemes[scheme].page }]}>
        <AppGuard>
          <KeyboardRoom>
            {hasWords && <Stages />}
            <ToastHost />
          </KeyboardRoom>
        </AppGuard>
      </View>
    </SchemeContext>
  );
}

export function App({ store, started }: { store: Store; started: Promise<void> }) {
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    void Promise.all([started.catch(store.services.crashes.report), fontsLoaded]).then(() => setReady(true));
  }, [store, started]);

  return (
    <StoreContext value={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>{isReady && <Themed />}</SafeAreaProvider>
    </StoreContext>
  );
}
