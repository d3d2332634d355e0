import { View } from 'react-native';
import { Icon } from '../icon/Icon';
import { Label } from '../text/Label';
import { Text } from '../text/Text';
import { Touchable } from '../touchable/Touchable';

type Props = { label: string; value: string; onPress?(): void };

const ROW_CLASS = 'flex-row items-center gap-3';

export const DetailRow = ({ label, value, onPress }: Props) => {
  const content = (
    <>
      <Label className="max-w-[50%]">{label}</Label>
      <Text className="flex-1 text-right">{value}</Text>
    </>
  );
  if (!onPress) {
    return (
      <View accessible role="group" aria-label={`${label}: ${value}`} className={ROW_CLASS}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      className={`-my-2 py-2 ${ROW_CLASS}`}
      onPress={() => onPress()}
    >
      {content}
      <Icon name="next" size={18} />
    </Touchable>
  );
};
