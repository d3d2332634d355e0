import type { Category } from '@third-pass/protocol';
import { View } from 'react-native';
import { LineArt, Text } from '../../components';
import type { Capability } from '../../domain/tier';
import { describeLimit } from './describe-limit';

const BACKDROP_ART: Category[] = ['bowl', 'brush', 'splash', 'soap', 'razor'];

type Props = { capability: Capability | null };

/** A shelf of gear over the limit that was met. */
export const LimitHero = ({ capability }: Props) => {
  const { art, headline, explanation } = describeLimit(capability);
  const backdrop = BACKDROP_ART.filter((category) => category !== art).map((category) => (
    <LineArt key={category} category={category} size={48} color="edge" />
  ));
  return (
    <View className="gap-1">
      <View className="mb-2 flex-row items-end justify-evenly border-b-2 border-edge">
        {backdrop.slice(0, 2)}
        <LineArt category={art} size={80} />
        {backdrop.slice(2, 4)}
      </View>
      <Text size="figure" className="text-center">
        {headline}
      </Text>
      <Text tone="sage" className="text-center">
        {explanation}
      </Text>
    </View>
  );
};
