import { useTranslation } from 'react-i18next';
import { Screen } from '~/components/Screen';
import { ConnectionsPage } from './ConnectionsPage';

export function FindPeopleScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('network.connections.find')} scroll={false}>
      <ConnectionsPage autoFocus />
    </Screen>
  );
}
