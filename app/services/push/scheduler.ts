import type { PushGateway, PushPayload } from './pushGateway';

interface PlannedPush {
  at: number;
  payload: PushPayload;
}

/**
 * Gives a function that makes the pending notifications exactly those of a plan. It trusts nothing that was
 * scheduled earlier, because the system can drop alarms without saying so. Of overlapping calls, the last wins.
 */
export function createScheduler(push: PushGateway, report: (error: unknown) => void) {
  let latest: PlannedPush[];
  let queue = Promise.resolve();

  async function apply(plan: PlannedPush[]): Promise<void> {
    if (plan !== latest) return;
    await push.cancelAll().catch(report);
    for (const { at, payload } of plan) await push.schedule(at, payload).catch(report);
  }

  return (plan: PlannedPush[]): Promise<void> => {
    latest = plan;
    return (queue = queue.then(() => apply(plan)));
  };
}
