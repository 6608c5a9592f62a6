import {
  REGISTRANTS_IN_A_PAGE,
  type Registrant,
  type RegistrantSearch,
} from '@brassard/domain/staff/registrants';
import { useLivePages } from '../livePages';

export const useRegistrants = ({ q = '', ...filters }: Partial<Omit<RegistrantSearch, 'offset'>>) =>
  useLivePages<Registrant>('/staff/registrants', {
    q,
    filters,
    pageSize: REGISTRANTS_IN_A_PAGE,
    after: (rows) => ({ offset: rows.length }),
  });
