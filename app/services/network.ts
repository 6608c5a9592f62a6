import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export function watchNetwork(listener: (connected: boolean) => void): () => void {
  // NetInfo would probe Google. The store asks our own server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });
  let lastLink: string | undefined;
  const stopWatchingLink = NetInfo.addEventListener(({ type, isConnected }) => {
    // It also reports every change of signal strength.
    const link = `${type} ${isConnected}`;
    if (link !== lastLink) listener(isConnected !== false);
    lastLink = link;
  });
  const front = AppState.addEventListener('change', (state) => state === 'active' && listener(true));
  return () => {
    stopWatchingLink();
    front.remove();
  };
}
