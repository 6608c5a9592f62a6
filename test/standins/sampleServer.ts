import { SIGN_IN_CODE } from './accountRoutes';
import { createMemoryServer } from './memoryServer';
import { SAMPLE_NOW, sampleCongress } from './sampleCongress';

/** The in-memory server with the sample congress, and a clock that stands until it is set. */
export function startSampleServer() {
  let now = SAMPLE_NOW;
  const clock = { now: () => now, set: (instant: number) => void (now = instant) };
  return { ...createMemoryServer(sampleCongress, clock), clock, codeSentTo: () => SIGN_IN_CODE };
}
