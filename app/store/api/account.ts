import type { Delegate, Preferences, Profile } from '@brassard/domain/account/schemas';
import type { Area } from '../account';
import { useAccount } from '../context';
import { wholeDocument } from '../documents';
import { useSaved, useWrite } from '../hooks';
import { effect, type WriteKind } from '../writes';

export const meDocument = wholeDocument<Delegate>('me', '/me');

export const saveProfile: WriteKind<Profile, Delegate> = {
  kind: 'account.saveProfile',
  records: () => ['me'],
  send: (profile, { client }) => client.put('/me', profile),
  effects: (profile, { answer }) => [
    effect(meDocument, (me) => answer ?? { ...me, ...profile, profileComplete: true }),
  ],
  describe: (_profile, t) => t('account.writes.profile'),
};

export const savePreferences: WriteKind<Preferences, Delegate> = {
  kind: 'account.savePreferences',
  records: () => ['me'],
  send: (preferences, { client }) => client.put('/me/preferences', preferences),
  effects: (preferences) => [effect(meDocument, (me) => ({ ...me, ...preferences }))],
  describe: (_preferences, t) => t('account.writes.preferences'),
};

export const accountArea: Area = { documents: [meDocument], writes: [saveProfile, savePreferences] };

export function useMe(): Delegate {
  const { delegate } = useAccount();
  return useSaved(meDocument) ?? delegate;
}

export const useSaveProfile = () => useWrite(saveProfile);
export const useSavePreferences = () => useWrite(savePreferences);
