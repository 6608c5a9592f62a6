import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from './App';
import { currentLanguage } from './locales/i18n';
import type { Services } from './services/services';
import { createStore } from './store/createStore';

export function launch(services: Services): void {
  const store = createStore(services, currentLanguage);
  const started = store.start();
  const show = () => registerRootComponent(() => <App store={store} started={started} />);
  // A browser's storage then opens while React loads. A phone expects its root at once.
  if (Platform.OS === 'web') setTimeout(show);
  else show();
}
