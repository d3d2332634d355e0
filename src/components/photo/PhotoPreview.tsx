import { useAppNavigation } from '../../hooks';
import { Card } from '../card/Card';
import { MissingPhoto } from './MissingPhoto';
import { Photo } from './Photo';

type Props = { photoKey: string };

/** A framed photo that opens full screen. */
export const PhotoPreview = ({ photoKey }: Props) => {
  const navigation = useAppNavigation();
  return (
    <Card
      flush
      accessibilityLabel="View photo"
      className="aspect-[4/3] w-full"
      onPress={() => navigation.push('PhotoViewer', { photoKey })}
    >
      <Photo photoKey={photoKey} fallback={<MissingPhoto />} />
    </Card>
  );
};
