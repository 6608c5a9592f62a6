import { blankEntries, sessionFormSchema } from '@brassard/domain/staff/sessionForm';
import { useTranslation } from 'react-i18next';
import { useCongress } from '~/store/api/congress';
import { useAddSession } from '~/store/api/staffConsole';
import { useNow } from '~/store/useNow';
import { FormScreen, useFinish } from './parts/FormScreen';
import { SessionForm } from './parts/SessionForm';
import { useStaffForm } from './parts/useStaffForm';

export function NewSessionScreen() {
  const { t } = useTranslation();
  const { time, days } = useCongress();
  const today = time.calendarDay(useNow());
  const add = useAddSession();
  const finish = useFinish();
  const blank = blankEntries(days.find((day) => day >= today) ?? today);
  const form = useStaffForm(sessionFormSchema(time), blank, async (draft) => {
    await add.mutateAsync({ ...draft, cancelled: false });
    finish(t('staff.session.added'));
  });

  return (
    <FormScreen title={t('staff.session.add')} form={form}>
      <SessionForm control={form.control} />
    </FormScreen>
  );
}
