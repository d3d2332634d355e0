import { z } from 'zod';
import type { FormRoute } from '../../navigation/routes';
import { defineStoredValue } from '../../services/key-value/key-value';
import type { PhotoSource, PickResult } from '../../services/photo-picker/photo-picker';
import type { Services } from '../../services/services';
import type { AppThunk } from '../types';

// Android may destroy the app while the camera is open, so the form is stored for that time.
export const interruptedForm = defineStoredValue(
  'interruptedForm',
  z.custom<FormRoute>().optional(),
);

const storePick = async ({ createId, photoFiles }: Services, result: PickResult) => {
  if (result.status !== 'picked') return result;
  const photoKey = `${createId()}.jpg`;
  await photoFiles.importPhoto(photoKey, result.uri);
  return { status: result.status, photoKey };
};

export const pickPhoto =
  (source: PhotoSource, form: FormRoute): AppThunk<ReturnType<typeof storePick>> =>
  async (_dispatch, _getState, { services }) => {
    interruptedForm.write(services.keyValue, form);
    try {
      return await storePick(services, await services.photoPicker.pickPhoto(source));
    } finally {
      interruptedForm.remove(services.keyValue);
    }
  };

/** The form that was open when the app was destroyed during a pick, with the photo if one was taken. */
export const takeInterruptedForm =
  (): AppThunk<Promise<FormRoute | undefined>> =>
  async (_dispatch, _getState, { services }) => {
    const form = interruptedForm.read(services.keyValue);
    if (!form) return undefined;
    interruptedForm.remove(services.keyValue);
    try {
      const pick = await storePick(services, await services.photoPicker.getInterruptedPick());
      if (pick.status === 'picked' && form.params.draft) form.params.draft.photoKey = pick.photoKey;
    } catch (error) {
      services.system.logError(error);
    }
    return form;
  };
