import { drawSamplePhoto } from '../../dev/sample-data/draw-sample-photo';
import { buildItem } from '../../test/support/builders';
import { expect } from '../support/fixtures';
import { breakFallbackFont, getPreview, openShare, PHOTO_KEY } from '../support/share';

const LONG_NAME = 'Limited Anniversary Edition with Sandalwood, Tobacco Flower and Black Pepper';
const LONG_ITEMS = ['preshave', 'splash', 'balm', 'additionalCare', 'fragrance'].map((category) =>
  buildItem(category, LONG_NAME, { brand: 'The Northern Harbour Soap Company' }),
);

const showPreview = async (phone, options?) => {
  await openShare(phone, options);
  await expect(getPreview(phone)).toBeVisible();
};

const showGroupSheet = async (phone, options?) => {
  await showPreview(phone, { device: { tier: 'premium' }, ...options });
  await phone.tapButton('Share to a group');
  await expect(phone.getByRole('dialog', 'Share to a group')).toBeVisible();
};

export const SCENES = {
  'share-gradient': (phone) => showPreview(phone),
  'share-wide-photo': async (phone) =>
    showPreview(phone, {
      photo: await drawSamplePhoto({ width: 1600, height: 1200, tone: 'light' }),
    }),
  'share-tall-photo': async (phone) =>
    showPreview(phone, {
      photo: await drawSamplePhoto({ width: 1200, height: 1600, tone: 'dark' }),
    }),
  'share-long-names': (phone) => showPreview(phone, { extraItems: LONG_ITEMS }),
  'share-missing-photo': (phone) => showPreview(phone, { shave: { photoKey: PHOTO_KEY } }),
  'share-failed': async (phone) => {
    await breakFallbackFont(phone.page);
    await openShare(phone);
    await expect(phone.getText('The image could not be drawn')).toBeVisible();
  },
  'share-group': (phone) => showGroupSheet(phone),
  'share-group-long-names': (phone) => showGroupSheet(phone, { extraItems: LONG_ITEMS }),
};
