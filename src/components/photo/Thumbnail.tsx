import type { Category, Format } from '@third-pass/protocol';
import { View } from 'react-native';
import type { Color } from '../../theme/tokens';
import { LineArt } from '../line-art/LineArt';
import { Photo } from './Photo';

type Props = {
  category: Category;
  format?: Format | null;
  photoKey: string | null;
  size?: number;
  color?: Color;
};

/** A square photo, or the category's line art where there is none. */
export const Thumbnail = ({ category, format, photoKey, size = 48, color }: Props) => {
  const lineArt = <LineArt category={category} format={format} size={size} color={color} />;
  return (
    <View style={{ width: size, height: size }}>
      {photoKey ? <Photo photoKey={photoKey} fallback={lineArt} /> : lineArt}
    </View>
  );
};
