import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/EmptyState';
import { useGo } from '~/navigation/hooks';
import { useMe } from '~/store/api/account';

export function NoMatches() {
  const { t } = useTranslation();
  const go = useGo();
  if (useMe().interests.length > 0) {
    return (
      <EmptyState
        icon="account-search-outline"
        title={t('network.matches.none')}
        message={t('network.matches.noneHint')}
      />
    );
  }
  return (
    <EmptyState
      icon="account-edit-outline"
      title={t('network.matches.incomplete')}
      message={t('network.matches.incompleteHint')}
      action={{ label: t('network.matches.editProfile'), onPress: () => go('EditProfile') }}
    />
  );
}
