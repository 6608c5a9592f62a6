import type { Wallet } from '@brassard/domain/badge/wallets';
import type { PassLink } from '@brassard/domain/badge/schemas';
import { openPass } from '~/services/wallet';
import { useLiveAction } from '../live';

export const useAddToWallet = () =>
  useLiveAction(async (client, wallet: Wallet) => {
    const { url } = await client.post<PassLink>(`/wallets/${wallet}/link`);
    await openPass(wallet, url);
  });
