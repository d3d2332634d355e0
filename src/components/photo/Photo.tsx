import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { photoEndpoints } from '../../store/photos';

type Props = {
  photoKey: string;
  /** Describes the photo to screen readers; empty where the text beside it already does. */
  label?: string;
  contentFit?: ImageContentFit;
  /** Shown when the file is missing or cannot be decoded. */
  fallback: ReactNode;
};

/** Fills its parent with a stored photo. */
export const Photo = ({ photoKey, label = '', contentFit = 'cover', fallback }: Props) => {
  // `currentData`, because a recycled list row must not show its previous photo.
  const { currentData: uri, isError } = photoEndpoints.getPhotoUri.useQuery(photoKey);
  const [unreadableUri, setUnreadableUri] = useState<string | null>(null);

  if (isError || uri === null || uri === unreadableUri) return fallback;
  if (uri === undefined) return null;
  return (
    <Image
      source={{ uri }}
      accessible={label !== ''}
      accessibilityLabel={label}
      recyclingKey={photoKey}
      contentFit={contentFit}
      style={StyleSheet.absoluteFill}
      onError={() => setUnreadableUri(uri)}
    />
  );
};
