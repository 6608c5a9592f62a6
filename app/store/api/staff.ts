import {
  REGISTRANTS_IN_A_PAGE,
  type Registrant,
  type RegistrantSearch,
} from '@brassard/domain/staff/registrants';
import { useDebounce } from 'use-debounce';
import { useLivePages } from '../livePages';

const TYPING_PAUSE_MS = 200;

export function useRegistrants({ q = '', ...filters }: Partial<Omit<RegistrantSearch, 'offset'>>) {
  const [settled] = useDebounce(q, TYPING_PAUSE_MS);
  return useLivePages<Registrant>('/staff/registrants', {
    query: { ...filters, q: settled },
    pageSize: REGISTRANTS_IN_A_PAGE,
    after: (rows) => ({ offset: rows.length }),
  });
}
