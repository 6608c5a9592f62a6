import { firmsByPlace, standsOf } from '@brassard/domain/venue/guide';
import type { RouteStep } from '@brassard/domain/venue/plan';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { ListRow } from '~/components/ListRow';
import { MapSheet } from '~/components/map/MapSheet';
import { routeLength, stepWords } from '~/components/map/routeWords';
import { SheetHeader } from '~/components/map/SheetHeader';
import { Column } from '~/components/Stack';
import { useLocalValue } from '~/store/hooks';
import { stepFreeChoice } from '~/store/preferences';
import { RouteEnds, StepFreeChip } from '../parts/RouteEnds';
import { TourStop } from '../parts/TourStop';
import type { SheetProps } from './sheetProps';

/** The written steps to one place, or round the saved booths. Pressing a step shows its level. */
export function RouteSheet({
  guide,
  spotlight,
  steering,
  onLevel,
}: SheetProps & { onLevel(level: number): void }) {
  const { t } = useTranslation();
  const [stepFree] = useLocalValue(stepFreeChoice);
  const { route, pin } = spotlight;
  const stops = route && 'stops' in route ? route.stops : [];
  const isTour = steering.subject.kind === 'tour';
  const wanted = isTour ? standsOf(guide.tourFirms, guide.links) : [];
  const firmsAt = firmsByPlace(wanted);
  const leftOut = wanted.filter(({ place }) => !place || !stops.includes(place)).length;

  function whyNone(): string {
    if (guide.provisional) return t('map.provisional');
    if (isTour && firmsAt.size === 0) return t('map.tour.done');
    return t(stepFree ? 'map.route.noneStepFree' : 'map.route.noneAtAll');
  }

  const row = (step: RouteStep) => (
    <Column>
      <ListRow
        {...stepWords(t, step)}
        tone={step.kind === 'arrive' ? 'plum' : 'navy'}
        trailing={false}
        onPress={() => onLevel(step.level)}
      />
      {step.kind === 'arrive' &&
        firmsAt
          .get(step.place)
          ?.map((firm) => <TourStop key={firm.id} firm={firm} number={stops.indexOf(step.place) + 1} />)}
    </Column>
  );

  return (
    <MapSheet
      header={
        <SheetHeader
          title={route ? routeLength(t, route) : t('map.route.none')}
          detail={stops.length > 0 ? t('map.tour.stops', { count: stops.length }) : undefined}
          trailing={guide.router && <StepFreeChip />}
        />
      }
      rows={route?.steps}
      renderRow={row}
      peek={1}
      moreLabel={t('map.route.steps', { count: route?.steps.length ?? 0 })}
      onDismiss={steering.close}
    >
      {guide.router && <RouteEnds guide={guide} steering={steering} to={pin?.place} />}
      {!route && <Callout tone="amber" message={whyNone()} />}
      {route && leftOut > 0 && <Callout tone="amber" message={t('map.tour.leftOut', { count: leftOut })} />}
    </MapSheet>
  );
}
