import type { Spotlight } from '../state/spotlight';
import type { Guide } from '../state/useGuide';
import type { Steering } from '../state/useSubject';

export interface SheetProps {
  guide: Guide;
  spotlight: Spotlight;
  steering: Steering;
}
