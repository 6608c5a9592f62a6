export const readUri = async (uri: string): Promise<Uint8Array<ArrayBuffer>> =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer());
