import { placeablesOf } from '@brassard/domain/venue/unlinked';
import { useMemo } from 'react';
import { useCongress } from '~/store/api/congress';
import { useExhibitors } from '~/store/api/exhibitors';

/** The congress's halls, stages and booths, for `Loaded`. */
export function usePlaceables() {
  const congress = useCongress();
  const { data: directory, ...loading } = useExhibitors();
  return {
    ...loading,
    data: useMemo(() => directory && placeablesOf(congress, directory.sorted), [congress, directory]),
  };
}
