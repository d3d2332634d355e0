import { assertAllowed, type Capability } from '../../domain/tier';
import { defineStoredValue } from '../../services/key-value/key-value';
import type { OutgoingFile } from '../../services/sharing/sharing';
import { postFormatSchema } from '../../validation/post-format';
import { saveImageToLibrary } from '../photos';
import { selectTier } from '../premium';
import { showToast } from '../toasts';
import type { AppThunk } from '../types';
import type { ShareImage } from './share-endpoints';

export const GROUP_SHARING: Capability = { name: 'groupSharing' };

export const storedPostFormat = defineStoredValue('postFormat', postFormatSchema);

const toFile = ({ fileName, jpegBase64 }: ShareImage): OutgoingFile => ({
  name: fileName,
  mimeType: 'image/jpeg',
  bytes: Uint8Array.from(atob(jpegBase64), (character) => character.charCodeAt(0)),
});

export const shareImage =
  (image: ShareImage): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { services }) =>
    services.sharing.shareFile(toFile(image));

export const saveShareImage = (image: ShareImage) => saveImageToLibrary(toFile(image));

export const copyPost =
  (text: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services }) => {
    assertAllowed(selectTier(getState()), GROUP_SHARING);
    await services.clipboard.copyText(text);
    dispatch(showToast('Text copied. Paste it beside the image.'));
  };

/** The system share sheet takes a file and no text, so `text` travels by the clipboard. */
export const shareToGroup =
  (text: string, image: ShareImage): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await dispatch(copyPost(text));
    await dispatch(shareImage(image));
  };
