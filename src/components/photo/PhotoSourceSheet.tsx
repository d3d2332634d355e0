import { useState } from 'react';
import { useAppDispatch, useTask } from '../../hooks';
import type { FormRoute } from '../../navigation/routes';
import type { PhotoSource } from '../../services/photo-picker/photo-picker';
import { pickPhoto } from '../../store/photos';
import { Button } from '../button/Button';
import { Notice } from '../notice/Notice';
import { Sheet } from '../sheet/Sheet';

type Props = {
  /** The open form, to be restored if the system closes the app during the pick. */
  getForm(): FormRoute;
  onPicked(photoKey: string): void;
  onClose(): void;
};

export const PhotoSourceSheet = ({ getForm, onPicked, onClose }: Props) => {
  const dispatch = useAppDispatch();
  const { runTask } = useTask();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  const openPicker = async (source: PhotoSource) => {
    const pick = await runTask(() => dispatch(pickPhoto(source, getForm())), {
      errorMessage: 'That picture could not be read. Try another one.',
    });
    if (pick?.status === 'denied') setIsCameraDenied(true);
    if (pick?.status !== 'picked') return;
    onPicked(pick.photoKey);
    onClose();
  };

  return (
    <Sheet title="Add a photo" onClose={onClose}>
      {isCameraDenied ? (
        <Notice message="Third Pass is not allowed to use the camera. Choose a photo from your library instead." />
      ) : (
        <Button
          label="Take a photo"
          icon="camera"
          variant="primary"
          onPress={() => openPicker('camera')}
        />
      )}
      <Button
        label="Choose from library"
        variant={isCameraDenied ? 'primary' : 'outline'}
        onPress={() => openPicker('library')}
      />
    </Sheet>
  );
};
