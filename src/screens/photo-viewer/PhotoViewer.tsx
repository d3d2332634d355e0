import { MissingPhoto, Photo, Screen } from '../../components';
import { useSavePhoto } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';

export const PhotoViewer = ({ route }: ScreenProps<'PhotoViewer'>) => {
  const savePhoto = useSavePhoto();
  const { photoKey } = route.params;
  return (
    <Screen
      title="Photo"
      hasOwnList
      actions={[
        { label: 'Save to photos', variant: 'primary', onPress: () => savePhoto(photoKey) },
      ]}
    >
      <Photo
        photoKey={photoKey}
        label="Your photo"
        contentFit="contain"
        fallback={<MissingPhoto />}
      />
    </Screen>
  );
};
