import { RefusalError } from '../../domain/errors';
import type { OutgoingFile } from '../../services/sharing/sharing';
import { attemptTask } from '../attempt-task';
import { showToast } from '../toasts';
import type { AppThunk } from '../types';

export const saveImageToLibrary =
  (file: OutgoingFile): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    if ((await services.photoLibrary.saveImage(file)) === 'saved') {
      dispatch(showToast('Saved to photos'));
      return;
    }
    const openSettings = () => dispatch(attemptTask(services.system.openSettings));
    dispatch(
      showToast('Third Pass is not allowed to save photos.', {
        tone: 'coral',
        actions: [{ label: 'Open settings', onPress: openSettings }],
      }),
    );
  };

export const savePhotoToLibrary =
  (key: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    const bytes = await services.photoFiles.readPhoto(key);
    if (!bytes) throw new RefusalError('That photo is not on this phone.');
    await dispatch(saveImageToLibrary({ name: key, mimeType: 'image/jpeg', bytes }));
  };
