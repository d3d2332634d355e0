import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, ErrorState, LoadingState } from '../../components';
import type { QueryState } from '../../hooks';
import { IMAGE_SIZE } from '../../share-image';
import type { ShareImage } from '../../store/share';

const ASPECT_RATIO = IMAGE_SIZE.width / IMAGE_SIZE.height;
/** Of the window's height. On a short phone, this keeps the controls below the preview in sight. */
const MAX_HEIGHT_FRACTION = 0.55;

type Props = { query: QueryState<ShareImage>; description: string };

export const ImagePreview = ({ query, description }: Props) => {
  const maxWidth = useWindowDimensions().height * MAX_HEIGHT_FRACTION * ASPECT_RATIO;

  if (query.error) {
    return (
      <ErrorState
        title="The image could not be drawn"
        message="Nothing was changed or lost."
        onRetry={query.refetch}
      />
    );
  }

  return (
    <View className="w-full self-center" style={{ maxWidth }}>
      <Card flush>
        <View style={{ aspectRatio: ASPECT_RATIO }}>
          {query.data ? (
            <Image
              source={{ uri: `data:image/jpeg;base64,${query.data.jpegBase64}` }}
              accessible
              accessibilityLabel={description}
              cachePolicy="none"
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <LoadingState label="Drawing" />
          )}
        </View>
      </Card>
    </View>
  );
};
