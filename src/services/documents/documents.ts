/** `size` is in bytes, and known before the content is read. */
export type PickedDocument = { name: string; size: number; readBytes(): Promise<Uint8Array> };

export type Documents = {
  /** Null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
};
