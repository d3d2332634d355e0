import { View } from 'react-native';
import { Icon } from '../icon/Icon';
import { Text, type TextTone } from '../text/Text';
import { Touchable } from '../touchable/Touchable';

type Props = {
  label: string;
  value?: string;
  valueTone?: TextTone;
  /** Ends the branch's vertical line at this row. */
  isLast?: boolean;
  onPress?(): void;
};

const ROW_CLASS = 'flex-row items-center gap-2';

export const TreeRow = ({ label, value, valueTone = 'mint', isLast, onPress }: Props) => {
  const accessibilityLabel = value === undefined ? label : `${label}: ${value}`;
  const content = (
    <>
      <View className="ml-1 w-5 justify-center self-stretch">
        <View className={`absolute top-0 w-outline bg-sage ${isLast ? 'h-1/2' : 'h-full'}`} />
        <View className="h-outline bg-sage" />
      </View>
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-2 py-3">
        <Text>{label}</Text>
        {value !== undefined && (
          <Text tone={valueTone} uppercase>
            [{value}]
          </Text>
        )}
      </View>
      {value === undefined && <Icon name="next" size={18} />}
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="group" aria-label={accessibilityLabel} className={ROW_CLASS}>
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-label={accessibilityLabel} className={ROW_CLASS} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
};
