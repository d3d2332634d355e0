import { View } from 'react-native';
import { Card, Icon, Label, Text } from '../../components';
import { FREE_ITEMS_PER_CATEGORY, FREE_SHAVES, type Capability } from '../../domain/tier';

const BENEFITS: { name: Capability['name']; label: string; freeLimit?: number }[] = [
  { name: 'addShaves', label: 'Logged shaves', freeLimit: FREE_SHAVES },
  { name: 'addItems', label: 'Items per category', freeLimit: FREE_ITEMS_PER_CATEGORY },
  { name: 'stats', label: 'Usage stats' },
  { name: 'randomize', label: 'Randomized shaves' },
  { name: 'itemImages', label: 'Photos of gear' },
  { name: 'groupSharing', label: 'Sharing to groups' },
];

const ROW_CLASS = 'flex-row items-center px-2 py-1';
const FREE_COLUMN_CLASS = 'w-[16%] items-center';
const PREMIUM_COLUMN_CLASS = 'w-[27%] items-center';

type Props = { highlightedName?: Capability['name'] };

export const BenefitTable = ({ highlightedName }: Props) => (
  <Card flush>
    <View aria-hidden className={`border-b-2 border-rule ${ROW_CLASS}`}>
      <Label className="flex-1">What you get</Label>
      <View className={FREE_COLUMN_CLASS}>
        <Label numberOfLines={1} adjustsFontSizeToFit>
          Free
        </Label>
      </View>
      <View className={PREMIUM_COLUMN_CLASS}>
        <Label tone="mint" numberOfLines={1} adjustsFontSizeToFit>
          Premium
        </Label>
      </View>
    </View>
    {BENEFITS.map(({ name, label, freeLimit }) => {
      const isHighlighted = name === highlightedName;
      const freeTone = isHighlighted ? 'ground' : 'sage';
      const premiumTone = isHighlighted ? 'ground' : 'mint';
      return (
        <View
          key={name}
          accessible
          role="group"
          aria-label={`${label}: ${freeLimit ? `${freeLimit} free, no limit with Premium` : 'Premium only'}`}
          className={`${ROW_CLASS} ${isHighlighted ? 'bg-mint' : ''}`}
        >
          <Text tone={isHighlighted ? 'ground' : 'foam'} className="flex-1">
            {label}
          </Text>
          <View className={FREE_COLUMN_CLASS}>
            {freeLimit ? (
              <Text tone={freeTone}>{freeLimit}</Text>
            ) : (
              <Icon name="minus" color={freeTone} size={20} />
            )}
          </View>
          <View className={PREMIUM_COLUMN_CLASS}>
            {freeLimit ? (
              <Text tone={premiumTone} className="text-center">
                No limit
              </Text>
            ) : (
              <Icon name="check" color={premiumTone} size={20} />
            )}
          </View>
        </View>
      );
    })}
  </Card>
);
