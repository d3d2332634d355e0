/** `name` carries the extension, from which iOS takes the file's type. */
export type OutgoingFile = { name: string; mimeType: string; bytes: Uint8Array<ArrayBuffer> };

export type Sharing = {
  /** Opens the system share sheet. The system does not reveal whether the user went on to share. */
  shareFile(file: OutgoingFile): Promise<void>;
};
