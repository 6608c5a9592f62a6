import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { EmptyState } from '~/components/EmptyState';
import { Offstage } from '~/components/Offstage';
import { Screen } from '~/components/Screen';
import { Column } from '~/components/Stack';
import { useMe } from '~/store/api/account';
import { useServices } from '~/store/context';
import { LaterScreen } from './LaterScreen';

function CrashMessage({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="red"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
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
export function ScreenGuard({ children }: PropsWithChildren) {
  const { crashes } = useServices();
  const isFocused = useIsFocused();

  return (
    <Offstage when={Platform.OS === 'web' && !isFocused}>
      <Column grow role="main">
        <ErrorBoundary FallbackComponent={Crashed} onError={crashes.report}>
          {children}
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
