import { indexDirectory, type Directory } from '@brassard/domain/exhibitors/directory';
import type { BoothTexts, Exhibitor, Visit, VisitChange } from '@brassard/domain/exhibitors/schemas';
import {
  listVisits,
  stageOf,
  withVisitChange,
  type ListedVisit,
  type NamedFirm,
} from '@brassard/domain/exhibitors/visits';
import memoizeOne from 'memoize-one';
import { useCallback, useMemo } from 'react';
import type { PickedFile } from '~/services/files';
import type { Account, Area } from '../account';
import { useAccount } from '../context';
import { recordsDocument, wholeDocument } from '../documents';
import { useDocument, useSaved, useSelection, useWrite } from '../hooks';
import { useLiveAction } from '../live';
import { submitLatest } from '../submitLatest';
import { effect, type WriteKind } from '../writes';
import { keepLogos } from './logos';

export const exhibitorsDocument = recordsDocument<Exhibitor>('exhibitors', { deferred: true });
const visitsDocument = wholeDocument<Visit[]>('visits', '/visits');

const withFields = (id: string, fields: Partial<Exhibitor>) => (firms: Exhibitor[]) =>
  firms.map((firm) => (firm.id === id ? { ...firm, ...fields } : firm));

export const changeVisit: WriteKind<NamedFirm & { change: VisitChange }, Visit> = {
  kind: 'exhibitors.changeVisit',
  records: ({ id }) => [`visit/${id}`],
  send: ({ id, change }, { client }) => client.patch(`/visits/${id}`, change),
  effects: ({ change, ...firm }) => [
    effect(visitsDocument, (visits) => withVisitChange(visits, firm, change)),
  ],
  describe: ({ name, change }, t) =>
    t(change.note === undefined ? 'exhibitors.writes.mark' : 'exhibitors.writes.note', { name }),
};

export const editBooth: WriteKind<NamedFirm & { texts: Partial<BoothTexts> }, Exhibitor> = {
  kind: 'exhibitors.editBooth',
  records: ({ id }) => [`booth/${id}`],
  send: ({ id, texts }, { client }) => client.patch(`/exhibitors/${id}`, texts),
  effects: ({ id, texts }) => [effect(exhibitorsDocument, withFields(id, texts))],
  describe: ({ name }, t) => t('exhibitors.writes.booth', { name }),
};

const indexed = memoizeOne(indexDirectory);

function readDirectory(account: Account): Directory | undefined {
  const firms = account.read(exhibitorsDocument);
  return firms && indexed(firms);
}

export const exhibitorsArea: Area = {
  documents: [exhibitorsDocument, visitsDocument],
  writes: [changeVisit, editBooth],
  run: (account) => keepLogos(account, () => readDirectory(account)),
};

/** The directory, for `Loaded`. */
export function useExhibitors() {
  const document = useDocument(exhibitorsDocument);
  return useMemo(() => ({ ...document, data: document.data && indexed(document.data) }), [document]);
}

const NO_VISITS: Visit[] = [];
const visitsByFirm = memoizeOne(
  (visits: Visit[]) => new Map(visits.map((visit) => [visit.exhibitorId, visit])),
);

/** Every firm that the delegate has saved, visited or written about, by its id. */
export const useVisits = (): ReadonlyMap<string, Visit> =>
  visitsByFirm(useSaved(visitsDocument) ?? NO_VISITS);

export const useVisit = (exhibitorId: string): Visit | undefined =>
  useSelection(visitsDocument, (visits = NO_VISITS) => visitsByFirm(visits).get(exhibitorId));

/** Undefined until the visits are known, so that typing can never replace a note that has not been fetched yet. */
export const useVisitNote = (exhibitorId: string): string | undefined =>
  useSelection(visitsDocument, (visits) => visits && (visitsByFirm(visits).get(exhibitorId)?.note ?? ''));

export function useListedVisits(directory: Directory): ListedVisit[] {
  const visits = useVisits();
  return useMemo(() => listVisits(visits.values(), directory), [visits, directory]);
}

/** The saved firms that have a booth and are not yet visited. */
export function useFirmsToVisit(): Exhibitor[] {
  const directory = useExhibitors().data;
  return useSelection(visitsDocument, (visits = NO_VISITS) =>
    visits
      .filter((visit) => stageOf(visit) === 'toVisit')
      .flatMap(({ exhibitorId }) => directory?.exhibitor(exhibitorId) ?? [])
      .filter(({ booths }) => booths.length > 0),
  );
}

export function useChangeVisit() {
  const write = useWrite(changeVisit);
  return useCallback(({ id, name }: NamedFirm, change: VisitChange) => write({ id, name, change }), [write]);
}

export function useSaveVisitNote() {
  const { outbox } = useAccount();
  return ({ id, name }: NamedFirm, note: string) =>
    submitLatest(
      outbox,
      changeVisit,
      { id, name, change: { note } },
      (other) => other.id === id && 'note' in other.change,
    );
}

export const useEditBooth = () => useWrite(editBooth);

/** Uploads a firm's logo or, with no file to read, removes it. */
export function useSetLogo(as: 'rep' | 'staff') {
  const { cache } = useAccount();
  return useLiveAction(
    async (
      client,
      { id, read, isOneOfMany }: { id: string; read?: PickedFile['read']; isOneOfMany?: boolean },
    ) => {
      const path = `${as === 'staff' ? '/staff' : ''}/exhibitors/${id}/logo`;
      await (read ? client.put(path, await read()) : client.delete(path));
      if (!isOneOfMany) await cache.refresh(exhibitorsDocument);
    },
  );
}
