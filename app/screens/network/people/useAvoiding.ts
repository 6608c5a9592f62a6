import type { Avoidance, Person } from '@brassard/domain/network/schemas';
import { useTranslation } from 'react-i18next';
import { nameOf } from '~/components/network/personWords';
import { showToast } from '~/components/toast';
import { useSetAvoided } from '~/store/api/network/people';

export function useAvoiding(person: Person) {
  const { t } = useTranslation();
  const setAvoided = useSetAvoided();
  const name = nameOf(person);
  const set = async (kind: Avoidance['kind'], avoided: boolean) =>
    (await setAvoided({ kind, person, avoided })).outcome !== 'unsaved';

  return {
    async hide() {
      const action = { label: t('common.undo'), onPress: () => set('hidden', false) };
      if (await set('hidden', true)) showToast({ title: t('network.matches.hidden', { name }), action });
    },
    async block() {
      if (await set('blocked', true)) showToast({ title: t('network.block.done', { name }) });
    },
    async undo(kind: Avoidance['kind']) {
      if (await set(kind, false)) showToast({ title: t(`network.avoided.${kind}.undone`, { name }) });
    },
  };
}
