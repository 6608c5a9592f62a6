import type { Directory } from '@brassard/domain/exhibitors/directory';
import { MAX_LOGO_BYTES, MAX_LOGO_MEGABYTES } from '@brassard/domain/exhibitors/logos';
import { logoFileMatcher } from '@brassard/domain/exhibitors/matchLogoFile';
import type { Exhibitor } from '@brassard/domain/exhibitors/schemas';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '~/services/files';
import { pickFiles } from '~/services/pickFiles';
import { useExhibitors, useSetLogo } from '~/store/api/exhibitors';
import { useServices } from '~/store/context';
import { isRefusal } from '~/store/errors';

interface Entry extends PickedFile {
  id: string;
  firmId: string | undefined;
  isUploaded?: boolean;
  refusal?: string;
}

export type LogoFile = Entry &
  (
    | { state: 'ready' | 'uploaded'; firm: Exhibitor }
    | { state: 'problem'; problem: string; needsFirm: boolean }
  );

/** Says of each file what will become of it. Of two files for one firm, the first is sent. */
function review(entries: Entry[], directory: Directory, t: TFunction): LogoFile[] {
  const taken = new Set<Exhibitor>();
  return entries.map((entry) => {
    const held = (problem: string, needsFirm = false): LogoFile => ({
      ...entry,
      state: 'problem',
      problem,
      needsFirm,
    });
    const firm = directory.exhibitor(entry.firmId);
    if (entry.refusal) return held(entry.refusal);
    if (entry.size > MAX_LOGO_BYTES)
      return held(t('exhibitors.logo.tooLarge', { megabytes: MAX_LOGO_MEGABYTES }));
    if (!firm) return held(t('exhibitors.logos.noFirm'), true);
    if (entry.isUploaded) return { ...entry, state: 'uploaded', firm };
    if (taken.has(firm)) return held(t('exhibitors.logos.twice', { name: firm.name }), true);
    taken.add(firm);
    return { ...entry, state: 'ready', firm };
  });
}

export type LogoBatch = ReturnType<typeof useLogoBatch>;

/** The files that staff have chosen. Nothing is sent until they have seen which firm each is for. */
export function useLogoBatch(directory: Directory) {
  const { t } = useTranslation();
  const { newId } = useServices();
  const { refetch } = useExhibitors();
  const setLogo = useSetLogo('staff').mutateAsync;
  const [entries, setEntries] = useState<Entry[]>([]);
  const [progress, setProgress] = useState<{ isUploading?: boolean; interruption?: unknown }>({});
  const files = review(entries, directory, t);

  const revise = (id: string, change: Partial<Entry>) =>
    setEntries((current) => current.map((entry) => (entry.id === id ? { ...entry, ...change } : entry)));

  /** Many files, matched by their names, or one for the given firm. */
  async function pick(firm?: Exhibitor) {
    const picked = await pickFiles({ type: ['image/*'], multiple: !firm });
    const firmOf = firm ? () => firm : logoFileMatcher(directory.all);
    const added = picked.map((file) => ({ ...file, id: newId(), firmId: firmOf(file.name)?.id }));
    setEntries((current) => [...added, ...current]);
  }

  /** A refused file is set aside. Any other fault stops the run, and the rest stay ready for another try. */
  async function upload() {
    setProgress({ isUploading: true });
    for (const file of files) {
      if (file.state !== 'ready') continue;
      try {
        await setLogo({ id: file.firm.id, read: file.read, isOneOfMany: true });
        revise(file.id, { isUploaded: true });
      } catch (error) {
        if (!isRefusal(error)) return setProgress({ interruption: error });
        revise(file.id, { refusal: error.message });
      }
    }
    setProgress({});
    await refetch();
  }

  return {
    ...progress,
    files,
    pick,
    upload,
    assign: (id: string, firmId: string | undefined) => revise(id, { firmId }),
    leaveOut: (id: string) => setEntries((current) => current.filter((entry) => entry.id !== id)),
  };
}
