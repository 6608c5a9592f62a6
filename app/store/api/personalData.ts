import { useAppStore } from '../context';
import { useLiveAction } from '../live';

export function useDeleteAccount() {
  const { signOut } = useAppStore();
  return useLiveAction(async (client) => {
    await client.delete('/me');
    await signOut();
  });
}
