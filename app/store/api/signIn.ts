import type { SignedIn } from '@brassard/domain/account/schemas';
import type { CongressSummary } from '@brassard/domain/congress/schemas';
import { SECOND } from '@brassard/domain/time/durations';
import { QueryClient, useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAppStore } from '../context';
import { ServerError } from '../errors';

const queryClient = new QueryClient({
  defaultOptions: { queries: { gcTime: 0 }, mutations: { networkMode: 'always', gcTime: 0 } },
});

/** The server answers only once the mail has gone out. */
const MAIL_PATIENCE = 20 * SECOND;

export interface SentCode {
  email: string;
  resendAt: number;
  /** False when an earlier code was still too fresh to be replaced. */
  isNew: boolean;
}

export const useSignInState = () => useStore(useAppStore().state);

export function useCongressSummary() {
  const { publicClient } = useAppStore();
  const queryFn = () =>
    publicClient.get<Pick<CongressSummary, 'name' | 'firstDay' | 'lastDay'>>('/congress/summary');
  return useQuery({ queryKey: ['summary'], queryFn }, queryClient).data;
}

export function useRequestCode() {
  const { publicClient, services } = useAppStore();
  async function requestCode(email: string): Promise<SentCode> {
    const answer = await publicClient
      .post<{ retryAfterSeconds: number }>('/auth/request-code', { email }, { patienceMs: MAIL_PATIENCE })
      .catch((error: unknown) => {
        // The earlier code is still good, so the way on is the same.
        if (error instanceof ServerError && error.code === 'code_already_sent') return error.body;
        throw error;
      });
    const resendAt = services.clock.now() + Number(answer.retryAfterSeconds) * SECOND;
    return { email, resendAt, isNew: !('code' in answer) };
  }
  return useMutation({ mutationFn: requestCode }, queryClient);
}

export function useVerifyCode(email: string) {
  const store = useAppStore();
  const mutationFn = async (code: string) =>
    store.signIn(await store.publicClient.post<SignedIn>('/auth/verify', { email, code }));
  return useMutation({ mutationFn }, queryClient);
}
