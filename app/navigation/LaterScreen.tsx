import { createElement, useEffect, useState, type ComponentType } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Screen } from '~/components/Screen';
import { Skeleton } from '~/components/Skeleton';
import type * as laterScreens from '~/screens/laterScreens';

export type LaterScreenName = keyof typeof laterScreens;

let downloaded: Record<LaterScreenName, ComponentType> | undefined;

export const downloadLaterScreens = async () => (downloaded ??= await import('~/screens/laterScreens'));

/** Not `lazy`, because React holds a Suspense fallback for 300 ms, however soon the code arrives. */
export function LaterScreen({ name }: { name: LaterScreenName }) {
  const [screens, setScreens] = useState(downloaded);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => void downloadLaterScreens().then(setScreens, showBoundary), [showBoundary]);

  if (screens) return createElement(screens[name]);
  return (
    <Screen scroll={false}>
      <Skeleton padded />
    </Screen>
  );
}
