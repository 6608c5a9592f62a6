import { saveFile } from '~/services/saveFile';
import { useAppStore } from '../context';
import { useLiveAction } from '../live';

export const useDownloadMyData = () =>
  useLiveAction(async (client) =>
    saveFile({
      name: 'brassard-my-data.json',
      mimeType: 'application/json',
      content: await client.bytes('/me/data'),
    }),
  );

export function useDeleteAccount() {
  const { signOut } = useAppStore();
  return useLiveAction(async (client) => {
    await client.delete('/me');
    await signOut();
  });
}
