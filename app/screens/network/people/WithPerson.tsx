import type { Person } from '@brassard/domain/network/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/EmptyState';
import { Screen } from '~/components/Screen';
import { usePerson } from '~/store/api/network/people';
import { isRefusal } from '~/store/errors';
import { Loaded } from '../../Loaded';

interface WithPersonProps {
  id: string;
  title: string;
  children(person: Person): ReactNode;
}

/** Stands in for a screen about someone until they are known. */
export function WithPerson({ id, title, children }: WithPersonProps) {
  const { t } = useTranslation();
  const person = usePerson(id);
  if (person.data) return children(person.data);
  return (
    <Screen title={title}>
      {isRefusal(person.error) ? (
        <EmptyState
          icon="account-off-outline"
          title={t('network.person.gone')}
          message={t('network.person.goneHint')}
        />
      ) : (
        <Loaded from={person}>{children}</Loaded>
      )}
    </Screen>
  );
}
