export { FloorPlanScreen } from './FloorPlanScreen';
export { PlaceLinksScreen } from './PlaceLinksScreen';
