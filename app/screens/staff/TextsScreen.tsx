import { organiserTextsSchema, type OrganiserTexts } from '@brassard/domain/congress/schemas';
import { onlyChanges } from '@brassard/domain/staff/changes';
import { useTranslation } from 'react-i18next';
import { TextEntry } from '~/components/form/TextEntry';
import { SideBySide } from '~/components/SideBySide';
import { LongTextEntry } from '~/components/staff/LongTextEntry';
import { useOrganiserTexts } from '~/store/api/congress';
import { useEditTexts } from '~/store/api/staffConsole';
import { FormScreen, useFinish } from './parts/FormScreen';
import { RecordLoader } from './parts/RecordLoader';
import { useStaffForm } from './parts/useStaffForm';

function TextsEditor({ texts }: { texts: OrganiserTexts }) {
  const { t } = useTranslation();
  const { mutateAsync: save } = useEditTexts();
  const finish = useFinish();
  const form = useStaffForm(organiserTextsSchema, texts, async (edited, opened) => {
    await save(onlyChanges(opened, edited));
    finish(t('staff.saved'));
  });
  const entry = (name: keyof OrganiserTexts) => ({
    control: form.control,
    name,
    label: t(`staff.fields.${name}`),
    hint: t(`staff.texts.${name}`),
  });

  return (
    <FormScreen title={t('staff.menu.texts')} form={form}>
      <TextEntry {...entry('contact')} autoCapitalize="none" />
      <SideBySide minWidth={400}>
        <LongTextEntry {...entry('helpText')} />
        <LongTextEntry {...entry('privacyNotice')} />
        <LongTextEntry {...entry('terms')} />
        <LongTextEntry {...entry('certificateWording')} />
      </SideBySide>
    </FormScreen>
  );
}

export function TextsScreen() {
  const { t } = useTranslation();
  const saved = useOrganiserTexts();
  return (
    <RecordLoader title={t('staff.menu.texts')} from={saved} record={saved.data}>
      {(texts) => <TextsEditor texts={texts} />}
    </RecordLoader>
  );
}
