export const MAX_PHOTO_EDGE = 2048;

export type PhotoSource = 'camera' | 'library';

/** `uri` is a temporary, upright JPEG without metadata, at most `MAX_PHOTO_EDGE` pixels a side. */
export type PickResult = { status: 'picked'; uri: string } | { status: 'cancelled' | 'denied' };

export type PhotoPicker = {
  pickPhoto(source: PhotoSource): Promise<PickResult>;
  /** The result of a pick during which Android destroyed the app. */
  getInterruptedPick(): Promise<PickResult>;
};
