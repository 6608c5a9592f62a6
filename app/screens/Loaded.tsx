import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/EmptyState';
import { Skeleton } from '~/components/Skeleton';
import { errorText } from './errors';

interface LoadedProps<Data> {
  /** What `useDocument` or `useLive` returns. */
  from: { data: Data | undefined; error: Error | null; refetch(): unknown };
  /** Set it in a screen that does not scroll, and so has no padding. */
  padded?: boolean;
  children(data: Data): ReactNode;
}

/** Shows the data when there is any, and otherwise a skeleton or the error with Retry. */
export function Loaded<Data>({ from, padded, children }: LoadedProps<Data>) {
  const { t } = useTranslation();
  if (from.data !== undefined) return children(from.data);
  if (!from.error) return <Skeleton padded={padded} />;
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="amber"
      title={t('common.couldNotLoad')}
      message={errorText(from.error)}
      action={{ label: t('common.retry'), onPress: from.refetch }}
    />
  );
}
