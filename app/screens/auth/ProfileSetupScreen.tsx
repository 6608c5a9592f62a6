import { useTranslation } from 'react-i18next';
import { ProfileEntries } from '~/components/account/ProfileEntries';
import { ActionButton } from '~/components/form/ActionButton';
import { IconButton } from '~/components/IconButton';
import { Screen } from '~/components/Screen';
import { hideToast } from '~/components/toast';
import { Txt } from '~/components/Txt';
import { useAppStore } from '~/store/context';
import { useProfileForm } from './parts/useProfileForm';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const { signOut } = useAppStore();
  const { control, tracks, save, isSaving } = useProfileForm(hideToast);
  return (
    <Screen
      title={t('account.setup.title')}
      root
      actions={
        <IconButton icon="logout" colour="muted" label={t('account.signOut.action')} onPress={signOut} />
      }
      footer={<ActionButton label={t('account.setup.save')} busy={isSaving} onPress={save} />}
    >
      <Txt colour="muted">{t('account.setup.introduction')}</Txt>
      <ProfileEntries control={control} tracks={tracks} />
    </Screen>
  );
}
