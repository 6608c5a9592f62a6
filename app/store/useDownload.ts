import { MINUTE } from '@brassard/domain/time/durations';
import { saveFile } from '~/services/saveFile';
import { useLiveAction } from './live';

/** Fetches the file at a path and hands it to the user, under the name that the server gives it. */
export const useDownload = () =>
  useLiveAction(async (client, path: string) => {
    const request = { method: 'GET', path, wantsBytes: true, patienceMs: MINUTE } as const;
    const { headers, body } = await client.send<Uint8Array<ArrayBuffer>>(request);
    const [, name = 'download'] = /filename="(.+)"/.exec(headers['content-disposition'] ?? '') ?? [];
    const [mimeType = ''] = (headers['content-type'] ?? '').split(';');
    await saveFile({ name, mimeType, content: body });
  });
