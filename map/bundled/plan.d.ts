import type { VenuePlan } from '@brassard/domain/venue/plan';

declare const plan: VenuePlan;
export default plan;
