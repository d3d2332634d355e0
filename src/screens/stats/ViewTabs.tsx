import { View } from 'react-native';
import { Text, Touchable } from '../../components';

const VIEW_NAMES = ['Overview', 'Gear', 'Blades', 'Pairings'] as const;

export type ViewName = (typeof VIEW_NAMES)[number];

type Props = { value: ViewName; onChange(value: ViewName): void };

export const ViewTabs = ({ value, onChange }: Props) => (
  <View role="tablist" aria-label="Stats views" className="mt-1 flex-row flex-wrap">
    {VIEW_NAMES.map((name) => (
      <Touchable
        key={name}
        role="tab"
        aria-label={name}
        aria-selected={name === value}
        className={`min-w-[24%] grow px-1 items-center justify-center ${name === value ? 'border-b-4 border-mint' : 'border-b-2 border-rule pb-outline'}`}
        onPress={() => onChange(name)}
      >
        <Text tone={name === value ? 'mint' : 'sage'} uppercase>
          {name}
        </Text>
      </Touchable>
    ))}
  </View>
);
