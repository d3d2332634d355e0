import type { Category } from '@third-pass/protocol';
import { View } from 'react-native';
import { Card, Icon, Label, LineArt, Section, Text, Touchable } from '../../components';
import { SegmentedBar } from './charts/SegmentedBar';

/** An emblem without an axis or figures, so that it cannot be mistaken for the user's data. */
const EMBLEM_BAR_HEIGHTS = [16, 28, 22, 40, 52, 34, 46, 58, 40, 28, 34, 22];

const FEATURES: { art: Category; title: string; detail: string }[] = [
  {
    art: 'blade',
    title: 'When to change a blade',
    detail: 'How long each blade lasts you, and the use after which your ratings drop.',
  },
  {
    art: 'razor',
    title: 'What gives your best shaves',
    detail: 'An average rating for every item, and your best razor and blade pairings.',
  },
  {
    art: 'soap',
    title: 'Most used and least used',
    detail: 'Your go-to hardware and software, and what has sat on the shelf.',
  },
  {
    art: 'brush',
    title: 'Shaves per month',
    detail: 'For head, face or body, as far back as your log goes.',
  },
];

type Props = { onUpgrade(): void };

/** What a free user sees in place of Stats. */
export const StatsOffer = ({ onUpgrade }: Props) => (
  <>
    <Card className="mt-gutter gap-2">
      <View className="flex-row items-center gap-1">
        <Icon name="locked" size={18} />
        <Label tone="mint" className="flex-1">
          Part of Premium
        </Label>
      </View>
      <Text role="heading" size="figure">
        See what works
      </Text>
      <View className="flex-row items-end gap-1">
        {EMBLEM_BAR_HEIGHTS.map((height, index) => (
          <View key={index} className="flex-1">
            <SegmentedBar height={height} color="edge" />
          </View>
        ))}
      </View>
      <Text tone="sage">Stats reads your whole log, so every shave you log now will count.</Text>
    </Card>
    <Section title="What Stats shows">
      {FEATURES.map(({ art, title, detail }) => (
        <Touchable
          key={title}
          aria-label={`${title}. ${detail} Needs Premium.`}
          className="flex-row items-center gap-3 pb-2"
          onPress={() => onUpgrade()}
        >
          <LineArt category={art} size={48} />
          <View className="flex-1">
            <Text size="action">{title}</Text>
            <Text tone="sage" size="small">
              {detail}
            </Text>
          </View>
          <Icon name="locked" color="sage" size={18} />
        </Touchable>
      ))}
    </Section>
  </>
);
