import { savePhotoToLibrary } from '../store/photos';
import { useAppDispatch } from './useAppStore';
import { useTask } from './useTask';

export const useSavePhoto = () => {
  const dispatch = useAppDispatch();
  const { runTask } = useTask();
  return (photoKey: string) => runTask(() => dispatch(savePhotoToLibrary(photoKey)));
};
