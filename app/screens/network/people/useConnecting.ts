import { relationOf } from '@brassard/domain/network/connections';
import type { Answer, Person } from '@brassard/domain/network/schemas';
import { toIso } from '@brassard/domain/time/clock';
import { useTranslation } from 'react-i18next';
import { nameOf } from '~/components/network/personWords';
import { showToast } from '~/components/toast';
import { haptics } from '~/services/haptics';
import {
  useAnswerConnection,
  useConnectionWith,
  useRequestConnection,
} from '~/store/api/network/connections';
import { useAccount } from '~/store/context';

/** Where the delegate stands with someone, and each step from there. */
export function useConnecting(person: Person) {
  const { t } = useTranslation();
  const { delegate, services, connection: network } = useAccount();
  const connection = useConnectionWith(person.id);
  const request = useRequestConnection();
  const sendAnswer = useAnswerConnection();
  const name = nameOf(person);

  const answer = async (status: Answer) =>
    connection &&
    (await sendAnswer({ id: connection.id, personId: person.id, status })).outcome !== 'unsaved';

  return {
    relation: relationOf(connection),
    async connect() {
      haptics.tick();
      const { outcome } = await request({
        id: services.newId(),
        fromId: delegate.id,
        toId: person.id,
        status: 'pending',
        updatedAt: toIso(services.clock.now()),
        person,
      });
      if (outcome === 'unsaved') return;
      showToast(
        network.isOnline()
          ? { title: t('network.connections.sent', { name }) }
          : { tone: 'amber', title: t('network.requestSaved'), detail: t('network.queued') },
      );
    },
    async accept() {
      haptics.success();
      if (await answer('accepted')) showToast({ title: t('network.connections.accepted', { name }) });
    },
    decline: () => answer('declined'),
    end: () => answer('cancelled'),
  };
}
