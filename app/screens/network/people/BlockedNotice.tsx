import type { Person } from '@brassard/domain/network/schemas';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { nameOf } from '~/components/network/personWords';
import { useAvoiding } from './useAvoiding';

export function BlockedNotice({ person }: { person: Person }) {
  const { t } = useTranslation();
  const { undo } = useAvoiding(person);
  return (
    <Callout
      tone="amber"
      icon="account-cancel-outline"
      message={t('network.block.done', { name: nameOf(person) })}
      action={{ label: t('network.avoided.blocked.undo'), onPress: () => undo('blocked') }}
    />
  );
}
