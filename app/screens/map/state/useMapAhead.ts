import { useFocusEffect } from '@react-navigation/native';
import { startTransition, use, useCallback } from 'react';
import { downloadMapPage } from '~/components/map/pageDownload';
import { downloadLaterScreens } from '~/navigation/LaterScreen';
import { StartTab } from '~/navigation/tabs';
import { useVenueModels } from '~/store/api/venue';

/** Longer than a screen takes to slide in. Someone who only passes through starts nothing. */
const READING_MS = 500;

/** Fetches the map and starts it out of sight, while a screen that links to it is being read. */
export function useMapAhead(): void {
  const hasModels = useVenueModels().data !== undefined;
  const startTab = use(StartTab);
  useFocusEffect(
    useCallback(() => {
      let isRead = hasModels;
      const pause = new Promise((resolve) => setTimeout(resolve, READING_MS));
      Promise.all([downloadLaterScreens(), downloadMapPage(), pause]).then(
        // A transition renders in slices, between which this screen answers its taps.
        () => isRead && startTransition(() => startTab('Map')),
        // The map tries again when it opens, and says so if that fails too.
        () => undefined,
      );
      return () => void (isRead = false);
    }, [hasModels, startTab]),
  );
}
