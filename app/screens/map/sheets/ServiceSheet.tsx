import type { Service } from '@brassard/domain/venue/plan';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MapSheet } from '~/components/map/MapSheet';
import { routeLength } from '~/components/map/routeWords';
import { SheetHeader } from '~/components/map/SheetHeader';
import { Tag } from '~/components/Tag';
import { placeEntry } from '../parts/entries';
import { EntryRow } from '../parts/EntryRow';
import { RouteEnds, StepFreeChip } from '../parts/RouteEnds';
import type { SheetProps } from './sheetProps';

/** Every place that offers a service, the nearest first. */
export function ServiceSheet({ guide, spotlight, steering, service }: SheetProps & { service: Service }) {
  const { t } = useTranslation();
  const { plan, router, start } = guide;
  const nearest = spotlight.route?.to;

  const offers = useMemo(
    () =>
      plan.places
        .filter((place) => place.service === service)
        .map((place) => {
          const route = start && router?.route(start, place);
          return { place, route, rank: place === nearest ? -1 : (route?.minutes ?? Number.MAX_VALUE) };
        })
        .sort((a, b) => a.rank - b.rank || (a.route?.metres ?? 0) - (b.route?.metres ?? 0)),
    [plan, service, router, start, nearest],
  );

  return (
    <MapSheet
      header={
        <SheetHeader
          title={router ? t('map.nearestFirst') : spotlight.title}
          trailing={router && <StepFreeChip />}
        />
      }
      rows={offers}
      peek={router ? 1 : 2}
      renderRow={({ place, route }) => (
        <EntryRow
          entry={placeEntry(t, place, guide)}
          trailing={route && <Tag tone="navy" icon="walk" label={routeLength(t, route)} />}
          onPick={({ link }) =>
            steering.open(route ? { kind: 'route', toId: place.id } : { kind: 'link', link })
          }
        />
      )}
      onDismiss={steering.close}
    >
      {router && <RouteEnds guide={guide} steering={steering} />}
    </MapSheet>
  );
}
