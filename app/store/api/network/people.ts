import type { Avoidance, Person } from '@brassard/domain/network/schemas';
import { useMemo } from 'react';
import { useDocument, useSaved, useSelection, useWrite } from '../../hooks';
import { useLive } from '../../live';
import { effect, type WriteKind } from '../../writes';
import {
  avoidedDocument,
  chatsDocument,
  connectionsDocument,
  matchesDocument,
  meetingsDocument,
  personRecord,
} from './documents';

const blockEffects = ({ id }: Person) => [
  effect(connectionsDocument, (connections) => connections.filter(({ person }) => person.id !== id)),
  effect(chatsDocument, (chats) =>
    chats.map((chat) => (chat.person.id === id ? { ...chat, open: false } : chat)),
  ),
];

export const setAvoided: WriteKind<Avoidance & { avoided: boolean }> = {
  kind: 'network.setAvoided',
  records: ({ person }) => [personRecord(person.id)],
  send: ({ kind, person, avoided }, { client }) =>
    (avoided ? client.put : client.delete)(`/avoided/${kind}/${person.id}`),
  effects: ({ kind, person, avoided }) => [
    effect(avoidedDocument, (all) => {
      const others = all.filter((other) => other.kind !== kind || other.person.id !== person.id);
      return avoided ? [...others, { kind, person }] : others;
    }),
    ...(avoided && kind === 'blocked' ? blockEffects(person) : []),
  ],
  describe: ({ kind, avoided }, t) => t(`network.writes.${kind}.${avoided ? 'on' : 'off'}`),
};

export const useSetAvoided = () => useWrite(setAvoided);
export const useAvoided = () => useDocument(avoidedDocument);

export const useIsBlocked = (personId: string): boolean =>
  useSelection(avoidedDocument, (all = []) =>
    all.some(({ kind, person }) => kind === 'blocked' && person.id === personId),
  );

/** People are taken out here and not in the saved list, so that Undo works offline too. */
export function useMatches() {
  const matches = useDocument(matchesDocument);
  const avoided = useSaved(avoidedDocument);
  const connections = useSaved(connectionsDocument);
  return useMemo(() => {
    const connected = connections?.filter(({ status }) => status === 'accepted') ?? [];
    const excluded = new Set([...(avoided ?? []), ...connected].map(({ person }) => person.id));
    return { ...matches, data: matches.data?.filter(({ otherId }) => !excluded.has(otherId)) };
  }, [matches, avoided, connections]);
}

/** The saved lists are kept fresh, so the server is asked only for someone who is in none of them. */
export function usePerson(id: string) {
  const find = (records: { person: Person }[] = []) => records.find(({ person }) => person.id === id)?.person;
  const saved = [
    useSelection(connectionsDocument, find),
    useSelection(chatsDocument, find),
    useSelection(meetingsDocument, find),
    useSelection(matchesDocument, find),
    useSelection(avoidedDocument, find),
  ].find(Boolean);
  const { data, error, refetch } = useLive<Person>(`/people/${encodeURIComponent(id)}`, { enabled: !saved });
  return { data: saved ?? (error ? undefined : data), error, refetch };
}

export const usePeopleSearch = (q: string) =>
  useLive<Person[]>('/people', { query: { q }, enabled: q !== '' });
