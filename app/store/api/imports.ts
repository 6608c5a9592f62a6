import {
  layoutSchema,
  type ImportKind,
  type ImportOptions,
  type ImportReport,
  type Layout,
} from '@brassard/domain/imports/schemas';
import { MINUTE } from '@brassard/domain/time/durations';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import type { PickedFile } from '~/services/files';
import { saveFile } from '~/services/saveFile';
import type { Client } from '../client';
import { useAccount } from '../context';
import { ServerError } from '../errors';
import { useLiveAction } from '../live';
import { useCongress } from './congress';

/** What staff have corrected or decided in the preview. */
export type ImportChoices = Partial<Omit<ImportOptions, 'preview'>>;

export interface Upload {
  kind: ImportKind;
  file: PickedFile;
  choices: ImportChoices;
}

/** A file that lacks a required column has a layout to correct, and no report yet. */
interface Preview {
  layout: Layout;
  report?: ImportReport;
}

async function send<Body>(
  client: Client,
  { kind, file, choices }: Upload,
  purpose: 'preview' | 'apply' | 'problems',
) {
  const wantsBytes = purpose === 'problems';
  return client.post<Body>(`/staff/import/${kind}${wantsBytes ? '/problems.csv' : ''}`, await file.read(), {
    query: { ...choices, columns: choices.columns?.join(','), preview: purpose !== 'apply' },
    wantsBytes,
    // A large import is silent while it is written, and may first wait for another to finish.
    patienceMs: 2 * MINUTE,
  });
}

export function usePreview(upload: Upload) {
  const { client, cache } = useAccount();
  // Times are read in these, so correcting them asks again.
  const { firstDay, lastDay, timeZone } = useCongress();
  return useQuery(
    {
      queryKey: ['importPreview', useId(), upload.choices, firstDay, lastDay, timeZone],
      async queryFn(): Promise<Preview> {
        try {
          const report = await send<ImportReport>(client, upload, 'preview');
          return { report, layout: report.layout };
        } catch (error) {
          if (!(error instanceof ServerError && error.code === 'missing_columns')) throw error;
          return { layout: layoutSchema.parse(error.body.layout) };
        }
      },
      placeholderData: keepPreviousData,
      refetchOnWindowFocus: false,
      gcTime: 0,
    },
    cache.queryClient,
  );
}

export const useApplyImport = () =>
  useLiveAction((client, upload: Upload) => send<ImportReport>(client, upload, 'apply'));

const saveCsv = (name: string, content: Uint8Array<ArrayBuffer>) =>
  saveFile({ name: `${name}.csv`, mimeType: 'text/csv', content });

export const useDownloadProblems = () =>
  useLiveAction(async (client, upload: Upload) =>
    saveCsv(`${upload.kind}-problems`, await send(client, upload, 'problems')),
  );
