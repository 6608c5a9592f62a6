export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array<ArrayBuffer>>;
}
