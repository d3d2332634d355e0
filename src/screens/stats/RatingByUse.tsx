import { MAX_RATING } from '@third-pass/protocol';
import { useState } from 'react';
import { View } from 'react-native';
import { Section, Text } from '../../components';
import type { BladeCurve } from '../../db/stats';
import { formatItemName } from '../../domain/items';
import { hasEnoughRatings, MIN_RATED_SHAVES } from '../../domain/stats/ratings';
import { formatCount } from '../../utils/format';
import { BladeSheet } from './BladeSheet';
import { BarChart } from './charts/BarChart';
import { toUseBar } from './charts/bars';
import { ThresholdOffer } from './ThresholdOffer';

const TITLE = 'Rating by blade use';
const NO_DROP_MESSAGE = 'No clear drop in ratings so far.';
const TOO_FEW_MESSAGE = `Suggesting when to change takes ${MIN_RATED_SHAVES} rated shaves at each use number.`;

type Props = { curves: BladeCurve[]; bladeId: string | null; onBladeChange(bladeId: string): void };

export const RatingByUse = ({ curves, bladeId, onBladeChange }: Props) => {
  const [isChoosing, setIsChoosing] = useState(false);
  const curve = curves.find(({ blade }) => blade.id === bladeId) ?? curves[0];
  if (!curve) {
    return (
      <Section title={TITLE}>
        <Text tone="sage">Rate your shaves to see how many good ones a blade gives you.</Text>
      </Section>
    );
  }

  const { blade, ranges, lastGoodUse, ratedCount, hasComparableUses } = curve;
  const bladeName = formatItemName(blade);
  const action = curves.length > 1 && {
    label: 'Others',
    accessibilityLabel: 'Other blades',
    hasArrow: true,
    onPress: () => setIsChoosing(true),
  };
  return (
    <Section title={TITLE} action={action}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text numberOfLines={2} className="shrink">
          {bladeName}
        </Text>
        <Text tone="sage" size="small">
          {formatCount(ratedCount, 'rated shave')}
        </Text>
      </View>
      <BarChart
        title={`${TITLE}, ${bladeName}`}
        bars={ranges.map((range) => toUseBar(range, lastGoodUse))}
        maxValue={MAX_RATING}
      />
      {!ranges.every(hasEnoughRatings) && (
        <Text tone="sage" size="small">
          * Not enough data: under {MIN_RATED_SHAVES} rated shaves
        </Text>
      )}
      {lastGoodUse === null ? (
        <Text tone="sage">{hasComparableUses ? NO_DROP_MESSAGE : TOO_FEW_MESSAGE}</Text>
      ) : (
        <ThresholdOffer blade={blade} lastGoodUse={lastGoodUse} />
      )}
      {isChoosing && (
        <BladeSheet
          curves={curves}
          bladeId={blade.id}
          onChange={onBladeChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Section>
  );
};
