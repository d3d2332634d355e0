import { useState } from 'react';
import { View } from 'react-native';
import { Checkbox, Notice, Screen } from '../../components';
import type { ShaveSummary } from '../../db/summaries';
import { useAppDispatch, useQuery, useTask } from '../../hooks';
import { describeImage } from '../../share-image';
import { saveShareImage, shareEndpoints, shareImage } from '../../store/share';
import { GroupCard } from './GroupCard';
import { ImagePreview } from './ImagePreview';

const PHOTO_NOTICES = {
  missing: 'The photo is not on this phone, so the image was drawn without it.',
  unreadable: 'The photo could not be read, so the image was drawn without it.',
};

type Props = { shave: ShaveSummary };

export const ShareContent = ({ shave }: Props) => {
  const dispatch = useAppDispatch();
  const { runTask } = useTask();
  const [showsWholePhoto, setShowsWholePhoto] = useState(false);
  const query = useQuery(shareEndpoints.getShareImage, { shave, allowsCrop: !showsWholePhoto });
  const image = query.currentData;
  const photoProblem = query.data?.photoProblem;

  const sendImage = (send: typeof shareImage, errorMessage: string) =>
    image && runTask(() => dispatch(send(image)), { errorMessage });

  return (
    <Screen
      title="Share"
      actions={[
        {
          label: 'Save to photos',
          disabled: !image,
          onPress: () => sendImage(saveShareImage, 'The image could not be saved. Try again.'),
        },
        {
          label: 'Share image',
          variant: 'primary',
          disabled: !image,
          onPress: () => sendImage(shareImage, 'The image could not be shared. Try again.'),
        },
      ]}
    >
      <View className="w-full max-w-md gap-3 self-center pt-3">
        {photoProblem && <Notice message={PHOTO_NOTICES[photoProblem]} />}
        <ImagePreview query={query} description={describeImage(shave)} />
        {shave.photoKey !== null && !photoProblem && (
          <Checkbox
            label="Show the whole photo"
            checked={showsWholePhoto}
            onChange={setShowsWholePhoto}
          />
        )}
        <GroupCard shave={shave} image={image} />
      </View>
    </Screen>
  );
};
