import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../icon/Icon';
import { Text, type TextTone } from '../text/Text';
import { Touchable } from '../touchable/Touchable';

type Props = {
  label: string;
  detail?: string;
  tone?: TextTone;
  leading?: ReactNode;
  /** Set when the row is one option of a choice. Otherwise the row leads somewhere. */
  selected?: boolean;
  onPress(): void;
};

/** A row of a sheet's menu or list. */
export const MenuRow = ({ label, detail, tone = 'foam', leading, selected, onPress }: Props) => (
  <Touchable
    role={selected === undefined ? 'button' : 'checkbox'}
    aria-label={detail ? `${label}, ${detail}` : label}
    aria-checked={selected}
    className="flex-row items-center gap-3 border-b-2 border-rule py-2.5"
    onPress={() => onPress()}
  >
    {leading}
    <View className="flex-1">
      <Text size="action" tone={selected ? 'mint' : tone} numberOfLines={2}>
        {label}
      </Text>
      {detail ? (
        <Text tone="sage" size="small" numberOfLines={2}>
          {detail}
        </Text>
      ) : null}
    </View>
    {selected === undefined && <Icon name="next" size={18} />}
    {selected && <Icon name="check" />}
  </Touchable>
);
