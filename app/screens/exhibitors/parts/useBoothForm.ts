import type { Directory } from '@brassard/domain/exhibitors/directory';
import { countValues } from '@brassard/domain/exhibitors/filters';
import { boothTextsSchema, type Exhibitor } from '@brassard/domain/exhibitors/schemas';
import { SECOND } from '@brassard/domain/time/durations';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { withCategory, type BoothForm } from '~/components/exhibitors/CategoriesEntry';
import { useSchemaForm } from '~/components/form/useSchemaForm';
import { showToast } from '~/components/toast';
import { useEditBooth } from '~/store/api/exhibitors';

const formSchema = boothTextsSchema.extend({ newCategory: z.string() });

const formOf = ({ description, website, categories }: Exhibitor): BoothForm => ({
  description,
  website,
  categories,
  newCategory: '',
});

export function useBoothForm(firm: Exhibitor, directory: Directory, onInvalid: () => void) {
  const { t } = useTranslation();
  const editBooth = useEditBooth();
  const { control, handleSubmit, reset, formState } = useSchemaForm(formSchema, formOf(firm));
  const { isDirty, isSubmitting, dirtyFields } = formState;
  const knownCategories = useMemo(
    () =>
      [...countValues(directory.all, 'category')].sort(([, a], [, b]) => b - a).map(([category]) => category),
    [directory],
  );

  // A colleague's edit shows here, unless it would replace something being typed.
  useEffect(() => {
    if (!isDirty) reset(formOf(firm));
  }, [firm, isDirty, reset]);

  const save = handleSubmit(async ({ description, website, newCategory, ...chosen }) => {
    const categories = withCategory(chosen.categories, newCategory, knownCategories);
    // Only what was changed is sent, so that two reps editing different fields keep both edits.
    const texts = {
      ...(dirtyFields.description && { description }),
      ...(dirtyFields.website && { website }),
      ...((dirtyFields.categories ?? dirtyFields.newCategory) && { categories }),
    };
    const verdict = await editBooth({ id: firm.id, name: firm.name, texts }, { waitMs: 3 * SECOND });
    if (verdict.outcome === 'unsaved') return;
    if (verdict.outcome === 'refused') return showToast({ tone: 'red', title: verdict.refusal.message });
    reset({ description, website, categories, newCategory: '' });
    showToast(
      verdict.outcome === 'sent'
        ? { title: t('exhibitors.myBooth.published') }
        : { tone: 'navy', title: t('exhibitors.myBooth.queued') },
    );
  }, onInvalid);

  return { control, knownCategories, isDirty, isSaving: isSubmitting, save };
}
