import { useEffect } from 'react';
import { downloadMapPage } from '~/components/map/pageDownload';
import { downloadLaterScreens } from '~/navigation/LaterScreen';
import { useVenueModels } from '~/store/api/venue';

/** Fetches the map's code and models while a link to it is being read. The map itself starts only when opened. */
export function useMapDownloads(): void {
  useVenueModels();
  // The map tries again when it opens, and says so if that fails too.
  useEffect(() => void Promise.allSettled([downloadLaterScreens(), downloadMapPage()]), []);
}
