import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useDeferredValue, type PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { EmptyState } from '~/components/EmptyState';
import { Offstage, type OffstageProps } from '~/components/Offstage';
import { Screen } from '~/components/Screen';
import { Column } from '~/components/Stack';
import { reloadIfOutdated } from '~/services/newRelease';
import { useMe } from '~/store/api/account';
import { useAppStore, useServices } from '~/store/context';
import { LaterScreen } from './LaterScreen';

function CrashMessage({ error, resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const { connection } = useAppStore();
  const retry = () => (connection.isOnline() && reloadIfOutdated(error)) || resetErrorBoundary();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="red"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}

function Crashed(props: FallbackProps) {
  return (
    <Screen title="Brassard" root={!useNavigation().canGoBack()}>
      <CrashMessage {...props} />
    </Screen>
  );
}

const AppCrashed = (props: FallbackProps) => (
  <Screen>
    <CrashMessage {...props} />
  </Screen>
);

/** For an error outside any screen. Uncaught, it would close the app and put its message in the crash report. */
export function AppGuard({ children }: PropsWithChildren) {
  return (
    <ErrorBoundary FallbackComponent={AppCrashed} onError={useServices().crashes.report}>
      {children}
    </ErrorBoundary>
  );
}

/** Keeps one screen's loading and errors to that screen. */
export function ScreenGuard({ staysLive, children }: Pick<OffstageProps, 'staysLive' | 'children'>) {
  const { crashes } = useServices();
  const isFocused = useIsFocused();
  // A screen that starts out covered is drawn after the one in front, in slices between which that one answers.
  const isDue = useDeferredValue(true, isFocused) || isFocused;

  return (
    <Offstage
      when={Platform.OS === 'web' && !isFocused}
      staysLive={staysLive}
      style={StyleSheet.absoluteFill}
    >
      <Column grow role="main">
        <ErrorBoundary FallbackComponent={Crashed} onError={crashes.report}>
          {isDue && children}
        </ErrorBoundary>
      </Column>
    </Offstage>
  );
}

/** The server refuses anyone else. This says so at once, for a staff link that was passed on. */
export function StaffOnly({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  if (useMe().isStaff) return <LaterScreen name="ConsoleFrame">{children}</LaterScreen>;
  return (
    <Screen title={t('more.staffConsole')}>
      <EmptyState
        icon="lock-outline"
        title={t('more.staffOnly.title')}
        message={t('more.staffOnly.message')}
      />
    </Screen>
  );
}
