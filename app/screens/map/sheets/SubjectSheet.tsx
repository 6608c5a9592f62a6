import type { MapScene } from '@brassard/map/messages';
import { targetOf } from '../state/destination';
import { BoothSheet } from './BoothSheet';
import { DaySheet } from './DaySheet';
import { HallSheet } from './HallSheet';
import { LevelSheet } from './LevelSheet';
import { RouteSheet } from './RouteSheet';
import { SavedSheet } from './SavedSheet';
import { ServiceSheet } from './ServiceSheet';
import type { SheetProps } from './sheetProps';
import { UnknownSheet } from './UnknownSheet';

interface SubjectSheetProps extends SheetProps, Pick<MapScene, 'level'> {
  onLevel(level: number): void;
}

export function SubjectSheet({ level, onLevel, ...sheet }: SubjectSheetProps) {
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
    case 'route':
    case 'tour':
      return <RouteSheet {...sheet} onLevel={onLevel} />;
    case 'link': {
      if (!destination) return <UnknownSheet target={targetOf(subject.link)} onDismiss={close} />;
      const Sheet = destination.firm || destination.place?.kind === 'booth' ? BoothSheet : HallSheet;
      return <Sheet {...sheet} destination={destination} />;
    }
  }
}
