import { createContext, use, useMemo, type PropsWithChildren } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

const WindowInsets = createContext<EdgeInsets | null>(null);

/** For a modal, which covers our own bars too. */
export function useWindowInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  return use(WindowInsets) ?? insets;
}

/** Tells the screens inside that a bar already keeps them clear of this edge. */
export function CoveredEdge({
  edge,
  when,
  children,
}: PropsWithChildren<{ edge: 'top' | 'bottom'; when: boolean }>) {
  const insets = useSafeAreaInsets();
  const remaining = useMemo(() => (when ? { ...insets, [edge]: 0 } : insets), [insets, edge, when]);
  return (
    <WindowInsets value={useWindowInsets()}>
      <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
    </WindowInsets>
  );
}
