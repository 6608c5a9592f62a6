import { useTranslation } from 'react-i18next';
import { ProfileEntries } from '~/components/account/ProfileEntries';
import { ActionButton } from '~/components/form/ActionButton';
import { LeaveGuard } from '~/components/form/LeaveGuard';
import { Screen } from '~/components/Screen';
import { showToast } from '~/components/toast';
import { useGoInstead } from '~/navigation/hooks';
import { useProfileForm } from '../auth/parts/useProfileForm';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const goInstead = useGoInstead();
  const { control, tracks, save, isSaving } = useProfileForm(() => {
    showToast({ title: t('account.profile.saved') });
    goInstead('Home');
  });
  return (
    <Screen
      title={t('account.profile.edit')}
      footer={<ActionButton label={t('common.save')} busy={isSaving} onPress={save} />}
    >
      <ProfileEntries control={control} tracks={tracks} />
      <LeaveGuard control={control} />
    </Screen>
  );
}
