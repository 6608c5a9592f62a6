import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/EmptyState';
import { Screen } from '~/components/Screen';
import { Loaded } from '~/screens/Loaded';

interface RecordLoaderProps<Data, Found> {
  title: string;
  from: Parameters<typeof Loaded<Data>>[0]['from'];
  record: Found | undefined;
  children(record: Found): ReactNode;
}

/** Stands in for a form until its record is there, since a form reads its values only once. */
export function RecordLoader<Data, Found>({ title, from, record, children }: RecordLoaderProps<Data, Found>) {
  const { t } = useTranslation();
  if (record) return children(record);
  return (
    <Screen title={title}>
      <Loaded from={from}>
        {() => (
          <EmptyState
            icon="file-search-outline"
            title={t('staff.gone.title')}
            message={t('staff.gone.message')}
          />
        )}
      </Loaded>
    </Screen>
  );
}
