/** The app's own copies of photos, addressed by relative key because iOS moves the app's directory. */
export type PhotoFiles = {
  /** Takes over the temporary file at `sourceUri`. */
  importPhoto(key: string, sourceUri: string): Promise<void>;
  writePhoto(key: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Null when the file is missing. */
  readPhoto(key: string): Promise<Uint8Array<ArrayBuffer> | null>;
  /** Null when the file is missing. */
  getPhotoUri(key: string): Promise<string | null>;
  listPhotoKeys(): Promise<string[]>;
  deletePhoto(key: string): Promise<void>;
};
