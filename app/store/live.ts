import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import type { HttpRequest } from '~/services/services';
import type { Client } from './client';
import { useAccount } from './context';

interface LiveOptions {
  query?: HttpRequest['query'];
  enabled?: boolean;
  refetchInterval?: number;
}

/** For what needs a connection and is never saved on the phone, such as the staff console's lists. */
export function useLive<Data>(path: string, { query, ...options }: LiveOptions = {}) {
  const { client, cache } = useAccount();
  return useQuery(
    {
      queryKey: ['live', path, query],
      queryFn: () => client.get<Data>(path, { query }),
      // A list stays on screen while the next search or page loads.
      placeholderData: query && keepPreviousData,
      ...options,
    },
    cache.queryClient,
  );
}

/** An action that needs a connection and is never queued. Afterwards, every live list is read again. */
export function useLiveAction<Input = void, Answer = unknown>(
  act: (client: Client, input: Input) => Promise<Answer>,
) {
  const { client, cache } = useAccount();
  return useMutation(
    {
      mutationFn: (input: Input) => act(client, input),
      onSuccess: () => void cache.queryClient.invalidateQueries({ queryKey: ['live'] }),
    },
    cache.queryClient,
  );
}
