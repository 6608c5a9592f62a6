import type { MapScene } from '@brassard/map/messages';
import { targetOf } from '../state/destination';
import { BoothSheet } from './BoothSheet';
import { DaySheet } from './DaySheet';
import { HallSheet } from './HallSheet';
import { LevelSheet } from './LevelSheet';
import { RouteSheet, type WalkProps } from './RouteSheet';
import { SavedSheet } from './SavedSheet';
import { ServiceSheet } from './ServiceSheet';
import { TourSheet } from './TourSheet';
import { UnknownSheet } from './UnknownSheet';

export function SubjectSheet({ level, onStep, ...sheet }: WalkProps & Pick<MapScene, 'level'>) {
  const { subject, close } = sheet.steering;
  const { destination } = sheet.spotlight;
  switch (subject.kind) {
    case 'level':
      return <LevelSheet {...sheet} level={level} />;
    case 'day':
      return <DaySheet {...sheet} />;
    case 'saved':
      return <SavedSheet {...sheet} />;
    case 'service':
      return <ServiceSheet {...sheet} service={subject.service} />;
    case 'tour':
      return <TourSheet {...sheet} onStep={onStep} />;
    case 'route':
      return <RouteSheet {...sheet} onStep={onStep} />;
    case 'link': {
      if (!destination) return <UnknownSheet target={targetOf(subject.link)} onDismiss={close} />;
      const Sheet = destination.firm || destination.place?.kind === 'booth' ? BoothSheet : HallSheet;
      return <Sheet {...sheet} destination={destination} />;
    }
  }
}
