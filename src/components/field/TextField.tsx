import { useState } from 'react';
import { View } from 'react-native';
import { formatNumber } from '../../utils/format';
import { Icon } from '../icon/Icon';
import { Field } from './Field';
import { Input, type InputProps } from './Input';

/** The share of `characterLimit` from which the count is shown. */
const COUNTER_FROM = 0.7;

type Props = Omit<InputProps, 'value' | 'onBlur' | 'onFocus'> & {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  /** Stated as the text nears it. Unlike `maxLength`, it never cuts pasted text. */
  characterLimit?: number;
};

export const TextField = ({ label, hint, error, characterLimit = Infinity, ...props }: Props) => {
  const [isFocused, setIsFocused] = useState(false);
  const { length } = props.value;
  const counter =
    length >= characterLimit * COUNTER_FROM
      ? `${formatNumber(length)} of ${formatNumber(characterLimit)} characters`
      : undefined;
  const outline = isFocused ? 'border-mint' : 'border-edge';

  return (
    <Field label={label} hint={counter ?? hint} error={error}>
      <View className={`flex-row gap-1 border-2 bg-panel px-2 ${error ? 'border-coral' : outline}`}>
        <View className="h-target justify-center">
          <Icon name="next" size={18} />
        </View>
        <Input
          aria-label={label}
          autoCorrect={Boolean(props.multiline)}
          // iOS scrolls a multiline field above the keyboard only if it cannot scroll itself.
          scrollEnabled={false}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={props.multiline ? 'min-h-24 py-2.5' : 'min-h-target py-0'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...props}
        />
      </View>
    </Field>
  );
};
