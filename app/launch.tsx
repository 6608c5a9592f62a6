import { registerRootComponent } from 'expo';
import { App } from './App';
import { currentLanguage } from './locales/i18n';
import type { Services } from './services/services';
import { createStore } from './store/createStore';

export function launch(services: Services): void {
  const store = createStore(services, currentLanguage);
  const started = store.start();
  registerRootComponent(() => <App store={store} started={started} />);
}
