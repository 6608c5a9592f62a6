import { profileSchemaFor } from '@brassard/domain/account/schemas';
import { SECOND } from '@brassard/domain/time/durations';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '~/components/form/useSchemaForm';
import { hideToast, showToast } from '~/components/toast';
import { useMe, useSaveProfile } from '~/store/api/account';
import { useCongress } from '~/store/api/congress';
import { useMyProfile } from './useMyProfile';

export function useProfileForm(onSaved?: () => void) {
  const { t } = useTranslation();
  const { profileComplete } = useMe();
  const saved = useMyProfile();
  const { tracks } = useCongress();
  const saveProfile = useSaveProfile();
  const { control, handleSubmit, formState, subscribe } = useSchemaForm(profileSchemaFor(tracks.length), {
    ...saved,
    role: profileComplete ? saved.role : undefined,
  });

  // The list of what is missing would otherwise cover the entries being filled in.
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ type }) => type === 'change' && hideToast() }),
    [subscribe],
  );

  const save = handleSubmit(
    async (profile) => {
      const verdict = await saveProfile(profile, { waitMs: 2 * SECOND });
      if (verdict.outcome === 'refused') showToast({ tone: 'red', title: verdict.refusal.message });
      else if (verdict.outcome !== 'unsaved') onSaved?.();
    },
    // The entry at fault may be scrolled out of view.
    (errors) => {
      const fields = Object.keys(errors) as Exclude<keyof typeof errors, 'root' | 'form'>[];
      showToast({
        tone: 'amber',
        title: t('account.profile.incomplete'),
        detail: fields.map((field) => t(`account.profile.${field}`)).join(', '),
      });
    },
  );

  return { control, tracks, save, isSaving: formState.isSubmitting };
}
