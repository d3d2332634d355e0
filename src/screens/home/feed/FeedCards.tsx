import { View } from 'react-native';
import { Text } from '../../../components';
import { useDayFormat } from '../../../hooks';
import type { FeedCache } from '../../../validation/feed-cache';
import { FeedMessage } from './FeedMessage';
import { FeedTile } from './FeedTile';

type Props = { cache: FeedCache };

export const FeedCards = ({ cache: { cards, fetchedAt } }: Props) => {
  const formatDay = useDayFormat();
  return (
    <>
      {cards.length === 0 ? (
        <FeedMessage title="Nothing new yet" message="Look again tomorrow." />
      ) : (
        <View className="-m-1 flex-row flex-wrap">
          {cards.map((card) => (
            <View key={card.id} className="w-1/2 p-1">
              <FeedTile card={card} />
            </View>
          ))}
        </View>
      )}
      <Text tone="sage" size="small">
        Last updated {formatDay(fetchedAt)}
      </Text>
    </>
  );
};
