import type { RouteStep } from '@brassard/domain/venue/plan';
import type { MapScene } from '@brassard/map/messages';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Callout } from '~/components/Callout';
import { MapControls } from '~/components/map/MapControls';
import { MapLayout, useIsSideBySide } from '~/components/map/MapLayout';
import type { MapHandle } from '~/components/map/MapPage';
import { MapView } from '~/components/map/MapView';
import { Screen } from '~/components/Screen';
import { Loaded } from '~/screens/Loaded';
import { haptics } from '~/services/haptics';
import { useVenue, useVenueModels, type Venue } from '~/store/api/venue';
import type { Entry } from './parts/entries';
import { MapBar } from './parts/MapBar';
import { PlaceList } from './parts/PlaceList';
import { SubjectSheet } from './sheets/SubjectSheet';
import { spotlightOf } from './state/spotlight';
import { useGuide } from './state/useGuide';
import { useCamera, useOverlays } from './state/useScene';
import { useSubject } from './state/useSubject';

function VenueMap({ venue, models }: { venue: Venue; models: ReturnType<typeof useVenueModels> }) {
  const { t } = useTranslation();
  const steering = useSubject();
  const { subject } = steering;
  const guide = useGuide(venue, steering.startId, subject.kind === 'tour');
  const spotlight = useMemo(() => spotlightOf(subject, guide, t), [subject, guide, t]);
  const { level, focus, showLevel } = useCamera(subject, spotlight, guide);
  const overlays = useOverlays(subject, spotlight, guide);
  const page = useRef<MapHandle>(null);
  const isSideBySide = useIsSideBySide();
  const isCovered = !useIsFocused();
  const [query, setQuery] = useState('');
  const [hasFailed, setFailed] = useState(false);

  const canDraw = !hasFailed && !models.error;
  const isIdle = subject.kind === 'level';
  const isWalking = subject.kind === 'route' || subject.kind === 'tour';
  const isListing = isIdle && (query !== '' || isSideBySide || !canDraw);
  const sheet = { guide, spotlight, steering };
  const showStep = (step: RouteStep) => showLevel(step.level, { on: 'step', points: step.points });

  function pick({ link }: Entry) {
    setQuery('');
    steering.show({ kind: 'link', link });
  }

  function tap(place: string | null) {
    Keyboard.dismiss();
    // A stray tap must not cost someone their directions or their way back.
    if (!place) return steering.hasWayBack ? undefined : steering.close();
    haptics.tick();
    (isWalking ? steering.open : steering.swap)({ kind: 'link', link: { place } });
  }

  function retry() {
    setFailed(false);
    if (models.error) void models.refetch();
  }

  const picture = (insets: MapScene['insets']) => (
    <MapView
      {...overlays}
      ref={page}
      plan={venue.plan}
      models={models.data}
      level={level}
      focus={focus}
      insets={insets}
      isCovered={isCovered}
      onPlace={tap}
      onLevel={(next) => showLevel(next, { on: 'route' })}
      onCannotDraw={() => setFailed(true)}
    />
  );

  const apology = (
    <Callout
      title={t('map.cannotDraw.title')}
      message={t('map.cannotDraw.message')}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );

  return (
    <MapLayout
      picture={canDraw ? picture : undefined}
      panelCovers={isListing}
      isCovered={isCovered}
      controls={<MapControls levels={venue.plan.levels} level={level} onLevel={showLevel} page={page} />}
      bar={<MapBar {...sheet} query={query} onQuery={setQuery} />}
      panel={
        isListing ? (
          <PlaceList
            guide={guide}
            query={query}
            header={!canDraw && query === '' ? apology : null}
            onPick={pick}
          />
        ) : (
          <SubjectSheet key={JSON.stringify(subject)} {...sheet} level={level} onStep={showStep} />
        )
      }
    />
  );
}

export function MapScreen() {
  const { t } = useTranslation();
  const venue = useVenue();
  const models = useVenueModels();
  if (venue.data) return <VenueMap venue={venue.data} models={models} />;
  return (
    <Screen title={t('map.title')} root>
      <Loaded from={venue}>{() => null}</Loaded>
    </Screen>
  );
}
