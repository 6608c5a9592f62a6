import type { AgendaEntry } from '@brassard/domain/agenda/myAgenda';
import { useGo, type Go } from '~/navigation/hooks';

export const pathOfEntry = ({ kind, id }: AgendaEntry): string =>
  kind === 'session' ? `sessions/${id}` : `meetings/${id}`;

export const openEntry = (go: Go, { kind, id }: AgendaEntry): void =>
  go(kind === 'session' ? 'Session' : 'Meeting', { id });

export function useOpenEntry(entry: AgendaEntry): () => void {
  const go = useGo();
  return () => openEntry(go, entry);
}
