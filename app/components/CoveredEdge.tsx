import { useMemo, type PropsWithChildren } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

/** Tells the screens inside that a bar already keeps them clear of this edge. */
export function CoveredEdge({
  edge,
  when,
  children,
}: PropsWithChildren<{ edge: 'top' | 'bottom'; when: boolean }>) {
  const insets = useSafeAreaInsets();
  const remaining = useMemo(() => (when ? { ...insets, [edge]: 0 } : insets), [insets, edge, when]);
  return <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>;
}
