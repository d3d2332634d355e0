import type { FeedCard } from '@third-pass/protocol';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Label, LineArt, Text } from '../../../components';
import { useAppNavigation } from '../../../hooks';

const KINDS = {
  product: { label: 'Product', art: 'splash' },
  video: { label: 'Video', art: 'razor' },
} as const;

type Props = { card: FeedCard };

export const FeedTile = ({ card: { kind, title, imageUrl, targetUrl } }: Props) => {
  const navigation = useAppNavigation();
  const [isImageLoaded, setIsImageLoaded] = useState(false);
  const { label, art } = KINDS[kind];
  return (
    <Card
      flush
      accessibilityLabel={`${label}: ${title}`}
      className="grow"
      onPress={() => navigation.navigate('Browser', { url: targetUrl, title: label })}
    >
      <View className="aspect-video w-full items-center justify-center bg-rule/40">
        {!isImageLoaded && <LineArt category={art} size={48} />}
        <Image
          source={{ uri: imageUrl }}
          accessibilityLabel=""
          contentFit="cover"
          style={StyleSheet.absoluteFill}
          onLoad={() => setIsImageLoaded(true)}
        />
      </View>
      <View className="p-2">
        <Label>{label}</Label>
        <Text numberOfLines={3}>{title}</Text>
      </View>
    </Card>
  );
};
