/** Hermes, and a browser on plain HTTP, lack `crypto.randomUUID`, which ical-generator calls for every event. */
export function provideRandomUuid(newId: () => string): void {
  const host: { crypto?: { randomUUID?: () => string } } = globalThis;
  host.crypto ??= {};
  host.crypto.randomUUID ??= newId;
}
