/** An installed app has all of its code on the phone already. */
export function keepAppOffline(): void {}
