import { GOALS, MAX_BIO_LENGTH, MAX_GOALS, ROLES, type Profile } from '@brassard/domain/account/schemas';
import type { Track } from '@brassard/domain/congress/schemas';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '~/locales/useFormat';
import { ChipsEntry } from '../form/ChipsEntry';
import { PickerEntry } from '../form/PickerEntry';
import { SwitchEntry } from '../form/SwitchEntry';
import { TextEntry } from '../form/TextEntry';
import { ListGroup } from '../ListRow';

/** With more tracks than this, chips would fill several screens. */
const MOST_CHIPS = 14;

export function ProfileEntries({
  control,
  tracks,
}: {
  control: Control<Profile, unknown, Profile>;
  tracks: Track[];
}) {
  const { t } = useTranslation();
  const countries = [{ value: '', label: t('account.profile.noCountry') }, ...useFormat().countryOptions()];
  const InterestsEntry = tracks.length > MOST_CHIPS ? PickerEntry : ChipsEntry;

  return (
    <>
      <TextEntry
        control={control}
        name="name"
        label={t('account.profile.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextEntry
        control={control}
        name="organisation"
        label={t('account.profile.organisation')}
        autoCapitalize="words"
      />
      <PickerEntry
        control={control}
        name="country"
        label={t('account.profile.country')}
        options={countries}
      />
      <PickerEntry
        control={control}
        name="role"
        label={t('account.profile.role')}
        options={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
      />
      {tracks.length > 0 && (
        <InterestsEntry
          control={control}
          name="interests"
          label={t('account.profile.interests')}
          hint={t('account.profile.interestsHint')}
          options={tracks.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <ChipsEntry
        control={control}
        name="goals"
        label={t('account.profile.goals')}
        hint={t('account.profile.goalsHint', { limit: MAX_GOALS })}
        max={MAX_GOALS}
        options={GOALS.map((value) => ({ value, label: t(`common.goals.${value}`) }))}
      />
      <TextEntry
        control={control}
        name="bio"
        label={t('account.profile.bio')}
        placeholder={t('account.profile.bioExample')}
        multiline
        countUpTo={MAX_BIO_LENGTH}
      />
      <ListGroup>
        <SwitchEntry
          control={control}
          name="discoverable"
          label={t('account.profile.discoverable')}
          hint={t('account.profile.discoverableHint')}
        />
      </ListGroup>
    </>
  );
}
