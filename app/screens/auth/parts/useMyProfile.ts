import type { Profile } from '@brassard/domain/account/schemas';
import { useMe } from '~/store/api/account';
import { useCongress } from '~/store/api/congress';

/** What the delegate can edit of their account, without any track that has since left the programme. */
export function useMyProfile(): Profile {
  const { name, organisation, country, role, interests, goals, bio, discoverable } = useMe();
  const { track } = useCongress();
  return { name, organisation, country, role, interests: interests.filter(track), goals, bio, discoverable };
}
