import { dotted } from '@brassard/domain/text/dotted';
import { firmsByPlace, mainStandsOf } from '@brassard/domain/venue/guide';
import type { RouteStep } from '@brassard/domain/venue/plan';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { ListRow } from '~/components/ListRow';
import { MapSheet } from '~/components/map/MapSheet';
import { stepWords } from '~/components/map/routeWords';
import { SheetHeader } from '~/components/map/SheetHeader';
import { Column } from '~/components/Stack';
import { VisitedButton } from '~/screens/exhibitors/parts/VisitedButton';
import { useVisits } from '~/store/api/exhibitors';
import { RouteSheet, type WalkProps } from './RouteSheet';

/** The walk round the saved booths. It shows the next stop, and moves on as each is ticked off. */
export function TourSheet(walk: WalkProps) {
  const { t } = useTranslation();
  const visits = useVisits();
  const { route, title } = walk.spotlight;
  const stops = route && 'stops' in route ? route.stops : [];
  const wanted = mainStandsOf(walk.guide.tourFirms, walk.guide.links);
  const firmsOn = firmsByPlace(wanted);
  const leftOut = wanted.filter(({ place }) => !place || !stops.includes(place)).length;
  const firmsAt = (step: RouteStep) => (step.kind === 'arrive' && firmsOn.get(step.place)) || [];
  const nextStop = route?.steps.findIndex((step) => firmsAt(step).some(({ id }) => !visits.get(id)?.visited));
  const isDone = nextStop === -1;

  const stop = (step: RouteStep) =>
    step.kind === 'arrive' ? (
      <Column>
        {firmsAt(step).map((firm) => (
          <ListRow
            key={firm.id}
            title={firm.name}
            detail={dotted(
              t('map.tour.stop', { number: stops.indexOf(step.place) + 1 }),
              stepWords(t, step).title,
            )}
            trailing={<VisitedButton firm={firm} />}
          />
        ))}
      </Column>
    ) : undefined;

  if (firmsOn.size === 0) {
    return (
      <MapSheet header={<SheetHeader title={title} />} onDismiss={walk.steering.close}>
        <Callout message={t('map.tour.none')} />
      </MapSheet>
    );
  }
  return (
    <RouteSheet
      {...walk}
      detail={dotted(t('map.tour.stops', { count: stops.length }), isDone && t('map.tour.done'))}
      firstStep={route && isDone ? route.steps.length - 1 : nextStop}
      renderStep={stop}
    >
      {leftOut > 0 && <Callout tone="amber" message={t('map.tour.leftOut', { count: leftOut })} />}
    </RouteSheet>
  );
}
