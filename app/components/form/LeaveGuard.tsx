import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { askBeforeClosing } from '~/services/askBeforeClosing';
import { ConfirmSheet } from '../ConfirmSheet';

/** Asks before a screen with a changed form is left. A submit handler may leave without the question. */
export function LeaveGuard<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control });
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(isDirty && !isSubmitting, ({ data }) => setLeaving(data.action));
  useEffect(() => (isDirty ? askBeforeClosing() : undefined), [isDirty]);

  if (!leaving) return null;
  return (
    <ConfirmSheet
      title={t('common.unsavedChanges.title')}
      message={t('common.unsavedChanges.message')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.unsavedChanges.keep')}
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
