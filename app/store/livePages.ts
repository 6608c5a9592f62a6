import { keepPreviousData, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useSettled } from '~/hooks/useSettled';
import type { HttpRequest } from '~/services/services';
import { useAccount } from './context';

type Query = NonNullable<HttpRequest['query']>;

interface Paging<Row> {
  /** A search, which is sent when the typing pauses. */
  q: string;
  filters: Query;
  pageSize: number;
  /** What to add to the query to get the rows that follow these. */
  after(rows: Row[]): Query;
}

const joinPages = <Row>({ pages }: InfiniteData<Row[]>) => pages.flat();

/** As `useLive`, for a list that arrives a page at a time. */
export function useLivePages<Row>(path: string, { q, filters, pageSize, after }: Paging<Row>) {
  const { client, cache } = useAccount();
  const query = { ...filters, q: useSettled(q) };
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery(
    {
      queryKey: ['live', path, query, 'pages'],
      queryFn: ({ pageParam }) => client.get<Row[]>(path, { query: { ...query, ...pageParam } }),
      initialPageParam: {} as Query,
      getNextPageParam: (last, pages) => (last.length < pageSize ? undefined : after(pages.flat())),
      placeholderData: keepPreviousData,
      select: joinPages,
    },
    cache.queryClient,
  );
  const loadMore = () => void (hasNextPage && fetchNextPage({ cancelRefetch: false }));
  return { data, error, refetch, loadMore };
}
