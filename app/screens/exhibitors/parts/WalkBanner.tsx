import type { Exhibitor } from '@brassard/domain/exhibitors/schemas';
import { dotted } from '@brassard/domain/text/dotted';
import { mainStandsOf } from '@brassard/domain/venue/guide';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '~/components/Card';
import { Icon } from '~/components/Icon';
import { Column } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { useGo } from '~/navigation/hooks';
import { useFirmsToVisit } from '~/store/api/exhibitors';
import { useRouter, useVenue } from '~/store/api/venue';
import { useWalkStart } from '~/store/api/whereabouts';
import { space } from '~/theme';

/** A longer walk is left for the map to work out, so that each bookmark stays instant. */
const MEASURED_UP_TO = 12;
const NO_FIRMS: Exhibitor[] = [];

/** Worked out after the list is drawn. */
function useWalk(toVisit: Exhibitor[]) {
  const firms = useDeferredValue(toVisit, NO_FIRMS);
  const venue = useVenue().data;
  const router = useRouter();
  const start = useWalkStart(venue);
  return useMemo(() => {
    if (!venue || !start || firms.length === 0 || firms.length > MEASURED_UP_TO) return null;
    const stops = mainStandsOf(firms, venue.links).flatMap(({ place }) => place ?? []);
    return router?.tour(start, stops);
  }, [firms, venue, router, start]);
}

function Banner({ toVisit }: { toVisit: Exhibitor[] }) {
  const { t } = useTranslation();
  const go = useGo();
  const walk = useWalk(toVisit);
  return (
    <Card tone="navy" onPress={() => go('Map', { tour: 'saved' })} style={styles.banner}>
      <Icon name="map-marker-path" colour="navy" />
      <Column grow>
        <Txt size="small" weight="bold" colour="navy">
          {t('exhibitors.walk.title')}
        </Txt>
        <Txt size="caption" colour="navy">
          {dotted(
            t('exhibitors.walk.left', { count: toVisit.length }),
            walk && t('exhibitors.walk.length', { minutes: walk.minutes }),
          )}
        </Txt>
      </Column>
      <Icon name="chevron-right" colour="navy" />
    </Card>
  );
}

export function WalkBanner() {
  const toVisit = useFirmsToVisit();
  return toVisit.length > 0 && <Banner toVisit={toVisit} />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    marginTop: space.xs,
  },
});
