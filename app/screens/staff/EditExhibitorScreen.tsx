import { SPONSOR_TIERS } from '@brassard/domain/exhibitors/tiers';
import type { Exhibitor } from '@brassard/domain/exhibitors/schemas';
import { onlyChanges } from '@brassard/domain/staff/changes';
import { exhibitorEntriesOf, exhibitorFormSchema } from '@brassard/domain/staff/exhibitors';
import { useTranslation } from 'react-i18next';
import { PickerEntry } from '~/components/form/PickerEntry';
import { TextEntry } from '~/components/form/TextEntry';
import { SideBySide } from '~/components/SideBySide';
import { BoothEntries } from '~/components/staff/BoothEntries';
import { LongTextEntry } from '~/components/staff/LongTextEntry';
import { useFormat } from '~/locales/useFormat';
import { useParams } from '~/navigation/hooks';
import { useCongress } from '~/store/api/congress';
import { useExhibitors } from '~/store/api/exhibitors';
import { useEditExhibitor } from '~/store/api/staffConsole';
import { FirmReps } from './parts/FirmReps';
import { FormScreen, useFinish } from './parts/FormScreen';
import { RecordLoader } from './parts/RecordLoader';
import { useStaffForm } from './parts/useStaffForm';

function ExhibitorEditor({ firm }: { firm: Exhibitor }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { halls } = useCongress();
  const { mutateAsync: save } = useEditExhibitor();
  const finish = useFinish();
  const initial = exhibitorEntriesOf(firm);
  const form = useStaffForm(exhibitorFormSchema, initial, async (fields, opened) => {
    await save({
      id: firm.id,
      edit: onlyChanges(exhibitorFormSchema.safeParse(opened).data ?? firm, fields),
    });
    finish(t('staff.saved'));
  });
  const entry = (name: keyof typeof initial) => ({
    control: form.control,
    name,
    label: t(`staff.fields.${name}`),
  });
  const tiers = SPONSOR_TIERS.map((value) => ({ value, label: t(`exhibitors.tiers.${value}`) }));

  return (
    <FormScreen title={t('staff.exhibitor.edit')} form={form}>
      <SideBySide minWidth={400} gap="xl">
        <>
          <TextEntry {...entry('name')} autoCapitalize="words" />
          <BoothEntries control={form.control} halls={halls} />
          <PickerEntry
            {...entry('sponsorTier')}
            options={[{ value: 'none', label: t('staff.exhibitor.noTier') }, ...tiers]}
          />
          <FirmReps exhibitorId={firm.id} />
        </>
        <>
          <LongTextEntry {...entry('description')} />
          <TextEntry {...entry('website')} inputMode="url" autoCapitalize="none" autoCorrect={false} />
          <TextEntry {...entry('categories')} hint={t('staff.onePerLine')} multiline />
          <PickerEntry
            {...entry('country')}
            options={[{ value: '', label: t('account.profile.noCountry') }, ...format.countryOptions()]}
          />
        </>
      </SideBySide>
    </FormScreen>
  );
}

export function EditExhibitorScreen() {
  const { t } = useTranslation();
  const { id } = useParams<'StaffExhibitor'>();
  const directory = useExhibitors();
  return (
    <RecordLoader title={t('staff.exhibitor.edit')} from={directory} record={directory.data?.exhibitor(id)}>
      {(firm) => <ExhibitorEditor key={id} firm={firm} />}
    </RecordLoader>
  );
}
