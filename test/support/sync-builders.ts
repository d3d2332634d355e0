import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { buildItem, buildShave } from './builders';

export const UNSET_PREFERENCES = { defaultBladeThreshold: 5, updatedAt: 0 };

const FIRST_VERSION = { updatedAt: 1_000, deletedAt: null };

export const buildItemChange = (fields = {}) => ({
  kind: 'item',
  record: buildItem('razor', 'Slant', { ...FIRST_VERSION, ...fields }),
});

export const buildShaveChange = (fields = {}) => ({
  kind: 'shave',
  record: buildShave([buildItem('razor', 'Slant')], { ...FIRST_VERSION, ...fields }),
});

export const editChange = ({ kind, record }, fields) => ({
  kind,
  record: { ...record, updatedAt: record.updatedAt + 1, ...fields },
});

export const buildSyncRequest = (changes = [], cursor = null) => ({
  cursor,
  changes,
  preferences: UNSET_PREFERENCES,
});

export const createPhotoKey = () => `${randomUUID()}.jpg`;

/** A square of noise. At an `edge` of 1,000 pixels it takes about 0.7 MB. */
export const createJpeg = async (edge = 16) => {
  const raw = { width: edge, height: edge, channels: 3 };
  const jpeg = await sharp(randomBytes(edge * edge * 3), { raw })
    .jpeg()
    .toBuffer();
  return new Uint8Array(jpeg);
};

export const toBase64 = (bytes) => bytes && Buffer.from(bytes).toString('base64');
