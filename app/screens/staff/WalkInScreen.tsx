import { walkInSchema, type Registration } from '@brassard/domain/staff/registrants';
import { useTranslation } from 'react-i18next';
import { RegistrationEntries } from '~/components/staff/RegistrationEntries';
import { showToast } from '~/components/toast';
import { Txt } from '~/components/Txt';
import { useGoInstead } from '~/navigation/hooks';
import { useAddWalkIn } from '~/store/api/staffConsole';
import { FormScreen } from './parts/FormScreen';
import { useStaffForm } from './parts/useStaffForm';

const BLANK: Registration = { name: '', email: '', organisation: '', category: 'delegate', badgeNumber: '' };

export function WalkInScreen() {
  const { t } = useTranslation();
  const goInstead = useGoInstead();
  const add = useAddWalkIn();
  const form = useStaffForm(walkInSchema, BLANK, async (walkIn) => {
    const id = await add.mutateAsync(walkIn);
    showToast({ title: t('staff.walkIn.added', { name: walkIn.name }) });
    goInstead('StaffRegistrant', { id });
  });

  return (
    <FormScreen title={t('staff.walkIn.title')} form={form} submitLabel={t('staff.walkIn.submit')}>
      <Txt colour="muted">{t('staff.walkIn.introduction')}</Txt>
      <RegistrationEntries control={form.control} badgeHint={t('staff.walkIn.badgeHint')} />
    </FormScreen>
  );
}
