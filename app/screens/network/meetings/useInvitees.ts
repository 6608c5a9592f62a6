import type { Exhibitor } from '@brassard/domain/exhibitors/schemas';
import type { Connection, Person } from '@brassard/domain/network/schemas';
import memoizeOne from 'memoize-one';
import { useExhibitors } from '~/store/api/exhibitors';
import { useConnections } from '~/store/api/network/connections';
import { useAccount } from '~/store/context';

export interface Invitee {
  person: Person;
  /** The exhibitor that they represent. */
  firm?: Exhibitor;
}

/** Those with a name come first. The others look alike, so one of them stands for the booth team. */
function repsToInvite({ reps }: Exhibitor, viewerId: string) {
  const others = reps.filter(({ id }) => id !== viewerId);
  return [...others.filter(({ name }) => name), ...others.filter(({ name }) => !name).slice(0, 1)];
}

const listInvitees = memoizeOne(
  (connections: Connection[], firms: readonly Exhibitor[], viewerId: string) => {
    const people = connections.filter(({ status }) => status === 'accepted').map(({ person }) => person);
    people.sort((a, b) => `${a.name}`.localeCompare(`${b.name}`));
    const invitees = new Map<string, Invitee>(people.map((person) => [person.id, { person }]));
    for (const firm of firms) {
      for (const rep of repsToInvite(firm, viewerId)) {
        const person = invitees.get(rep.id)?.person ?? { ...rep, organisation: firm.name, profile: null };
        invitees.set(rep.id, { person, firm });
      }
    }
    return [...invitees.values()];
  },
);

/** Everyone whom the delegate may ask for a meeting: their connections, then exhibitors' reps. */
export function useInvitees() {
  const { delegate, refreshAll } = useAccount();
  const connections = useConnections();
  const directory = useExhibitors();
  return {
    data:
      connections.data &&
      directory.data &&
      listInvitees(connections.data, directory.data.sorted, delegate.id),
    error: connections.error ?? directory.error,
    refetch: refreshAll,
  };
}

export const useMayInvite = (personId: string): boolean =>
  useInvitees().data?.some(({ person }) => person.id === personId) ?? false;
