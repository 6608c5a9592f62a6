import { createElement, type ComponentType, type PropsWithChildren } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { laterDownload } from '~/components/download';
import { Screen } from '~/components/Screen';
import { Skeleton } from '~/components/Skeleton';
import type * as laterScreens from '~/screens/laterScreens';

export type LaterScreenName = keyof typeof laterScreens;

export const [downloadLaterScreens, useLaterScreens] = laterDownload<Record<LaterScreenName, ComponentType>>(
  () => import('~/screens/laterScreens'),
);

export function LaterScreen({ name, children }: PropsWithChildren<{ name: LaterScreenName }>) {
  const screens = useLaterScreens(useErrorBoundary().showBoundary);
  if (screens) return createElement(screens[name], null, children);
  return (
    <Screen scroll={false}>
      <Skeleton padded />
    </Screen>
  );
}
