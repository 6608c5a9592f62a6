import type { BuiltVenue } from '@brassard/domain/venue/plan';

declare const models: BuiltVenue['models'];
export default models;
