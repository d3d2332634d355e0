import { View } from 'react-native';
import { Card, ItemThumbnail, Label, Stars, Text, TextButton } from '../../components';
import type { ItemDetailData } from '../../db/items/item-detail';
import { describeArchived } from '../../domain/labels';
import { useAppNavigation, useSavePhoto } from '../../hooks';

/** A longer name would take most of the screen at the title size. */
const MAX_TITLE_LENGTH = 24;

type Props = { item: ItemDetailData['item'] };

export const ItemHeading = ({ item }: Props) => {
  const navigation = useAppNavigation();
  const savePhoto = useSavePhoto();
  const { imageKey } = item;

  return (
    <View className="flex-row items-center gap-gutter pb-2 pt-3">
      <Card
        flush
        accessibilityLabel="View photo"
        className="h-28 w-28 items-center justify-center"
        onPress={
          imageKey ? () => navigation.push('PhotoViewer', { photoKey: imageKey }) : undefined
        }
      >
        <ItemThumbnail item={item} size={imageKey ? 108 : 88} />
      </Card>
      <View className="flex-1 items-start">
        {item.brand !== '' && (
          <Text tone="sage" className="max-w-full">
            {item.brand}
          </Text>
        )}
        <Text
          role="heading"
          size={item.name.length > MAX_TITLE_LENGTH ? 'name' : 'figure'}
          className="max-w-full"
        >
          {item.name}
        </Text>
        {item.rating === null ? <Label>Not rated</Label> : <Stars rating={item.rating} size={22} />}
        {item.status === 'archived' && (
          <Label tone="amber">{describeArchived(item.archiveReason)}</Label>
        )}
        {imageKey !== null && (
          <TextButton label="Save to photos" onPress={() => savePhoto(imageKey)} />
        )}
      </View>
    </View>
  );
};
