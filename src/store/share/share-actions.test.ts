import { createTestServices } from '../../../test/support/test-services';
import { PremiumRequiredError } from '../../domain/tier';
import { openStore } from '../open-store';
import { purchasePremium } from '../premium';
import { copyPost, saveShareImage, shareImage, shareToGroup } from './share-actions';

const BYTES = [0xff, 0xd8, 0x00, 0x80];
const image = {
  fileName: 'shave-2027-01-08.jpg',
  jpegBase64: Buffer.from(BYTES).toString('base64'),
  photoProblem: null,
};

let services;
let store;
let closeStore;

beforeEach(async () => {
  services = createTestServices();
  ({ store, close: closeStore } = await openStore(services));
});

afterEach(() => closeStore());

describe('a free user', () => {
  test('shares the image as a JPEG file', async () => {
    await store.dispatch(shareImage(image));
    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      name: 'shave-2027-01-08.jpg',
      mimeType: 'image/jpeg',
      bytes: new Uint8Array(BYTES),
    });
  });

  test('saves the image to photos', async () => {
    await store.dispatch(saveShareImage(image));
    expect(services.device.getState().savedImageNames).toEqual(['shave-2027-01-08.jpg']);
  });

  test.each([
    ['copyPost', copyPost('Post')],
    ['shareToGroup', shareToGroup('Post', image)],
  ])('is refused by %s, and nothing leaves the app', async (_name, action) => {
    await expect(store.dispatch(action)).rejects.toThrow(PremiumRequiredError);
    expect(services.clipboard.copyText).not.toHaveBeenCalled();
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
  });
});

describe('a premium user who shares to a group', () => {
  beforeEach(() => store.dispatch(purchasePremium()));

  test('gets the text on the clipboard and the image in the share sheet', async () => {
    await store.dispatch(shareToGroup('Post', image));
    expect(services.clipboard.copyText).toHaveBeenCalledWith('Post');
    expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  test('gets no share sheet when copying fails', async () => {
    services.clipboard.copyText.mockRejectedValue(new Error('Clipboard unavailable'));
    await expect(store.dispatch(shareToGroup('Post', image))).rejects.toThrow(
      'Clipboard unavailable',
    );
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
  });
});
