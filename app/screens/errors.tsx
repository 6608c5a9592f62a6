import { Callout } from '~/components/Callout';
import { showToast } from '~/components/toast';
import { i18n } from '~/locales/i18n';
import { ServerError, Unreachable } from '~/store/errors';

/** Any error, in words for the user. */
export function errorText(error: unknown): string {
  if (error instanceof ServerError) return error.message;
  return i18n.t(error instanceof Unreachable ? 'common.needsConnection' : 'common.unexpected');
}

export const toastError = (error: unknown): void => showToast({ tone: 'red', title: errorText(error) });

/** Shows nothing while there is no error. */
export function ErrorCallout({
  title,
  error,
  onRetry,
}: {
  title?: string;
  error: unknown;
  onRetry?: () => unknown;
}) {
  if (!error) return null;
  return (
    <Callout
      tone="red"
      title={title}
      message={errorText(error)}
      action={onRetry && { label: i18n.t('common.retry'), onPress: onRetry }}
    />
  );
}
